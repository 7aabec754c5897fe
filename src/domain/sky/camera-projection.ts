import type { ScreenPoint } from '../geodesy/map-camera';
import { toRadians } from '../math/angles';
import { computeDotProduct } from '../math/vector';
import type { HorizontalPosition, Vector3 } from '../types';

/** Orthonormal axes of a camera. Every vector here has x east, y north and z up. */
export interface CameraBasis {
  right: Vector3;
  up: Vector3;
  forward: Vector3;
}

/** A pinhole camera whose optical axis passes through the center of its image. */
export interface PinholeCamera extends CameraBasis {
  focalLengthPx: number;
  width: number;
  height: number;
}

/** Directions within 0.06° of the image plane project too far away to draw. */
const MIN_DEPTH = 0.001;

export const toDirectionVector = ({ azimuthDeg, altitudeDeg }: HorizontalPosition): Vector3 => {
  'worklet';
  const azimuthRad = toRadians(azimuthDeg);
  const altitudeRad = toRadians(altitudeDeg);
  return {
    x: Math.cos(altitudeRad) * Math.sin(azimuthRad),
    y: Math.cos(altitudeRad) * Math.cos(azimuthRad),
    z: Math.sin(altitudeRad),
  };
};

/** Returns the basis of a camera that points at `aim` with a level horizon. */
export const createLevelBasis = (aim: HorizontalPosition): CameraBasis => {
  'worklet';
  return {
    right: toDirectionVector({ azimuthDeg: aim.azimuthDeg + 90, altitudeDeg: 0 }),
    up: toDirectionVector({ azimuthDeg: aim.azimuthDeg, altitudeDeg: aim.altitudeDeg + 90 }),
    forward: toDirectionVector(aim),
  };
};

/** Returns the focal length at which `extentPx` spans `fieldOfViewDeg`. */
export const computeFocalLengthPx = (extentPx: number, fieldOfViewDeg: number): number => {
  'worklet';
  return extentPx / 2 / Math.tan(toRadians(fieldOfViewDeg) / 2);
};

/**
 * Returns the image point of the unit vector `direction`, with the origin at the top left, or null when the
 * direction is behind the camera. The point may lie outside the image.
 */
export const projectDirection = (camera: PinholeCamera, direction: Vector3): ScreenPoint | null => {
  'worklet';
  const depth = computeDotProduct(direction, camera.forward);
  if (depth < MIN_DEPTH) return null;
  const scale = camera.focalLengthPx / depth;
  return {
    x: camera.width / 2 + scale * computeDotProduct(direction, camera.right),
    y: camera.height / 2 - scale * computeDotProduct(direction, camera.up),
  };
};
