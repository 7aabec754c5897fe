import { DAY_MS, HOUR_MS, roundToMinute } from '@/domain/time/durations';
import { t } from '@/i18n';

import { formatDuration } from './format-time';

const YEAR_MS = 365.25 * DAY_MS;

/** Formats the time from the start of the current minute to an event: "21 days", "30 h", "5 h 10 min" or "Passed". */
export const formatCountdown = (eventTimeMs: number, currentMinuteMs: number): string => {
  const remainingMs = roundToMinute(eventTimeMs) - currentMinuteMs;
  if (remainingMs < 0) return t('events.passed');
  if (remainingMs === 0) return t('events.now');
  if (remainingMs < 10 * HOUR_MS) return formatDuration(remainingMs);
  if (remainingMs < 2 * DAY_MS) return formatDuration(Math.round(remainingMs / HOUR_MS) * HOUR_MS);
  if (remainingMs < 2 * YEAR_MS) return t('events.days', { count: Math.round(remainingMs / DAY_MS) });
  return t('events.years', { count: Math.round(remainingMs / YEAR_MS) });
};
