import { DAY_MS, floorToMinute, MINUTE_MS, roundToMinute, SECOND_MS } from '@/domain/time/durations';
import { getUtcOffsetMs, toWallClockMs } from '@/domain/time/utc-offset';
import type { TimeRange } from '@/domain/types';
import { t } from '@/i18n';

export interface TimeFormatter {
  /** An event time, rounded to the minute: "05:12" or "5:12 am". */
  formatTime: (timeMs: number) => string;
  formatTimeWithSeconds: (timeMs: number) => string;
  /** An axis label: "15" or "3 pm". */
  formatHour: (timeMs: number) => string;
  formatTimeRange: (range: TimeRange) => string;
  /** "Wed 19 May 2027". */
  formatDate: (timeMs: number, hasWeekday?: boolean) => string;
  /** "Wed 19 May". */
  formatShortDate: (timeMs: number) => string;
  /** "May 2027". */
  formatMonth: (timeMs: number) => string;
  /** "Kathmandu UTC+5:45". */
  formatTimeZone: (timeMs: number) => string;
}

const WEEKDAYS = t('common.weekdays').split(' ');
const SHORT_MONTHS = t('common.shortMonths').split(' ');
const MONTHS = t('common.months').split(' ');

const padTwoDigits = (value: number): string => String(value).padStart(2, '0');

export const formatDuration = (durationMs: number): string => {
  const minuteCount = Math.round(durationMs / MINUTE_MS);
  const values = { hours: Math.floor(minuteCount / 60), minutes: minuteCount % 60 };
  if (values.hours === 0) return t('common.duration.minutes', values);
  return t(values.minutes === 0 ? 'common.duration.hours' : 'common.duration.hoursAndMinutes', values);
};

export const formatUtcOffset = (timeMs: number, timeZoneId: string): string => {
  const offsetMinutes = Math.round(getUtcOffsetMs(timeMs, timeZoneId) / MINUTE_MS);
  if (offsetMinutes === 0) return 'UTC';
  const minutes = Math.abs(offsetMinutes) % 60;
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  return `UTC${offsetMinutes > 0 ? '+' : '−'}${hours}${minutes === 0 ? '' : `:${padTwoDigits(minutes)}`}`;
};

export const createTimeFormatter = (timeZoneId: string, uses24HourClock: boolean): TimeFormatter => {
  const toWallClock = (timeMs: number): Date => new Date(toWallClockMs(timeMs, timeZoneId));

  const formatClock = (wallClock: Date, fields: number[]): string => {
    const hour = wallClock.getUTCHours();
    const suffix = fields.map((field) => `:${padTwoDigits(field)}`).join('');
    if (uses24HourClock) return `${padTwoDigits(hour)}${suffix}`;
    return `${hour % 12 || 12}${suffix} ${t(hour < 12 ? 'common.am' : 'common.pm')}`;
  };

  const formatTime = (timeMs: number): string => {
    const roundedMs = roundToMinute(timeMs);
    // 23:59:40 stays on its own date instead of reading as 00:00.
    const roundsToNextDay = roundedMs > timeMs && toWallClockMs(roundedMs, timeZoneId) % DAY_MS === 0;
    const wallClock = toWallClock(roundsToNextDay ? floorToMinute(timeMs) : roundedMs);
    return formatClock(wallClock, [wallClock.getUTCMinutes()]);
  };

  const formatShortDate = (timeMs: number, hasWeekday = true): string => {
    const wallClock = toWallClock(timeMs);
    const dayAndMonth = `${wallClock.getUTCDate()} ${SHORT_MONTHS[wallClock.getUTCMonth()]}`;
    return hasWeekday ? `${WEEKDAYS[wallClock.getUTCDay()]} ${dayAndMonth}` : dayAndMonth;
  };

  const zoneName = timeZoneId.startsWith('Etc/')
    ? t('common.atSea')
    : timeZoneId.split('/').at(-1)!.replaceAll('_', ' ');

  return {
    formatTime,
    formatShortDate: (timeMs) => formatShortDate(timeMs),
    formatTimeWithSeconds: (timeMs) => {
      const wallClock = toWallClock(Math.round(timeMs / SECOND_MS) * SECOND_MS);
      return formatClock(wallClock, [wallClock.getUTCMinutes(), wallClock.getUTCSeconds()]);
    },
    formatHour: (timeMs) => formatClock(toWallClock(timeMs), []),
    formatTimeRange: ({ startMs, endMs }) => `${formatTime(startMs)} – ${formatTime(endMs)}`,
    formatDate: (timeMs, hasWeekday) =>
      `${formatShortDate(timeMs, hasWeekday)} ${toWallClock(timeMs).getUTCFullYear()}`,
    formatMonth: (timeMs) =>
      `${MONTHS[toWallClock(timeMs).getUTCMonth()]} ${toWallClock(timeMs).getUTCFullYear()}`,
    formatTimeZone: (timeMs) => `${zoneName} ${formatUtcOffset(timeMs, timeZoneId)}`,
  };
};
