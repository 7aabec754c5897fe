import { MINUTE_MS, roundToMinute } from '../time/durations';
import type { Observer } from '../types';

/** Each event that can have a reminder, with its type in the EventReminder record. */
export const EVENT_TYPES = {
  newMoon: 'phase',
  firstQuarter: 'phase',
  fullMoon: 'phase',
  lastQuarter: 'phase',
  apogee: 'apogee',
  perigee: 'perigee',
  marchEquinox: 'equinox',
  juneSolstice: 'solstice',
  septemberEquinox: 'equinox',
  decemberSolstice: 'solstice',
  /** The visible maximum, or greatest eclipse when nothing is visible. */
  eclipse: 'eclipse',
  /** First contact, or sunrise when the sun rises eclipsed. */
  eclipseStart: 'eclipse',
  sunRise: 'rise',
  sunSet: 'set',
  moonRise: 'rise',
  moonSet: 'set',
  galacticCenterRise: 'rise',
  galacticCenterSet: 'set',
  morningGoldenHour: 'goldenHour',
  eveningGoldenHour: 'goldenHour',
} as const;

export type EventKind = keyof typeof EVENT_TYPES;
export type EventType = (typeof EVENT_TYPES)[EventKind];

export interface ReminderEvent {
  kind: EventKind;
  timeMs: number;
}

export const LEAD_MINUTE_OPTIONS = [0, 10, 30, 60, 120, 360, 1440, 10_080];

/** A reminder as it was set. It is never updated: resolveReminder applies later edits. */
export interface EventReminder {
  id: string;
  eventType: EventType;
  eventKind: EventKind;
  /** An ISO 8601 instant. */
  eventTime: string;
  locationId: string | null;
  leadMinutes: number;
  notificationId: string;
  observer: Observer;
  placeName: string;
  timeZoneId: string;
}

/** A reminder under the current locations and settings. */
export interface ResolvedReminder extends ReminderEvent {
  stored: EventReminder;
  /** False when the event does not happen at the edited location. `timeMs` is then the original time. */
  occurs: boolean;
  observer: Observer;
  placeName: string;
  timeZoneId: string;
}

const LOCAL_EVENT_TYPES: EventType[] = ['rise', 'set', 'goldenHour', 'eclipse'];

/** Returns whether the time of the event depends on where the observer is. */
export const isLocalEvent = (kind: EventKind): boolean => LOCAL_EVENT_TYPES.includes(EVENT_TYPES[kind]);

/** Counts back from the minute that the screens show. */
export const computeTriggerTimeMs = (eventTimeMs: number, leadMinutes: number): number =>
  roundToMinute(eventTimeMs) - leadMinutes * MINUTE_MS;
