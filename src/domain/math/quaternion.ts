import type { Vector3 } from '../types';
import { toRadians } from './angles';

export interface Quaternion extends Vector3 {
  w: number;
}

/** Returns the rotation that applies `b` and then `a`. */
export const multiplyQuaternions = (a: Quaternion, b: Quaternion): Quaternion => {
  'worklet';
  return {
    x: a.w * b.x + a.x * b.w + a.y * b.z - a.z * b.y,
    y: a.w * b.y - a.x * b.z + a.y * b.w + a.z * b.x,
    z: a.w * b.z + a.x * b.y - a.y * b.x + a.z * b.w,
    w: a.w * b.w - a.x * b.x - a.y * b.y - a.z * b.z,
  };
};

/** The angle is counter-clockwise, seen from the positive end of the axis. */
export const createAxisRotation = (axis: keyof Vector3, angleDeg: number): Quaternion => {
  'worklet';
  const halfAngleRad = toRadians(angleDeg) / 2;
  return { x: 0, y: 0, z: 0, [axis]: Math.sin(halfAngleRad), w: Math.cos(halfAngleRad) };
};

export const rotateVector = (rotation: Quaternion, vector: Vector3): Vector3 => {
  'worklet';
  const conjugate = { x: -rotation.x, y: -rotation.y, z: -rotation.z, w: rotation.w };
  const { x, y, z } = multiplyQuaternions(multiplyQuaternions(rotation, { ...vector, w: 0 }), conjugate);
  return { x, y, z };
};
