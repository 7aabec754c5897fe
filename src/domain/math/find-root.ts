/** An interval whose end values have opposite signs. */
export interface Bracket {
  start: number;
  end: number;
  startValue: number;
  endValue: number;
}

const MAX_ITERATION_COUNT = 60;

/**
 * Finds the root of `evaluate` inside `bracket`, to within `tolerance` of the argument.
 * Uses secant steps, and bisects whenever a step would leave the bracket.
 */
export const findRoot = (
  evaluate: (argument: number) => number,
  bracket: Bracket,
  tolerance: number,
  initialEstimate: number = (bracket.start + bracket.end) / 2,
): number => {
  const isStartNegative = bracket.startValue < 0;
  let { start, end } = bracket;
  let estimate = initialEstimate;
  let previousEstimate = start;
  let previousValue = bracket.startValue;

  for (let iteration = 0; iteration < MAX_ITERATION_COUNT; iteration++) {
    const value = evaluate(estimate);
    if (value === 0) return estimate;
    if (value < 0 === isStartNegative) start = estimate;
    else end = estimate;

    const secantEstimate = estimate - (value * (estimate - previousEstimate)) / (value - previousValue);
    const nextEstimate =
      secantEstimate >= start && secantEstimate <= end ? secantEstimate : (start + end) / 2;
    // The first secant spans the bracket, so its step size does not bound the error.
    if (iteration > 0 && Math.abs(nextEstimate - estimate) < tolerance) return nextEstimate;
    previousEstimate = estimate;
    previousValue = value;
    estimate = nextEstimate === estimate ? (start + end) / 2 : nextEstimate;
  }
  return estimate;
};

/** Finds a root between `start` and `end`, or returns null when `evaluate` has the same sign at both. */
export const findRootBetween = (
  evaluate: (argument: number) => number,
  start: number,
  end: number,
  tolerance: number,
): number | null => {
  const bracket = { start, end, startValue: evaluate(start), endValue: evaluate(end) };
  return bracket.startValue < 0 === bracket.endValue < 0 ? null : findRoot(evaluate, bracket, tolerance);
};
