import { CLOUD_LAYER_COUNT, type CloudGrid, type CloudRun } from '@/domain/forecast/cloud-run';
import { CLOUD_GRID_BOUNDS } from '@/domain/forecast/regions';
import { clamp } from '@/domain/math/numbers';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

const GRID_STEP_DEG = 0.75;
const STEP_INTERVAL_MS = 6 * HOUR_MS;
const STEP_COUNT = 18;
const EASTWARD_DRIFT_DEG_PER_DAY = 9;

/** A sum of bent waves from about −1 to 1, which resembles weather systems and fronts. */
const computeWeather = (x: number, y: number): number =>
  0.5 * Math.sin(x / 4.1 + 1.8 * Math.sin(y / 4.3)) +
  0.32 * Math.sin(y / 2.6 + 1.4 * Math.sin(x / 3.1 + 2)) +
  0.18 * Math.sin((x + y) / 1.3 + Math.sin((x - y) / 2.2));

/** As at a warm front, high cloud leads, and middle and low cloud follow. */
const LAYERS = [
  { leadDeg: 0, threshold: 0.3 },
  { leadDeg: 3, threshold: 0.25 },
  { leadDeg: 7, threshold: -0.2 },
];

/** Generates clouds from the last model cycle before `nowMs` until four days later. */
export const generateSampleRun = (nowMs: number): CloudRun => {
  const [west, south, east, north] = CLOUD_GRID_BOUNDS;
  const grid: CloudGrid = {
    west,
    south,
    lonStepDeg: GRID_STEP_DEG,
    latStepDeg: GRID_STEP_DEG,
    columnCount: Math.ceil((east - west) / GRID_STEP_DEG) + 1,
    rowCount: Math.ceil((north - south) / GRID_STEP_DEG) + 1,
  };
  const issuedAtMs = Math.floor((nowMs - HOUR_MS) / STEP_INTERVAL_MS) * STEP_INTERVAL_MS;

  const steps = Array.from({ length: STEP_COUNT }, (_, stepIndex) => {
    const validAtMs = issuedAtMs + stepIndex * STEP_INTERVAL_MS;
    const driftDeg = (validAtMs / DAY_MS) * EASTWARD_DRIFT_DEG_PER_DAY;
    const percents = new Uint8Array(grid.columnCount * grid.rowCount * CLOUD_LAYER_COUNT).map(
      (_value, index) => {
        const pointIndex = Math.floor(index / CLOUD_LAYER_COUNT);
        const { leadDeg, threshold } = LAYERS[index % CLOUD_LAYER_COUNT]!;
        const x = (pointIndex % grid.columnCount) * GRID_STEP_DEG - driftDeg - leadDeg;
        const y = Math.floor(pointIndex / grid.columnCount) * GRID_STEP_DEG;
        return clamp(130 * (computeWeather(x, y) - threshold), 0, 100);
      },
    );
    return { validAtMs, percents };
  });
  return { issuedAtMs, isSample: true, grid, steps };
};
