import { findAltitudeCrossings } from '../astronomy/altitude-crossings';
import { computeRiseAltitudeDeg } from '../astronomy/horizon';
import { GOLDEN_HOUR_MAX_DEG, GOLDEN_HOUR_MIN_DEG } from '../astronomy/light';
import { computePosition } from '../astronomy/position';
import { findEclipseAtTime } from '../eclipse/catalog';
import { getVisibleStart } from '../eclipse/circumstances';
import { computeLocalEclipse, type LocalEclipse } from '../eclipse/local-circumstances';
import { computeSphericalDistanceM } from '../geodesy/spherical-distance';
import type { Location } from '../locations/location';
import { HOUR_MS, MINUTE_MS } from '../time/durations';
import { findTimeZoneId } from '../time/time-zone';
import { fromWallClockMs, toWallClockMs } from '../time/utc-offset';
import type { Body, Coordinates, Observer } from '../types';
import {
  type EventKind,
  type EventReminder,
  isLocalEvent,
  type ReminderEvent,
  type ResolvedReminder,
} from './reminder';

interface CrossingDefinition {
  body: Body;
  direction: 'ascending' | 'descending';
  /** Defaults to the altitude of rise and set. */
  altitudeDeg?: number;
}

const CROSSINGS: Partial<Record<EventKind, CrossingDefinition>> = {
  sunRise: { body: 'sun', direction: 'ascending' },
  sunSet: { body: 'sun', direction: 'descending' },
  moonRise: { body: 'moon', direction: 'ascending' },
  moonSet: { body: 'moon', direction: 'descending' },
  galacticCenterRise: { body: 'galacticCenter', direction: 'ascending' },
  galacticCenterSet: { body: 'galacticCenter', direction: 'descending' },
  morningGoldenHour: { body: 'sun', direction: 'ascending', altitudeDeg: GOLDEN_HOUR_MIN_DEG },
  eveningGoldenHour: { body: 'sun', direction: 'descending', altitudeDeg: GOLDEN_HOUR_MAX_DEG },
};

/** Half of the moon's daily period, so that the search always spans one rise or set. */
const SEARCH_HALF_RANGE_MS = 12.5 * HOUR_MS;
const SAME_SITE_DISTANCE_M = 100;

/** Returns the event that starts a golden hour at `startMs`: the sun is low in the morning and high in the evening. */
export const createGoldenHourEvent = (observer: Observer, startMs: number): ReminderEvent => ({
  kind: computePosition('sun', observer, startMs).altitudeDeg < 0 ? 'morningGoldenHour' : 'eveningGoldenHour',
  timeMs: startMs,
});

/** Returns null when the eclipse is not visible. */
export const createEclipseStartEvent = ({ circumstances }: LocalEclipse): ReminderEvent | null =>
  circumstances && { kind: 'eclipseStart', timeMs: getVisibleStart(circumstances).timeMs };

const findNearestCrossingMs = (
  definition: CrossingDefinition,
  observer: Observer,
  expectedMs: number,
): number | null => {
  const range = { startMs: expectedMs - SEARCH_HALF_RANGE_MS, endMs: expectedMs + SEARCH_HALF_RANGE_MS };
  const altitudeDeg = definition.altitudeDeg ?? computeRiseAltitudeDeg(observer);
  const [nearest] = findAltitudeCrossings(definition.body, observer, range, altitudeDeg)
    .filter(({ direction }) => direction === definition.direction)
    .sort((a, b) => Math.abs(a.timeMs - expectedMs) - Math.abs(b.timeMs - expectedMs));
  return nearest?.timeMs ?? null;
};

const OBSERVER_FIELDS = ['lat', 'lon', 'heightAboveGroundM', 'refraction'] as const;

/** Finds the same event for another observer: the same eclipse, or the crossing nearest in local clock time. */
const findEventTimeMs = (stored: EventReminder, observer: Observer, timeZoneId: string): number | null => {
  const timeMs = Date.parse(stored.eventTime);
  if (OBSERVER_FIELDS.every((field) => observer[field] === stored.observer[field])) return timeMs;
  const eclipse = stored.eventType === 'eclipse' && findEclipseAtTime(timeMs);
  if (eclipse) {
    const localEclipse = computeLocalEclipse(eclipse, observer);
    if (stored.eventKind === 'eclipse') return localEclipse.timeMs;
    return createEclipseStartEvent(localEclipse)?.timeMs ?? null;
  }
  const crossing = CROSSINGS[stored.eventKind];
  if (!crossing) return timeMs;
  return findNearestCrossingMs(
    crossing,
    observer,
    fromWallClockMs(toWallClockMs(timeMs, stored.timeZoneId), timeZoneId),
  );
};

/** Returns null while the reminder's location is absent. Undoing a deletion therefore restores the reminder. */
export const resolveReminder = (
  stored: EventReminder,
  locations: Location[],
  settings: Pick<Observer, 'heightAboveGroundM' | 'refraction'>,
): ResolvedReminder | null => {
  const location = stored.locationId === null ? null : locations.find(({ id }) => id === stored.locationId);
  if (location === undefined) return null;
  const { lat, lon } = location ?? stored.observer;
  const observer = { lat, lon, ...settings };
  const timeZoneId = location ? findTimeZoneId(location) : stored.timeZoneId;
  const timeMs = findEventTimeMs(stored, observer, timeZoneId);
  return {
    stored,
    kind: stored.eventKind,
    timeMs: timeMs ?? Date.parse(stored.eventTime),
    occurs: timeMs !== null,
    observer,
    placeName: location?.name ?? stored.placeName,
    timeZoneId,
  };
};

export const isReminderForEvent = (
  reminder: ResolvedReminder,
  event: ReminderEvent,
  pin: Coordinates,
): boolean =>
  reminder.kind === event.kind &&
  Math.abs(reminder.timeMs - event.timeMs) < MINUTE_MS &&
  (!isLocalEvent(event.kind) || computeSphericalDistanceM(reminder.observer, pin) < SAME_SITE_DISTANCE_M);
