import { DAY_MS, HOUR_MS, MINUTE_MS } from '@/domain/time/durations';
import { t } from '@/i18n';

export const describeSyncAge = (syncedAtMs: number | null, nowMs: number): string => {
  if (syncedAtMs === null) return t('sync.never');
  const ageMs = nowMs - syncedAtMs;
  if (ageMs < MINUTE_MS) return t('sync.justNow');
  if (ageMs < HOUR_MS) return t('sync.minutesAgo', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('sync.hoursAgo', { count: Math.floor(ageMs / HOUR_MS) });
  return t('sync.daysAgo', { count: Math.floor(ageMs / DAY_MS) });
};
