import { HOUR_MS } from '@/domain/time/durations';

/** A run with the same low, middle and high percentages everywhere, every six hours for four days. */
export const buildCloudRun = (issuedAtMs, percents = [0, 0, 55]) => ({
  issuedAtMs,
  isSample: false,
  grid: { west: -150, south: 10, lonStepDeg: 230, latStepDeg: 70, columnCount: 2, rowCount: 2 },
  steps: Array.from({ length: 17 }, (_, index) => ({
    validAtMs: issuedAtMs + index * 6 * HOUR_MS,
    percents: Uint8Array.from([percents, percents, percents, percents].flat()),
  })),
});
