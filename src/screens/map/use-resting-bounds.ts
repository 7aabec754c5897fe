import { useEffect, useState } from 'react';

import { unprojectFromViewport } from '@/domain/geodesy/map-camera';
import { normalizeSignedDeg } from '@/domain/math/angles';
import type { BoundingBox } from '@/domain/types';
import { type CameraState, mainCameraStore } from '@/stores/camera.store';

const REST_DURATION_MS = 200;
/** Covers a short pan, and keeps the grid's coarser edge off the screen. */
const MARGIN_PX = 40;

const computeViewBounds = ({ camera, viewport }: CameraState): BoundingBox => {
  const corners = [-MARGIN_PX, viewport.width + MARGIN_PX].flatMap((x) =>
    [-MARGIN_PX, viewport.height + MARGIN_PX].map((y) => unprojectFromViewport(camera, viewport, { x, y })),
  );
  const lats = corners.map(({ lat }) => lat);
  const lons = corners.map(({ lon }) => camera.center.lon + normalizeSignedDeg(lon - camera.center.lon));
  return [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)];
};

/** Returns the area around the Map tab's view, updated each time the camera comes to rest. */
export const useRestingBounds = (): BoundingBox => {
  const [bounds, setBounds] = useState(() => computeViewBounds(mainCameraStore.getState()));
  useEffect(() => {
    let timer: ReturnType<typeof setTimeout> | undefined;
    const unsubscribe = mainCameraStore.subscribe((state, previous) => {
      if (state.camera === previous.camera && state.viewport === previous.viewport) return;
      clearTimeout(timer);
      timer = setTimeout(() => setBounds(computeViewBounds(state)), REST_DURATION_MS);
    });
    return () => {
      clearTimeout(timer);
      unsubscribe();
    };
  }, []);
  return bounds;
};
