import { toRadians } from '../math/angles';
import { DAY_MS } from '../time/durations';
import type { Body, Observer, TimedPosition, TimeRange } from '../types';
import { findAltitudeCrossings, findProfileCrossings } from './altitude-crossings';
import { type AltitudeProfile, computeAltitudeProfile } from './altitude-profile';
import { computeRiseAltitudeDeg } from './horizon';
import { computePosition, computeSitePosition } from './position';
import { computeSinAltitude, createSite } from './site';

export type HorizonState = 'risesOrSets' | 'alwaysUp' | 'alwaysDown';

export interface BodyEvents {
  horizonState: HorizonState;
  rises: TimedPosition[];
  sets: TimedPosition[];
  /** Upper meridian passages, listed even below the horizon. */
  transits: TimedPosition[];
}

/** Returns whether the body is between its rise and its set. */
export const isBodyUp = (body: Body, observer: Observer, timeMs: number): boolean =>
  computeSinAltitude(body, createSite(observer), timeMs) >=
  Math.sin(toRadians(computeRiseAltitudeDeg(observer)));

export const computeProfileEvents = (profile: AltitudeProfile, observer: Observer): BodyEvents => {
  const { body, site, range } = profile;
  const toPosition = (timeMs: number): TimedPosition =>
    computeSitePosition(body, site, timeMs, observer.refraction);
  const rises: TimedPosition[] = [];
  const sets: TimedPosition[] = [];
  for (const { timeMs, direction } of findProfileCrossings(profile, computeRiseAltitudeDeg(observer))) {
    (direction === 'ascending' ? rises : sets).push(toPosition(timeMs));
  }

  let horizonState: HorizonState = 'risesOrSets';
  if (rises.length + sets.length === 0) {
    horizonState = isBodyUp(body, observer, range.startMs) ? 'alwaysUp' : 'alwaysDown';
  }
  return { horizonState, rises, sets, transits: profile.transitTimesMs.map(toPosition) };
};

export const computeBodyEvents = (body: Body, observer: Observer, range: TimeRange): BodyEvents =>
  computeProfileEvents(computeAltitudeProfile(body, observer, range), observer);

/** Search limits. The sun rises once a year at a pole, and the galactic center's state never changes. */
const MAX_SEARCH_DAY_COUNT: Record<Body, number> = { sun: 370, moon: 32, galacticCenter: 2 };
const SEARCH_STEP_DAY_COUNT = 2;

/** Returns the first rise or set at or after `startMs`, or null when the body never crosses the horizon. */
export const findNextHorizonEvent = (
  body: Body,
  observer: Observer,
  startMs: number,
  kind: 'rise' | 'set',
): TimedPosition | null => {
  const expectedDirection = kind === 'rise' ? 'ascending' : 'descending';
  for (let dayIndex = 0; dayIndex < MAX_SEARCH_DAY_COUNT[body]; dayIndex += SEARCH_STEP_DAY_COUNT) {
    const range = {
      startMs: startMs + dayIndex * DAY_MS,
      endMs: startMs + (dayIndex + SEARCH_STEP_DAY_COUNT) * DAY_MS,
    };
    const crossing = findAltitudeCrossings(body, observer, range, computeRiseAltitudeDeg(observer)).find(
      ({ direction }) => direction === expectedDirection,
    );
    if (crossing) return computePosition(body, observer, crossing.timeMs);
  }
  return null;
};
