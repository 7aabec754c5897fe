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
import { type Size, useElementSize } from '@/hooks/use-element-size';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import { createCameraStore, mainCameraStore } from '@/stores/camera.store';
import { usePinStore } from '@/stores/pin.store';

import { createPathFeatures, createPathLayers } from './path-overlay';

const PIN_ZOOM = 4;
const PARTIAL_ZONE_ZOOM = 0.3;
const ESTIMATED_SIZE = { width: 358, height: 320 };

const getPinCamera = (): Partial<MapCamera> => ({ center: usePinStore.getState().primary, zoom: PIN_ZOOM });

const computePathCamera = (
  { greatestPoint }: Eclipse,
  { centralLine }: EclipsePath,
  size: Size,
): Partial<MapCamera> => {
  if (centralLine.length === 0) return { center: greatestPoint, zoom: PARTIAL_ZONE_ZOOM };
  const points = [greatestPoint, ...centralLine.map(([lon, lat]) => ({ lat, lon }))];
  return computeFittingCamera(points, { ...size, insets: NO_INSETS });
};

const isPinInBand = ({ model }: Eclipse): boolean => {
  const circumstances = computeCircumstances(model, usePinStore.getState().primary);
  return circumstances !== null && circumstances.visibleType !== 'partial';
};

interface PathMapProps {
  eclipse: Eclipse;
  path: EclipsePath;
}

const PathMapView = ({ eclipse, path }: PathMapProps): ReactElement => {
  const palette = usePalette();
  const features = useMemo(() => createPathFeatures(path), [path]);
  const layers = useMemo(() => createPathLayers(palette), [palette]);
  const [size, handleLayout] = useElementSize(ESTIMATED_SIZE);
  const [opensOnPin] = useState(() => isPinInBand(eclipse));
  const [cameraStore] = useState(() =>
    createCameraStore(opensOnPin ? getPinCamera() : computePathCamera(eclipse, path, size)),
  );
  const { requestCamera } = cameraStore.getState();

  // Fits the path again when the map's size is measured or changes.
  const { width, height } = size;
  useEffect(() => {
    if (!opensOnPin) requestCamera(computePathCamera(eclipse, path, { width, height }));
  }, [opensOnPin, requestCamera, eclipse, path, width, height]);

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
    <View className="flex-1 overflow-hidden rounded-card" onLayout={handleLayout}>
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
          onPress={() => requestCamera(computePathCamera(eclipse, path, size))}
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
