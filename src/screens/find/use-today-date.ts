import { getLocalDate } from '@/domain/time/local-day';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

/** Returns today's YYYY-MM-DD date at the pin, for a day that begins at `rolloverHour`. */
export const useTodayDate = (rolloverHour = 0): string => {
  const timeZoneId = usePinStore((state) => state.timeZoneId);
  return useTimeStore((state) => getLocalDate(state.nowMs, timeZoneId, rolloverHour));
};
