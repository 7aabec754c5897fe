import type { ReactElement } from 'react';
import { View } from 'react-native';

import { t } from '@/i18n';

import { Icon } from '../controls/Icon';

interface LocationIconProps {
  isHome: boolean;
}

export const LocationIcon = ({ isHome }: LocationIconProps): ReactElement =>
  isHome ? (
    <View accessible role="img" aria-label={t('locations.home')}>
      <Icon name="home" color="accent" />
    </View>
  ) : (
    <Icon name="bookmark" color="accent" />
  );
