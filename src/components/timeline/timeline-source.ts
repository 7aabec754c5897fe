import { useMemo } from 'react';

import { computeDayPlan, type DayPlan } from '@/domain/astronomy/day-plan';
import { computeMilkyWayNight, type MilkyWayNight } from '@/domain/astronomy/milky-way-night';
import { getLocalDayRange, getLocalNightRange } from '@/domain/time/local-day';
import type { Body, Observer } from '@/domain/types';
import { memoizeLast } from '@/helpers/memoize-last';
import { getDayPlan } from '@/hooks/use-day-plan';
import { useObserver } from '@/hooks/use-observer';
import { useSelectedDate } from '@/hooks/use-selected-date';
import { usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';

/** What a timeline shows: the calendar day, or noon to noon in night mode. */
export interface TimelineSource {
  observer: Observer;
  bodies: Body[];
  plan: DayPlan;
  /** Null by day. */
  night: MilkyWayNight | null;
}

type Period = [isNightMode: boolean, isoDate: string, timeZoneId: string];

const DAY_BODIES: Body[] = ['sun', 'moon'];
const NIGHT_BODIES: Body[] = ['galacticCenter', 'moon'];
const NOON_HOUR = 12;

const createDaySource = (observer: Observer, plan: DayPlan): TimelineSource => ({
  observer,
  bodies: DAY_BODIES,
  plan,
  night: null,
});

const createNightSource = (observer: Observer, isoDate: string, timeZoneId: string): TimelineSource => {
  const range = getLocalNightRange(isoDate, timeZoneId);
  return {
    observer,
    bodies: NIGHT_BODIES,
    plan: computeDayPlan(observer, range),
    night: computeMilkyWayNight(observer, range),
  };
};

const usePeriod = (): Period => {
  const isNightMode = useSettingsStore((state) => state.isNightMode);
  return [
    isNightMode,
    useSelectedDate(isNightMode ? NOON_HOUR : 0),
    usePinStore((state) => state.timeZoneId),
  ];
};

const getPinSource = memoizeLast((observer: Observer, ...[isNightMode, isoDate, timeZoneId]: Period) =>
  isNightMode
    ? createNightSource(observer, isoDate, timeZoneId)
    : createDaySource(observer, getDayPlan(observer, isoDate, timeZoneId)),
);

/** Returns the source at the pin, computed once for all callers. */
export const usePinTimelineSource = (): TimelineSource => getPinSource(useObserver(), ...usePeriod());

/** Returns the source for an observer away from the pin. Memoize `observer`. */
export const useTimelineSource = (observer: Observer): TimelineSource => {
  const [isNightMode, isoDate, timeZoneId] = usePeriod();
  return useMemo(
    () =>
      isNightMode
        ? createNightSource(observer, isoDate, timeZoneId)
        : createDaySource(observer, computeDayPlan(observer, getLocalDayRange(isoDate, timeZoneId))),
    [observer, isNightMode, isoDate, timeZoneId],
  );
};
