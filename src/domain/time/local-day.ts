import type { TimeRange } from '../types';
import { DAY_MS, HOUR_MS } from './durations';
import { fromWallClockMs, toWallClockMs } from './utc-offset';

export const toIsoDate = (wallClockMs: number): string => new Date(wallClockMs).toISOString().slice(0, 10);

const getRangeFromHour = (isoDate: string, startHour: number, timeZoneId: string): TimeRange => {
  const wallClockMs = Date.parse(isoDate) + startHour * HOUR_MS;
  if (Number.isNaN(wallClockMs)) throw new RangeError(`isoDate "${isoDate}" is not a YYYY-MM-DD date.`);
  return {
    startMs: fromWallClockMs(wallClockMs, timeZoneId),
    endMs: fromWallClockMs(wallClockMs + DAY_MS, timeZoneId),
  };
};

/** Returns the calendar day in the zone. It lasts 23 or 25 hours when the clocks change. */
export const getLocalDayRange = (isoDate: string, timeZoneId: string): TimeRange =>
  getRangeFromHour(isoDate, 0, timeZoneId);

/** Returns the range from noon on `isoDate` to noon on the next day. */
export const getLocalNightRange = (isoDate: string, timeZoneId: string): TimeRange =>
  getRangeFromHour(isoDate, 12, timeZoneId);

/** Returns the YYYY-MM-DD date in the zone, for a day that begins at `rolloverHour`. */
export const getLocalDate = (timeMs: number, timeZoneId: string, rolloverHour = 0): string =>
  toIsoDate(toWallClockMs(timeMs, timeZoneId) - rolloverHour * HOUR_MS);

export const addDaysToDate = (isoDate: string, dayCount: number): string =>
  toIsoDate(Date.parse(isoDate) + dayCount * DAY_MS);

/** Moves by calendar days and keeps the wall-clock time. */
export const addLocalDays = (timeMs: number, dayCount: number, timeZoneId: string): number => {
  const shiftedMs = fromWallClockMs(toWallClockMs(timeMs, timeZoneId) + dayCount * DAY_MS, timeZoneId);
  // A step back onto a date that the zone skipped (Samoa, 2011-12-30) resolves to timeMs itself.
  return shiftedMs === timeMs ? timeMs + dayCount * DAY_MS : shiftedMs;
};
