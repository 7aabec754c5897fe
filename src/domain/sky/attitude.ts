import { createAxisRotation, multiplyQuaternions, type Quaternion } from '../math/quaternion';

/** A sample of Reanimated's rotation sensor, not adjusted to the interface's orientation. */
export interface RotationReading {
  qx: number;
  qy: number;
  qz: number;
  qw: number;
  /** 0, 90, 180 or 270. */
  interfaceOrientation: number;
}

/**
 * Returns the rotation from the screen's axes (x right, y up, z toward the user) to east, magnetic north and up.
 * Returns null for the all-zero value that precedes the first sample.
 */
export const toAttitude = (reading: RotationReading, platform: 'ios' | 'android'): Quaternion | null => {
  'worklet';
  const { qx, qy, qz, qw, interfaceOrientation } = reading;
  if (qx === 0 && qy === 0 && qz === 0 && qw === 0) return null;
  // Reanimated permutes Android's components. Core Motion's x axis points north instead of east.
  const deviceAttitude =
    platform === 'android'
      ? { x: qx, y: -qz, z: qy, w: qw }
      : multiplyQuaternions(createAxisRotation('z', 90), { x: qx, y: qy, z: qz, w: qw });
  // A tablet may ignore the portrait lock.
  return multiplyQuaternions(deviceAttitude, createAxisRotation('z', -interfaceOrientation));
};
