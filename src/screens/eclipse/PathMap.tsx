import { router } from 'expo-router';
import { memo, type ReactElement, useEffect, useMemo, useState } from 'react';
import { View } from 'react-native';

import { movePin } from '@/actions/pin';
import { Chip } from '@/components/controls/Chip';
import { IconButton } from '@/components/controls/IconButton';
import { BaseMap } from '@/components/map/BaseMap';
import { NO_INSETS } from '@/components/map/map-props';
import { PrimaryPin } from '@/components/map/PrimaryPin';
import { VectorOverlay } from '@/components/map/VectorOverlay';
import type { Eclipse } from '@/domain/eclipse/catalog';
import { computeCircumstances } from '@/domain/eclipse/circumstances';
import type { EclipsePath } from '@/domain/eclipse/eclipse-path';
import { computeFittingCamera, type MapCamera } from '@/domain/geodesy/map-camera';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import { createCameraStore, mainCameraStore } from '@/stores/camera.store';
import { usePinStore } from '@/stores/pin.store';

import { createPathFeatures, createPathLayers } from './path-overlay';

const PIN_ZOOM = 4;
const PARTIAL_ZONE_ZOOM = 0.3;
const ESTIMATED_VIEWPORT = { width: 358, height: 320, insets: NO_INSETS };

interface PathMapProps {
  eclipse: Eclipse;
  path: EclipsePath;
}

const PathMapView = ({ eclipse, path }: PathMapProps): ReactElement => {
  const palette = usePalette();
  const features = useMemo(() => createPathFeatures(path), [path]);
  const layers = useMemo(() => createPathLayers(palette), [palette]);
  const pathPoints = [eclipse.greatestPoint, ...path.centralLine.map(([lon, lat]) => ({ lat, lon }))];

  const getPinCamera = (): Partial<MapCamera> => ({ center: usePinStore.getState().primary, zoom: PIN_ZOOM });
  const getPathCamera = (viewport = ESTIMATED_VIEWPORT): Partial<MapCamera> =>
    path.centralLine.length > 0
      ? computeFittingCamera(pathPoints, viewport)
      : { center: eclipse.greatestPoint, zoom: PARTIAL_ZONE_ZOOM };

  const [cameraStore] = useState(() => {
    const circumstances = computeCircumstances(eclipse.model, usePinStore.getState().primary);
    const isInBand = circumstances && circumstances.visibleType !== 'partial';
    return createCameraStore(isInBand ? getPinCamera() : getPathCamera());
  });
  const { requestCamera } = cameraStore.getState();

  // goToPlace centers the Map tab on the pin. This map follows it, and ignores drags.
  useEffect(
    () =>
      mainCameraStore.subscribe(({ request }, previous) => {
        if (request?.camera.center && request !== previous.request)
          requestCamera({ center: request.camera.center });
      }),
    [requestCamera],
  );

  return (
    <View className="flex-1 overflow-hidden rounded-card">
      <BaseMap mapType="dark" cameraStore={cameraStore} insets={NO_INSETS} onLongPress={movePin}>
        <VectorOverlay id="eclipse-path" data={features} layers={layers} />
        <PrimaryPin />
      </BaseMap>
      <View pointerEvents="none" className="absolute left-2 top-2 items-start gap-1">
        {eclipse.type !== 'partial' && (
          <Chip variant="floating" dotColor="dotNautical" label={t(`eclipse.legend.${eclipse.type}`)} />
        )}
        <Chip variant="floating" dotColor="sun" label={t('eclipse.legend.partial')} />
      </View>
      <View pointerEvents="box-none" className="absolute right-2 top-2 gap-2">
        <IconButton
          variant="floating"
          icon="magnify"
          label={t('eclipse.searchPlace')}
          onPress={() => router.push('/search')}
        />
        <IconButton
          variant="floating"
          icon="earth"
          label={t('eclipse.showWholePath')}
          onPress={() => requestCamera(getPathCamera(cameraStore.getState().viewport))}
        />
        <IconButton
          variant="floating"
          icon="map-marker-outline"
          label={t('eclipse.showPin')}
          onPress={() => requestCamera(getPinCamera())}
        />
      </View>
    </View>
  );
};

/** Memoized, so that a pin drag renders only the pin. */
export const PathMap = memo(PathMapView);
