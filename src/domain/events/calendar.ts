import { listEclipses } from '../eclipse/catalog';
import { findEclipses, type LocalEclipse } from '../eclipse/local-circumstances';
import { getLocalDayRange } from '../time/local-day';
import { fromWallClockMs } from '../time/utc-offset';
import type { Coordinates, TimeRange } from '../types';
import { type CelestialEvent, findApsides, findMoonQuarters, findSeasons } from './celestial-events';

export const EVENT_GROUPS = ['phases', 'apsides', 'seasons', 'eclipses'] as const;
export type EventGroup = (typeof EVENT_GROUPS)[number];

export type CalendarEvent = CelestialEvent | (LocalEclipse & { kind: 'eclipse' });

export interface CalendarMonth {
  startMs: number;
  events: CalendarEvent[];
}

export interface CalendarQuery {
  /** The YYYY-MM-DD date in `timeZoneId` on which the calendar starts. */
  firstDate: string;
  timeZoneId: string;
  pin: Coordinates;
  groups: readonly EventGroup[];
}

const FINDERS: Record<EventGroup, (range: TimeRange, pin: Coordinates) => CalendarEvent[]> = {
  phases: findMoonQuarters,
  apsides: findApsides,
  seasons: findSeasons,
  eclipses: (range, pin) => findEclipses(range, pin).map((eclipse) => ({ ...eclipse, kind: 'eclipse' })),
};

/** The calendar ends with the eclipse catalog, so that no listed month lacks an eclipse. */
export const getLastCalendarYear = (): number => Number(listEclipses().at(-1)!.id.slice(0, 4));

/** Yields each local month that has an event of `groups`. */
function* generateMonths({
  firstDate,
  timeZoneId,
  pin,
  groups,
}: CalendarQuery): Generator<CalendarMonth, void> {
  const month = new Date(`${firstDate.slice(0, 7)}-01T00:00:00Z`);
  let startMs = getLocalDayRange(firstDate, timeZoneId).startMs;
  while (month.getUTCFullYear() <= getLastCalendarYear()) {
    month.setUTCMonth(month.getUTCMonth() + 1);
    const range = { startMs, endMs: fromWallClockMs(month.getTime(), timeZoneId) };
    const events = groups.flatMap((group) => FINDERS[group](range, pin)).sort((a, b) => a.timeMs - b.timeMs);
    if (events.length > 0) yield { startMs, events };
    startMs = range.endMs;
  }
}

/** Returns a reader of the first `monthCount` months that have events. It computes each month once. */
export const createCalendar = (query: CalendarQuery): ((monthCount: number) => CalendarMonth[]) => {
  const generator = generateMonths(query);
  const months: CalendarMonth[] = [];
  return (monthCount) => {
    while (months.length < monthCount) {
      const { value } = generator.next();
      if (!value) break;
      months.push(value);
    }
    return months.slice(0, monthCount);
  };
};
