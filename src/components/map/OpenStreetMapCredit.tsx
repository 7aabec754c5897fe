import type { ReactElement } from 'react';
import { Linking } from 'react-native';

import { t } from '@/i18n';

import { AppText } from '../controls/AppText';

const COPYRIGHT_URL = 'https://www.openstreetmap.org/copyright';

/** The tile usage policy requires this credit to be always visible. */
export const OpenStreetMapCredit = (): ReactElement => (
  <AppText
    variant="tab"
    role="link"
    allowFontScaling={false}
    onPress={() => void Linking.openURL(COPYRIGHT_URL)}
    className="absolute bottom-0 right-5 rounded-t bg-surface/90 px-1.5"
  >
    {t('mapTypes.openStreetMapCredit')}
  </AppText>
);
