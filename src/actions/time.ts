import { z } from 'zod';

import { clamp } from '@/domain/math/numbers';
import { MINUTE_MS, roundToMinute, SECOND_MS } from '@/domain/time/durations';
import { addLocalDays } from '@/domain/time/local-day';
import { SUPPORTED_TIME_RANGE } from '@/domain/time/time-range';
import type { Unsubscribe } from '@/services/device.service';
import type { Services } from '@/services/services';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

import { persistPreference } from './persist-preference';

const SELECTED_TIME_KEY = 'selectedTimeMs';

/** The sun moves 0.04° in this time, which is below the displayed precision. */
const FOLLOW_INTERVAL_MS = 10 * SECOND_MS;

const floorToFollowInterval = (timeMs: number): number => timeMs - (timeMs % FOLLOW_INTERVAL_MS);

/** Sets the map time, which stops following the clock. */
export const selectTime = (timeMs: number): void =>
  useTimeStore.setState({
    selectedTimeMs: clamp(timeMs, SUPPORTED_TIME_RANGE.startMs, SUPPORTED_TIME_RANGE.endMs),
    isFollowingNow: false,
  });

export const followNow = (): void =>
  useTimeStore.setState({ selectedTimeMs: floorToFollowInterval(Date.now()), isFollowingNow: true });

export const stepDays = (dayCount: number): void =>
  selectTime(
    addLocalDays(useTimeStore.getState().selectedTimeMs, dayCount, usePinStore.getState().timeZoneId),
  );

export const stepMinutes = (minuteCount: number): void =>
  selectTime(roundToMinute(useTimeStore.getState().selectedTimeMs) + minuteCount * MINUTE_MS);

const refreshClock = (): void => {
  useTimeStore.setState({ nowMs: Date.now() });
  if (useTimeStore.getState().isFollowingNow) followNow();
};

export const startTime = async (
  services: Pick<Services, 'preferenceRepository' | 'device'>,
): Promise<Unsubscribe> => {
  const storedTimeMs = z
    .number()
    .safeParse(await services.preferenceRepository.readPreference(SELECTED_TIME_KEY)).data;
  if (storedTimeMs !== undefined) selectTime(storedTimeMs);
  refreshClock();

  const timer = setInterval(refreshClock, SECOND_MS);
  const stopPersisting = persistPreference(services, SELECTED_TIME_KEY, useTimeStore, (state) =>
    state.isFollowingNow ? null : state.selectedTimeMs,
  );
  return () => {
    clearInterval(timer);
    stopPersisting();
  };
};
