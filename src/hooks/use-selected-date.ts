import { getLocalDate } from '@/domain/time/local-day';
import { memoizeLast } from '@/helpers/memoize-last';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

// Every subscriber runs its selector on every frame of a scrub.
const getSharedLocalDate = memoizeLast(getLocalDate);

/** Returns the selected YYYY-MM-DD date at the pin. Scrubbing within the day does not re-render the caller. */
export const useSelectedDate = (rolloverHour = 0): string => {
  const timeZoneId = usePinStore((state) => state.timeZoneId);
  return useTimeStore((state) => getSharedLocalDate(state.selectedTimeMs, timeZoneId, rolloverHour));
};
