import { SearchSunLongitude } from 'astronomy-engine';

import { computeGeocentricVectorKm } from '../astronomy/ephemeris';
import { computeElongationDeg } from '../astronomy/moon-phase';
import { toAstroTime } from '../astronomy/time-scales';
import { normalizeSignedDeg } from '../math/angles';
import { findRootBetween } from '../math/find-root';
import { computeLength } from '../math/vector';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { containsTime } from '../time/time-range';
import type { TimeRange } from '../types';

const QUARTER_KINDS = ['newMoon', 'firstQuarter', 'fullMoon', 'lastQuarter'] as const;
const SEASON_KINDS = ['marchEquinox', 'juneSolstice', 'septemberEquinox', 'decemberSolstice'] as const;

export type QuarterKind = (typeof QUARTER_KINDS)[number];
export type CelestialEventKind = QuarterKind | (typeof SEASON_KINDS)[number] | 'apogee' | 'perigee';

/** An event that happens at the same instant for the whole Earth. */
export interface CelestialEvent {
  kind: CelestialEventKind;
  timeMs: number;
  /** Between the centers of the Earth and the moon. Apogee and perigee have it. */
  distanceKm?: number;
}

/** Shorter than the time between two quarters or two apsides. */
const STEP_MS = 4 * DAY_MS;
const TOLERANCE_MS = 50;
const DIFFERENCE_STEP_MS = 10 * MINUTE_MS;

/** The steps are aligned to the epoch, so an event has the same time in every range that contains it. */
const scanRange = (
  range: TimeRange,
  findInStep: (startMs: number) => CelestialEvent | null,
): CelestialEvent[] => {
  const events: CelestialEvent[] = [];
  for (
    let startMs = Math.floor(range.startMs / STEP_MS) * STEP_MS;
    startMs < range.endMs;
    startMs += STEP_MS
  ) {
    const event = findInStep(startMs);
    if (event && containsTime(range, event.timeMs)) events.push(event);
  }
  return events;
};

export const findMoonQuarters = (range: TimeRange): CelestialEvent[] =>
  scanRange(range, (startMs) => {
    const quarterIndex = (Math.floor(computeElongationDeg(startMs) / 90) + 1) % 4;
    const computeOffsetDeg = (timeMs: number): number =>
      normalizeSignedDeg(computeElongationDeg(timeMs) - quarterIndex * 90);
    const timeMs = findRootBetween(computeOffsetDeg, startMs, startMs + STEP_MS, TOLERANCE_MS);
    return timeMs === null ? null : { kind: QUARTER_KINDS[quarterIndex]!, timeMs };
  });

const computeMoonDistanceKm = (timeMs: number): number =>
  computeLength(computeGeocentricVectorKm('moon', timeMs));

const computeDistanceChangeKm = (timeMs: number): number =>
  computeMoonDistanceKm(timeMs + DIFFERENCE_STEP_MS) - computeMoonDistanceKm(timeMs - DIFFERENCE_STEP_MS);

export const findApsides = (range: TimeRange): CelestialEvent[] =>
  scanRange(range, (startMs) => {
    const timeMs = findRootBetween(computeDistanceChangeKm, startMs, startMs + STEP_MS, TOLERANCE_MS);
    if (timeMs === null) return null;
    const kind = computeDistanceChangeKm(startMs) < 0 ? 'perigee' : 'apogee';
    return { kind, timeMs, distanceKm: computeMoonDistanceKm(timeMs) };
  });

/** Every solstice and equinox falls in the ten days from the 16th of its month. */
const SEASON_SEARCH = { firstDay: 16, dayCount: 10 };

export const findSeasons = (range: TimeRange): CelestialEvent[] => {
  const events: CelestialEvent[] = [];
  const lastYear = new Date(range.endMs).getUTCFullYear();
  for (let year = new Date(range.startMs).getUTCFullYear(); year <= lastYear; year++) {
    SEASON_KINDS.forEach((kind, index) => {
      const startMs = Date.UTC(year, 3 * index + 2, SEASON_SEARCH.firstDay);
      if (startMs >= range.endMs || startMs + SEASON_SEARCH.dayCount * DAY_MS < range.startMs) return;
      const timeMs = SearchSunLongitude(
        90 * index,
        toAstroTime(startMs),
        SEASON_SEARCH.dayCount,
      )!.date.getTime();
      if (containsTime(range, timeMs)) events.push({ kind, timeMs });
    });
  }
  return events;
};
