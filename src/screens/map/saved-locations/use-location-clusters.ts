import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';

import { useCamera } from '@/components/map/camera-context';
import { getWorldSizePx } from '@/domain/geodesy/map-camera';
import { toMercator } from '@/domain/geodesy/web-mercator';
import {
  clusterLocations,
  type LocationCluster,
  projectLocations,
} from '@/domain/locations/cluster-locations';
import type { CameraState } from '@/stores/camera.store';
import { useLocationsStore } from '@/stores/locations.store';

/** Clusters are rebuilt after a pan of this distance or a whole zoom level, and not on every frame. */
const PAN_STEP_PX = 128;

/** At the maximum pitch, the top of the view is 2.4 view heights from its center. */
const PITCHED_RANGE_FACTOR = 3;
const MAX_FLAT_PITCH_DEG = 15;

/** Up to this many locations are all drawn, so that none appears late during a long camera move. */
const MAX_UNCLIPPED_COUNT = 300;

const selectWindow = ({
  camera,
  viewport,
}: CameraState): [x: number, y: number, zoom: number, halfSizePx: number] => {
  const zoom = Math.floor(camera.zoom);
  const step = PAN_STEP_PX / getWorldSizePx(zoom);
  const { x, y } = toMercator(camera.center);
  const rangeFactor = camera.pitchDeg > MAX_FLAT_PITCH_DEG ? PITCHED_RANGE_FACTOR : 1;
  const halfSizePx = rangeFactor * Math.max(viewport.width, viewport.height);
  return [Math.round(x / step) * step, Math.round(y / step) * step, zoom, halfSizePx];
};

/** Returns the clusters at the current zoom: of a long list, only those in and around the view. */
export const useLocationClusters = (): LocationCluster[] => {
  const locations = useLocationsStore((state) => state.locations);
  const points = useMemo(() => projectLocations(locations), [locations]);
  const [x, y, zoom, viewRangePx] = useCamera(useShallow(selectWindow));
  const halfSizePx = points.length > MAX_UNCLIPPED_COUNT ? viewRangePx : Infinity;
  return useMemo(
    () => clusterLocations(points, { center: { x, y }, zoom, halfSizePx }),
    [points, x, y, zoom, halfSizePx],
  );
};
