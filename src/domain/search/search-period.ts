import { z } from 'zod';

import { addDaysToDate, getLocalDayRange, toIsoDate } from '../time/local-day';
import type { TimeRange } from '../types';

export const MAX_SEARCH_YEAR_COUNT = 5;

/** Inclusive YYYY-MM-DD dates at the pin. */
export interface DateRange {
  startDate: string;
  endDate: string;
}

/** Returns the last day of `yearCount` years that begin on `startDate`. */
const getLastDate = (startDate: string, yearCount: number): string => {
  const date = new Date(startDate);
  date.setUTCFullYear(date.getUTCFullYear() + yearCount);
  return addDaysToDate(toIsoDate(date.getTime()), -1);
};

export const findDateRangeError = ({ startDate, endDate }: DateRange): 'reversed' | 'tooLong' | null => {
  if (endDate < startDate) return 'reversed';
  return endDate > getLastDate(startDate, MAX_SEARCH_YEAR_COUNT) ? 'tooLong' : null;
};

/** A number of years from today, which never goes stale, or fixed dates. */
export const searchPeriodSchema = z.union([
  z.object({ yearCount: z.int().min(1).max(MAX_SEARCH_YEAR_COUNT) }),
  z.object({ startDate: z.iso.date(), endDate: z.iso.date() }),
]);

export type SearchPeriod = z.infer<typeof searchPeriodSchema>;

export const resolvePeriod = (period: SearchPeriod, todayDate: string): DateRange =>
  'yearCount' in period
    ? { startDate: todayDate, endDate: getLastDate(todayDate, period.yearCount) }
    : period;

export const toTimeRange = ({ startDate, endDate }: DateRange, timeZoneId: string): TimeRange => ({
  startMs: getLocalDayRange(startDate, timeZoneId).startMs,
  endMs: getLocalDayRange(endDate, timeZoneId).endMs,
});
