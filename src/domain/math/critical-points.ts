import { findRoot } from './find-root';

/** The values of a function at the start, the middle and the end of an interval. */
type ThreeValues = [start: number, middle: number, end: number];

/** Returns the vertex of the parabola through `values`, or null when it is outside the interval. */
const findVertex = (start: number, end: number, [first, middle, last]: ThreeValues): number | null => {
  const offset = (first - last) / (2 * (first - 2 * middle + last));
  return Math.abs(offset) < 1 ? (start + end + offset * (end - start)) / 2 : null;
};

export interface CriticalPoints {
  roots: number[];
  extrema: number[];
}

/**
 * Finds the roots and extrema of several functions of one costly sample. Each function must be close to a
 * parabola on [start, end]. The interval is split at the vertex, so two roots close together are both found.
 */
export const findCriticalPoints = <Sample>(
  computeSample: (argument: number) => Sample,
  functions: ((sample: Sample) => number)[],
  start: number,
  end: number,
  tolerance: number,
): CriticalPoints => {
  const first = computeSample(start);
  const middle = computeSample((start + end) / 2);
  const last = computeSample(end);
  const points: CriticalPoints = { roots: [], extrema: [] };

  for (const getValue of functions) {
    const evaluate = (argument: number): number => getValue(computeSample(argument));
    const addRoot = (left: number, right: number, startValue: number, endValue: number): void => {
      if (startValue < 0 === endValue < 0) return;
      const secantEstimate = left + ((right - left) * startValue) / (startValue - endValue);
      const bracket = { start: left, end: right, startValue, endValue };
      points.roots.push(findRoot(evaluate, bracket, tolerance, secantEstimate));
    };
    const values: ThreeValues = [getValue(first), getValue(middle), getValue(last)];
    const vertex = findVertex(start, end, values);
    if (vertex === null) {
      addRoot(start, end, values[0], values[2]);
    } else {
      const vertexValue = evaluate(vertex);
      points.extrema.push(vertex);
      addRoot(start, vertex, values[0], vertexValue);
      addRoot(vertex, end, vertexValue, values[2]);
    }
  }
  return points;
};
