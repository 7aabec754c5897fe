import { useEffect, useState } from 'react';
import { type SharedValue, useSharedValue } from 'react-native-reanimated';

import { computeSkyState, type SkyState } from '@/domain/sky/sky-state';
import type { Observer } from '@/domain/types';
import { useTimeStore } from '@/stores/time.store';

const computeSelectedState = (observer: Observer): SkyState =>
  computeSkyState(observer, useTimeStore.getState().selectedTimeMs);

/** Returns the sky at the selected time. A scrub updates it without rendering the caller. */
export const useSkyState = (observer: Observer): SharedValue<SkyState> => {
  const [initialState] = useState(() => computeSelectedState(observer));
  const state = useSharedValue(initialState);
  useEffect(() => {
    state.set(computeSelectedState(observer));
    return useTimeStore.subscribe(({ selectedTimeMs }, previous) => {
      if (selectedTimeMs !== previous.selectedTimeMs) state.set(computeSelectedState(observer));
    });
  }, [observer, state]);
  return state;
};
