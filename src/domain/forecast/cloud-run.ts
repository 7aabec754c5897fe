import { interpolateLinear } from '../math/numbers';
import { HOUR_MS } from '../time/durations';
import type { Coordinates } from '../types';

/** A regular grid whose first point is its south-west corner. */
export interface CloudGrid {
  west: number;
  south: number;
  lonStepDeg: number;
  latStepDeg: number;
  columnCount: number;
  rowCount: number;
}

export interface CloudStep {
  validAtMs: number;
  /** Low, middle and high cover in percent for each point, row by row from the south. */
  percents: Uint8Array;
}

/** One run of a weather model. */
export interface CloudRun {
  issuedAtMs: number;
  /** True for generated clouds, which the app labels. */
  isSample: boolean;
  grid: CloudGrid;
  /** In time order. */
  steps: CloudStep[];
}

/** Fractions of the sky, 0 to 1. */
export interface CloudCover {
  low: number;
  middle: number;
  high: number;
}

/** Returns null outside the grid. */
export type CloudSampler = (coordinates: Coordinates) => CloudCover | null;

export const CLOUD_LAYER_COUNT = 3;

const MAX_STEP_GAP_MS = 6 * HOUR_MS;
const MAX_NEAREST_STEP_MS = 1.5 * HOUR_MS;

const findSurroundingSteps = (steps: CloudStep[], timeMs: number): [CloudStep, CloudStep] | null => {
  const nextIndex = steps.findIndex(({ validAtMs }) => validAtMs >= timeMs);
  const [previous, next] = [steps[nextIndex - 1], steps[nextIndex]];
  if (previous && next && next.validAtMs - previous.validAtMs <= MAX_STEP_GAP_MS) return [previous, next];
  const nearest = steps.find(({ validAtMs }) => Math.abs(validAtMs - timeMs) <= MAX_NEAREST_STEP_MS);
  return nearest ? [nearest, nearest] : null;
};

/** Interpolates bilinearly at a fractional column `x` and row `y`. */
const readPercent = (
  { columnCount }: CloudGrid,
  { percents }: CloudStep,
  layerIndex: number,
  x: number,
  y: number,
): number => {
  const west = Math.floor(x) * CLOUD_LAYER_COUNT + layerIndex;
  const east = Math.ceil(x) * CLOUD_LAYER_COUNT + layerIndex;
  const south = Math.floor(y) * columnCount * CLOUD_LAYER_COUNT;
  const north = Math.ceil(y) * columnCount * CLOUD_LAYER_COUNT;
  return interpolateLinear(
    interpolateLinear(percents[south + west]!, percents[south + east]!, x % 1),
    interpolateLinear(percents[north + west]!, percents[north + east]!, x % 1),
    y % 1,
  );
};

/** Interpolates the run in time and space. Returns null when the run does not cover `timeMs`. */
export const createCloudSampler = ({ grid, steps }: CloudRun, timeMs: number): CloudSampler | null => {
  const surroundingSteps = findSurroundingSteps(steps, timeMs);
  if (!surroundingSteps) return null;
  const [earlier, later] = surroundingSteps;
  const timeFraction =
    earlier === later ? 0 : (timeMs - earlier.validAtMs) / (later.validAtMs - earlier.validAtMs);

  return ({ lat, lon }) => {
    const x = (lon - grid.west) / grid.lonStepDeg;
    const y = (lat - grid.south) / grid.latStepDeg;
    if (x < 0 || y < 0 || x > grid.columnCount - 1 || y > grid.rowCount - 1) return null;

    const [low, middle, high] = [0, 1, 2].map(
      (layerIndex) =>
        interpolateLinear(
          readPercent(grid, earlier, layerIndex, x, y),
          readPercent(grid, later, layerIndex, x, y),
          timeFraction,
        ) / 100,
    );
    return { low: low!, middle: middle!, high: high! };
  };
};
