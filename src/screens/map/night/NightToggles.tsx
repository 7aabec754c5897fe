import type { ReactElement } from 'react';
import { View } from 'react-native';

import { setLightPollution } from '@/actions/night-mode';
import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { RedScreenButton } from '@/components/sky/RedScreenButton';
import { t } from '@/i18n';

import { useIsMapCompact } from '../use-is-map-compact';
import { useShowsLightPollution } from './use-shows-light-pollution';

export const NightToggles = (): ReactElement => {
  const isOn = useShowsLightPollution();
  const isCompact = useIsMapCompact();
  const toggle = { label: t('sky.lightPollution.title'), onPress: () => setLightPollution(!isOn) };
  return (
    <View pointerEvents="box-none" className={isCompact ? 'flex-row gap-0.5' : 'items-start'}>
      <RedScreenButton />
      {isCompact ? (
        <IconButton {...toggle} variant="floating" icon="city-variant-outline" isActive={isOn} />
      ) : (
        <Chip {...toggle} variant="floating" dotColor={isOn ? 'accent' : 'outline'} isSelected={isOn} />
      )}
    </View>
  );
};
