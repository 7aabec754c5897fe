import { useFocusEffect } from 'expo-router';
import { type ReactElement, useCallback, useState } from 'react';
import { View } from 'react-native';

import { fetchForecastLayer } from '@/actions/forecast';
import { movePin } from '@/actions/pin';
import { Chip } from '@/components/controls/Chip';
import { BaseMap } from '@/components/map/BaseMap';
import { NO_INSETS } from '@/components/map/map-props';
import { PrimaryPin } from '@/components/map/PrimaryPin';
import type { ForecastRegionId } from '@/domain/forecast/regions';
import type { SunEventKey } from '@/domain/forecast/sun-events';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { createCameraStore } from '@/stores/camera.store';
import { usePinStore } from '@/stores/pin.store';

import { ScoreLayerOverlay } from './ScoreLayerOverlay';
import { ScoreLegend } from './ScoreLegend';
import { useRemoteValue } from './use-remote-value';

const REGION_ZOOM = 3.4;

export interface LayerSelection extends SunEventKey {
  regionId: ForecastRegionId;
  /** A new run has a new layer. */
  issuedAt: string;
}

interface ForecastMapProps {
  selection: LayerSelection | null;
}

export const ForecastMap = ({ selection }: ForecastMapProps): ReactElement => {
  const services = useServices();
  const [cameraStore] = useState(() =>
    createCameraStore({ center: usePinStore.getState().primary, zoom: REGION_ZOOM }),
  );
  useFocusEffect(
    useCallback(
      () => cameraStore.getState().requestCamera({ center: usePinStore.getState().primary }, 0),
      [cameraStore],
    ),
  );

  const { regionId, kind, date, issuedAt } = selection ?? {};
  const layer = useRemoteValue(
    useCallback(
      async (signal) =>
        regionId && kind && date && issuedAt
          ? fetchForecastLayer(services, regionId, { kind, date }, signal)
          : null,
      [services, regionId, kind, date, issuedAt],
    ),
  );

  return (
    <View className="flex-1 overflow-hidden rounded-card">
      <BaseMap mapType="dark" cameraStore={cameraStore} insets={NO_INSETS} onLongPress={movePin}>
        {layer.value?.status === 'ready' && <ScoreLayerOverlay layer={layer.value} />}
        <PrimaryPin />
      </BaseMap>
      <View pointerEvents="box-none" className="absolute bottom-9 right-2">
        {layer.value?.status === 'ready' && <ScoreLegend />}
        {selection && layer.status === 'loading' && (
          <Chip variant="floating" dotColor="warning" label={t('forecast.layerLoading')} />
        )}
        {layer.status === 'failed' && (
          <Chip
            variant="floating"
            dotColor="danger"
            label={t('forecast.layerFailed')}
            onPress={layer.reload}
          />
        )}
      </View>
    </View>
  );
};
