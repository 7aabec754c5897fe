import type { Vector3 } from '../types';

export const computeDotProduct = (a: Vector3, b: Vector3): number => {
  'worklet';
  return a.x * b.x + a.y * b.y + a.z * b.z;
};

export const computeLength = (vector: Vector3): number => {
  'worklet';
  return Math.sqrt(computeDotProduct(vector, vector));
};

export const computeAngleBetweenRad = (a: Vector3, b: Vector3): number => {
  'worklet';
  const cross = { x: a.y * b.z - a.z * b.y, y: a.z * b.x - a.x * b.z, z: a.x * b.y - a.y * b.x };
  return Math.atan2(computeLength(cross), computeDotProduct(a, b));
};

export const subtractVectors = (a: Vector3, b: Vector3): Vector3 => {
  'worklet';
  return { x: a.x - b.x, y: a.y - b.y, z: a.z - b.z };
};
