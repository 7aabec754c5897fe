import type { TimeRange } from '../types';

/** The period that the date pickers offer. Time zone history is unreliable before 1970. */
export const SUPPORTED_TIME_RANGE: TimeRange = {
  startMs: Date.UTC(1970, 0, 2),
  endMs: Date.UTC(2100, 11, 31),
};

export const getDurationMs = ({ startMs, endMs }: TimeRange): number => endMs - startMs;

export const getMidpointMs = ({ startMs, endMs }: TimeRange): number => (startMs + endMs) / 2;

export const containsTime = ({ startMs, endMs }: TimeRange, timeMs: number): boolean =>
  timeMs >= startMs && timeMs < endMs;

export const sumDurationsMs = (ranges: TimeRange[]): number =>
  ranges.reduce((totalMs, range) => totalMs + getDurationMs(range), 0);

/** Returns the times that both lists cover. Each list must be ascending and free of overlaps. */
export const intersectRanges = (first: TimeRange[], second: TimeRange[]): TimeRange[] => {
  const intersections: TimeRange[] = [];
  for (const a of first) {
    for (const b of second) {
      const startMs = Math.max(a.startMs, b.startMs);
      const endMs = Math.min(a.endMs, b.endMs);
      if (startMs < endMs) intersections.push({ startMs, endMs });
    }
  }
  return intersections;
};
