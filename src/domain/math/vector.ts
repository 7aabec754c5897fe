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

/** Returns the sum of the three axes, each scaled by its component of `weights`. */
export const combineAxes = (weights: Vector3, xAxis: Vector3, yAxis: Vector3, zAxis: Vector3): Vector3 => {
  'worklet';
  return {
    x: weights.x * xAxis.x + weights.y * yAxis.x + weights.z * zAxis.x,
    y: weights.x * xAxis.y + weights.y * yAxis.y + weights.z * zAxis.y,
    z: weights.x * xAxis.z + weights.y * yAxis.z + weights.z * zAxis.z,
  };
};
