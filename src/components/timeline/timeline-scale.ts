import { clamp, interpolateLinear } from '@/domain/math/numbers';
import { HOUR_MS } from '@/domain/time/durations';
import { getDurationMs } from '@/domain/time/time-range';
import { fromWallClockMs, toWallClockMs } from '@/domain/time/utc-offset';
import type { TimeRange } from '@/domain/types';

export const CHART_HEIGHT = 76;
export const HORIZON_Y = 44;
const CHART_PADDING = 4;

export const getTimeX = (timeMs: number, range: TimeRange, width: number): number =>
  ((timeMs - range.startMs) / getDurationMs(range)) * width;

export const getTimeAtX = (x: number, range: TimeRange, width: number): number =>
  interpolateLinear(range.startMs, range.endMs, clamp(x / width, 0, 1));

/** The zenith is at the top and the nadir at the bottom, so every curve stays inside the chart. */
export const getAltitudeY = (altitudeDeg: number): number => {
  const extentPx = (altitudeDeg >= 0 ? HORIZON_Y : CHART_HEIGHT - HORIZON_Y) - CHART_PADDING;
  return HORIZON_Y - (altitudeDeg / 90) * extentPx;
};

/** Returns the instants of every `stepHourCount`-th wall-clock hour inside the range. They are uneven when the clocks change. */
export const getHourTicksMs = (range: TimeRange, timeZoneId: string, stepHourCount: number): number[] => {
  const stepMs = stepHourCount * HOUR_MS;
  const firstWallClockMs = (Math.floor(toWallClockMs(range.startMs, timeZoneId) / stepMs) + 1) * stepMs;
  return Array.from({ length: 24 / stepHourCount - 1 }, (_, index) =>
    fromWallClockMs(firstWallClockMs + index * stepMs, timeZoneId),
  );
};
