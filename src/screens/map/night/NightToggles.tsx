import type { ReactElement } from 'react';
import { View } from 'react-native';

import { setLightPollution } from '@/actions/night-mode';
import { Chip } from '@/components/controls/Chip';
import { useCamera } from '@/components/map/camera-context';
import { RedScreenButton } from '@/components/sky/RedScreenButton';
import { getClearArea } from '@/domain/geodesy/map-camera';
import { t } from '@/i18n';

import { useShowsLightPollution } from './use-shows-light-pollution';

/** On a lower map a column would reach the pin's buttons. */
const MIN_MAP_HEIGHT_FOR_COLUMN = 260;

export const NightToggles = (): ReactElement => {
  const showsLightPollution = useShowsLightPollution();
  const isColumn = useCamera(({ viewport }) => getClearArea(viewport).height >= MIN_MAP_HEIGHT_FOR_COLUMN);
  return (
    <View pointerEvents="box-none" className={isColumn ? 'items-start' : 'flex-row gap-1.5'}>
      <RedScreenButton />
      <Chip
        variant="floating"
        dotColor={showsLightPollution ? 'accent' : 'outline'}
        label={t('sky.lightPollution.title')}
        isSelected={showsLightPollution}
        onPress={() => setLightPollution(!showsLightPollution)}
      />
    </View>
  );
};
