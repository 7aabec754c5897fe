import {
  computeMetersPerPixel,
  type MapCamera,
  unprojectFromViewport,
  type Viewport,
} from '../geodesy/map-camera';
import { EARTH_CIRCUMFERENCE_M } from '../geodesy/web-mercator';
import { normalizeSignedDeg } from '../math/angles';
import type { BoundingBox } from '../types';

/** Returns the box around the ground that `viewport` shows, for any rotation and tilt of the camera. */
export const computeViewportBounds = (camera: MapCamera, viewport: Viewport): BoundingBox => {
  const corners = [0, viewport.width].flatMap((x) =>
    [0, viewport.height].map((y) => unprojectFromViewport(camera, viewport, { x, y })),
  );
  const lats = corners.map(({ lat }) => lat);
  const lonOffsets = corners.map(({ lon }) => normalizeSignedDeg(lon - camera.center.lon));
  const spansAllLongitudes =
    Math.hypot(viewport.width, viewport.height) * computeMetersPerPixel(0, camera.zoom) >=
    EARTH_CIRCUMFERENCE_M;
  return [
    spansAllLongitudes ? -180 : normalizeSignedDeg(camera.center.lon + Math.min(...lonOffsets)),
    Math.min(...lats),
    spansAllLongitudes ? 180 : normalizeSignedDeg(camera.center.lon + Math.max(...lonOffsets)),
    Math.max(...lats),
  ];
};
