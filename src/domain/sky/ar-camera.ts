import type { ScreenPoint, ScreenRect } from '../geodesy/map-camera';
import { normalizeSignedDeg, toDegrees, toRadians } from '../math/angles';
import { clamp } from '../math/numbers';
import { createAxisRotation, multiplyQuaternions, type Quaternion, rotateVector } from '../math/quaternion';
import { computeDotProduct } from '../math/vector';
import type { Vector3 } from '../types';
import { computeFocalLengthPx, type PinholeCamera, projectDirection } from './camera-projection';
import type { SkyCamera } from './sky-camera';

/** The user's corrections to the sensors and the lens. */
export interface Calibration {
  headingOffsetDeg: number;
  pitchOffsetDeg: number;
  /** Along the long side of the camera's frame. */
  fieldOfViewDeg: number;
}

export const DEFAULT_CALIBRATION: Calibration = {
  headingOffsetDeg: 0,
  pitchOffsetDeg: 0,
  fieldOfViewDeg: 67,
};
export const FIELD_OF_VIEW_LIMITS_DEG = { min: 35, max: 110 };

const MAX_PITCH_OFFSET_DEG = 20;
const FRAME_ASPECT_RATIO = 4 / 3;

/** Near the zenith a change of heading hardly moves the overlay, so a drag's effect on it is limited. */
const MIN_COS_ALTITUDE = 0.3;

/** `attitude` comes from toAttitude. The preview is the camera's frame, cropped to fill `size`. */
export const createArCamera = (
  attitude: Quaternion,
  declinationDeg: number,
  { headingOffsetDeg, pitchOffsetDeg, fieldOfViewDeg }: Calibration,
  { width, height }: Pick<PinholeCamera, 'width' | 'height'>,
): SkyCamera => {
  'worklet';
  const rotation = multiplyQuaternions(
    multiplyQuaternions(createAxisRotation('z', -(declinationDeg + headingOffsetDeg)), attitude),
    createAxisRotation('x', pitchOffsetDeg),
  );
  const frameLengthPx = Math.max(width, height, Math.min(width, height) * FRAME_ASPECT_RATIO);
  return {
    projection: 'pinhole',
    right: rotateVector(rotation, { x: 1, y: 0, z: 0 }),
    up: rotateVector(rotation, { x: 0, y: 1, z: 0 }),
    forward: rotateVector(rotation, { x: 0, y: 0, z: -1 }),
    focalLengthPx: computeFocalLengthPx(frameLengthPx, fieldOfViewDeg),
    width,
    height,
  };
};

/** Returns the calibration under which the middle of the overlay has moved by `dragPx`. */
export const dragCalibration = (
  calibration: Calibration,
  camera: PinholeCamera,
  dragPx: ScreenPoint,
): Calibration => {
  'worklet';
  const cosAltitude = Math.max(MIN_COS_ALTITUDE, Math.hypot(camera.right.z, camera.up.z));
  const cosRoll = camera.up.z / cosAltitude;
  const sinRoll = camera.right.z / cosAltitude;
  const rightwardDeg = toDegrees((dragPx.x * cosRoll + dragPx.y * sinRoll) / camera.focalLengthPx);
  const downwardDeg = toDegrees((dragPx.y * cosRoll - dragPx.x * sinRoll) / camera.focalLengthPx);
  return {
    ...calibration,
    headingOffsetDeg: normalizeSignedDeg(calibration.headingOffsetDeg - rightwardDeg / cosAltitude),
    pitchOffsetDeg: clamp(
      calibration.pitchOffsetDeg + downwardDeg * cosRoll,
      -MAX_PITCH_OFFSET_DEG,
      MAX_PITCH_OFFSET_DEG,
    ),
  };
};

/** Returns the calibration under which the overlay is `scale` times as large. */
export const pinchCalibration = (calibration: Calibration, scale: number): Calibration => {
  'worklet';
  const fieldOfViewDeg =
    2 * toDegrees(Math.atan(Math.tan(toRadians(calibration.fieldOfViewDeg) / 2) / scale));
  return {
    ...calibration,
    fieldOfViewDeg: clamp(fieldOfViewDeg, FIELD_OF_VIEW_LIMITS_DEG.min, FIELD_OF_VIEW_LIMITS_DEG.max),
  };
};

/** Returns the way to turn toward `target`, clockwise from the screen's top, or null when it is inside `area`. */
export const computePointerAngleDeg = (
  camera: PinholeCamera,
  target: Vector3,
  area: ScreenRect,
): number | null => {
  'worklet';
  const point = projectDirection(camera, target);
  const isInView =
    point !== null &&
    point.x >= area.x &&
    point.x <= area.x + area.width &&
    point.y >= area.y &&
    point.y <= area.y + area.height;
  if (isInView) return null;
  return toDegrees(Math.atan2(computeDotProduct(target, camera.right), computeDotProduct(target, camera.up)));
};
