// Hermes on iOS rejects some valid zones in Intl, so offsets come from bundled tzdata.
import moment from 'moment-timezone';

import { DAY_MS, MINUTE_MS } from './durations';

const getZone = (timeZoneId: string): moment.MomentZone => {
  const zone = moment.tz.zone(timeZoneId);
  if (!zone) throw new RangeError(`timeZoneId "${timeZoneId}" is not an IANA time zone.`);
  return zone;
};

/** Returns the offset from UTC, positive east of Greenwich. */
export const getUtcOffsetMs = (timeMs: number, timeZoneId: string): number =>
  0 - Math.round(getZone(timeZoneId).utcOffset(timeMs) * MINUTE_MS);

/** Returns the wall-clock time: a timestamp whose UTC fields read as the zone's clock does at `timeMs`. */
export const toWallClockMs = (timeMs: number, timeZoneId: string): number =>
  timeMs + getUtcOffsetMs(timeMs, timeZoneId);

/** Inverts toWallClockMs. A skipped time moves forward, and a repeated time is its first occurrence. */
export const fromWallClockMs = (wallClockMs: number, timeZoneId: string): number => {
  const earlierMs = wallClockMs - getUtcOffsetMs(wallClockMs - DAY_MS, timeZoneId);
  const laterMs = wallClockMs - getUtcOffsetMs(wallClockMs + DAY_MS, timeZoneId);
  return (
    [earlierMs, laterMs].find((timeMs) => toWallClockMs(timeMs, timeZoneId) === wallClockMs) ?? earlierMs
  );
};
