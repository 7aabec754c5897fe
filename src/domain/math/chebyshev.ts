import type { Vector3 } from '../types';

/** Coefficients of a vector-valued series on [-1, 1], interleaved as x, y, z in ascending degree. */
export type ChebyshevSeries = number[];

/** Interpolates `evaluate` at the Chebyshev nodes (Numerical Recipes, section 5.8). */
export const fitChebyshevSeries = (
  evaluate: (argument: number) => Vector3,
  termCount: number,
): ChebyshevSeries => {
  const series: ChebyshevSeries = new Array<number>(termCount * 3).fill(0);
  for (let nodeIndex = 0; nodeIndex < termCount; nodeIndex++) {
    const nodeAngleRad = (Math.PI * (nodeIndex + 0.5)) / termCount;
    const { x, y, z } = evaluate(Math.cos(nodeAngleRad));
    for (let degree = 0; degree < termCount; degree++) {
      const weight = ((degree === 0 ? 1 : 2) / termCount) * Math.cos(degree * nodeAngleRad);
      series[degree * 3]! += weight * x;
      series[degree * 3 + 1]! += weight * y;
      series[degree * 3 + 2]! += weight * z;
    }
  }
  return series;
};

/** Evaluates the series at `argument` in [-1, 1] with Clenshaw's recurrence. */
export const evaluateChebyshevSeries = (series: ChebyshevSeries, argument: number): Vector3 => {
  const factor = 2 * argument;
  let x = 0;
  let y = 0;
  let z = 0;
  let previousX = 0;
  let previousY = 0;
  let previousZ = 0;
  for (let index = series.length - 3; index >= 0; index -= 3) {
    const nextX = series[index]! + factor * x - previousX;
    const nextY = series[index + 1]! + factor * y - previousY;
    const nextZ = series[index + 2]! + factor * z - previousZ;
    previousX = x;
    previousY = y;
    previousZ = z;
    x = nextX;
    y = nextY;
    z = nextZ;
  }
  return { x: x - argument * previousX, y: y - argument * previousY, z: z - argument * previousZ };
};
