import {
  computeMetersPerPixel,
  type MapCamera,
  type ScreenRect,
  unprojectFromViewport,
  type Viewport,
} from '../geodesy/map-camera';
import { EARTH_CIRCUMFERENCE_M } from '../geodesy/web-mercator';
import { normalizeSignedDeg } from '../math/angles';
import type { BoundingBox } from '../types';

/** Returns the box around the ground that `frame` shows, for any rotation and tilt of the camera. */
export const computeFrameBounds = (camera: MapCamera, viewport: Viewport, frame: ScreenRect): BoundingBox => {
  const corners = [frame.x, frame.x + frame.width].flatMap((x) =>
    [frame.y, frame.y + frame.height].map((y) => unprojectFromViewport(camera, viewport, { x, y })),
  );
  const lats = corners.map(({ lat }) => lat);
  const lonOffsets = corners.map(({ lon }) => normalizeSignedDeg(lon - camera.center.lon));
  const spansAllLongitudes =
    Math.hypot(frame.width, frame.height) * computeMetersPerPixel(0, camera.zoom) >= EARTH_CIRCUMFERENCE_M;
  return [
    spansAllLongitudes ? -180 : normalizeSignedDeg(camera.center.lon + Math.min(...lonOffsets)),
    Math.min(...lats),
    spansAllLongitudes ? 180 : normalizeSignedDeg(camera.center.lon + Math.max(...lonOffsets)),
    Math.max(...lats),
  ];
};
