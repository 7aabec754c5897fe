import { floorToMinute } from '@/domain/time/durations';
import { useTimeStore } from '@/stores/time.store';

/** Returns the start of the current minute, so the caller renders once a minute. */
export const useCurrentMinuteMs = (): number => useTimeStore((state) => floorToMinute(state.nowMs));
