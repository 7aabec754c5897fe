import type { MapCamera, ScreenPoint } from '../geodesy/map-camera';
import { combineAxes, computeDotProduct } from '../math/vector';
import type { Vector3 } from '../types';
import { createLevelBasis, type PinholeCamera, projectDirection } from './camera-projection';
import type { HorizonAxes } from './sky-state';

/**
 * `pinhole` stands under the sky, as in AR. `dome` views a hemisphere from outside, orthographically, and its
 * `focalLengthPx` is the hemisphere's radius.
 */
export interface SkyCamera extends PinholeCamera {
  projection: 'pinhole' | 'dome';
}

/** Returns the camera that sees a dome in the middle of a square, from the same side as the map's camera. */
export const createDomeCamera = (
  { bearingDeg, pitchDeg }: Pick<MapCamera, 'bearingDeg' | 'pitchDeg'>,
  radiusPx: number,
  sizePx: number,
): SkyCamera => ({
  ...createLevelBasis({ azimuthDeg: bearingDeg, altitudeDeg: pitchDeg - 90 }),
  projection: 'dome',
  focalLengthPx: radiusPx,
  width: sizePx,
  height: sizePx,
});

export const projectOntoDome = (camera: PinholeCamera, direction: Vector3): ScreenPoint => {
  'worklet';
  return {
    x: camera.width / 2 + camera.focalLengthPx * computeDotProduct(direction, camera.right),
    y: camera.height / 2 - camera.focalLengthPx * computeDotProduct(direction, camera.up),
  };
};

/** Returns null when `direction` is behind a pinhole camera. */
export const projectOntoSky = (camera: SkyCamera, direction: Vector3): ScreenPoint | null => {
  'worklet';
  return camera.projection === 'dome'
    ? projectOntoDome(camera, direction)
    : projectDirection(camera, direction);
};

/** Expresses the camera in J2000 axes, so that the catalog is projected without rotating each star. */
export const toEquatorialCamera = (camera: SkyCamera, { east, north, zenith }: HorizonAxes): SkyCamera => {
  'worklet';
  return {
    ...camera,
    right: combineAxes(camera.right, east, north, zenith),
    up: combineAxes(camera.up, east, north, zenith),
    forward: combineAxes(camera.forward, east, north, zenith),
  };
};

export const isInsideImage = ({ width, height }: PinholeCamera, { x, y }: ScreenPoint): boolean => {
  'worklet';
  return x >= 0 && x <= width && y >= 0 && y <= height;
};
