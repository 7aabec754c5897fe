export const RADIANS_PER_DEGREE = Math.PI / 180;
export const DEGREES_PER_RADIAN = 180 / Math.PI;

export const toRadians = (angleDeg: number): number => {
  'worklet';
  return angleDeg * RADIANS_PER_DEGREE;
};

export const toDegrees = (angleRad: number): number => {
  'worklet';
  return angleRad * DEGREES_PER_RADIAN;
};

/** Returns the equivalent angle in [0, 360). */
export const normalizeDeg = (angleDeg: number): number => {
  'worklet';
  return ((angleDeg % 360) + 360) % 360;
};

/** Returns the equivalent angle in [-180, 180). */
export const normalizeSignedDeg = (angleDeg: number): number => {
  'worklet';
  return angleDeg - 360 * Math.floor((angleDeg + 180) / 360);
};
