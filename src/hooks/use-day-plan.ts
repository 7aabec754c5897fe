import { computeDayPlan, type DayPlan } from '@/domain/astronomy/day-plan';
import { getLocalDayRange } from '@/domain/time/local-day';
import type { Observer } from '@/domain/types';
import { memoizeLast } from '@/helpers/memoize-last';
import { usePinStore } from '@/stores/pin.store';

import { useObserver } from './use-observer';
import { useSelectedDate } from './use-selected-date';

export const getDayPlan = memoizeLast((observer: Observer, isoDate: string, timeZoneId: string) =>
  computeDayPlan(observer, getLocalDayRange(isoDate, timeZoneId)),
);

/** Returns the plan of the selected calendar day at the pin, computed once for all callers. */
export const useDayPlan = (): DayPlan =>
  getDayPlan(
    useObserver(),
    useSelectedDate(),
    usePinStore((state) => state.timeZoneId),
  );
