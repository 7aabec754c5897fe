import { z } from 'zod';

import { computeGeocentricVectorKm } from '../astronomy/ephemeris';
import { computeMilkyWayNight } from '../astronomy/milky-way-night';
import { toGeometricAltitudeDeg } from '../astronomy/refraction';
import { createSite } from '../astronomy/site';
import type { Job } from '../jobs/job';
import { normalizeDeg } from '../math/angles';
import { DAY_MS, MINUTE_MS } from '../time/durations';
import { addDaysToDate, getLocalNightRange } from '../time/local-day';
import { getDurationMs, getMidpointMs, intersectRanges, sumDurationsMs } from '../time/time-range';
import type { Body, Observer, TimeRange } from '../types';
import { AZIMUTH_LIMITS_DEG, createNumberSchema, type NumberLimits } from './alignment-criteria';
import { createRegionFilter } from './matching-ranges';

export const CORE_ALTITUDE_LIMITS_DEG: NumberLimits = { min: 0, max: 89 };
/** North of this latitude the galactic center, at a declination of −29°, never rises. */
export const MAX_CORE_LATITUDE_DEG = 61.5;
export const NIGHT_COUNT = 365;

/** Neighboring nights share the ends of their altitude profiles, and a batch still fits in one slice. */
const BATCH_NIGHT_COUNT = 5;

const BODIES: Body[] = ['sun', 'moon', 'galacticCenter'];

const bearingRangeSchema = z
  .object({
    startDeg: createNumberSchema(AZIMUTH_LIMITS_DEG),
    endDeg: createNumberSchema(AZIMUTH_LIMITS_DEG),
  })
  .refine(({ startDeg, endDeg }) => normalizeDeg(endDeg - startDeg) > 0, {
    path: ['endDeg'],
    error: 'endDeg must differ from startDeg.',
  });

export const milkyWayCriteriaSchema = z.object({
  /** Apparent when the observer has refraction on. */
  minAltitudeDeg: createNumberSchema(CORE_ALTITUDE_LIMITS_DEG),
  /** Clockwise, from true north. Null allows every direction. */
  bearingRange: bearingRangeSchema.nullable(),
});

export type MilkyWayCriteria = z.infer<typeof milkyWayCriteriaSchema>;

export const DEFAULT_MILKY_WAY_CRITERIA: MilkyWayCriteria = { minAltitudeDeg: 10, bearingRange: null };

/** A night with at least a minute in which the galactic center meets the criteria in a dark, moonless sky. */
export interface ShootingNight {
  /** The date of the evening. */
  isoDate: string;
  windows: TimeRange[];
  durationMs: number;
  /** The middle of the longest window. */
  bestTimeMs: number;
}

const createBearingFilter = (
  observer: Observer,
  bearingRange: MilkyWayCriteria['bearingRange'],
): ((range: TimeRange) => TimeRange[]) => {
  if (!bearingRange) return (range) => [range];
  const halfWidthDeg = normalizeDeg(bearingRange.endDeg - bearingRange.startDeg) / 2;
  return createRegionFilter('galacticCenter', createSite(observer), {
    minAltitudeDeg: -90,
    maxAltitudeDeg: 90,
    azimuthDeg: bearingRange.startDeg + halfWidthDeg,
    azimuthToleranceDeg: halfWidthDeg,
  });
};

/**
 * Caches the ephemeris segments that the altitude profiles of `range` read, and yields `progress` after each.
 * Fitting a segment costs more than solving a batch, and the three bodies' segments end together.
 */
function* prepareEphemerides({ startMs, endMs }: TimeRange, progress: number): Job<void> {
  for (const body of BODIES) {
    for (const timeMs of [startMs - DAY_MS, endMs + DAY_MS]) {
      computeGeocentricVectorKm(body, timeMs);
      yield progress;
    }
  }
}

/** Returns the shooting nights among NIGHT_COUNT nights from the evening of `startDate`, in date order. */
export function* searchMilkyWayNights(
  { minAltitudeDeg, bearingRange }: MilkyWayCriteria,
  observer: Observer,
  startDate: string,
  timeZoneId: string,
): Job<ShootingNight[]> {
  const geometricAltitudeDeg = observer.refraction ? toGeometricAltitudeDeg(minAltitudeDeg) : minAltitudeDeg;
  const findBearingRanges = createBearingFilter(observer, bearingRange);
  const nights: ShootingNight[] = [];

  for (let firstIndex = 0; firstIndex < NIGHT_COUNT; firstIndex += BATCH_NIGHT_COUNT) {
    const batch = Array.from({ length: BATCH_NIGHT_COUNT }, (_, offset) => {
      const isoDate = addDaysToDate(startDate, firstIndex + offset);
      return { isoDate, range: getLocalNightRange(isoDate, timeZoneId) };
    });
    const batchRange = { startMs: batch[0]!.range.startMs, endMs: batch.at(-1)!.range.endMs };
    yield* prepareEphemerides(batchRange, firstIndex / NIGHT_COUNT);
    const { moonFreeRanges } = computeMilkyWayNight(observer, batchRange, geometricAltitudeDeg);

    for (const { isoDate, range } of batch) {
      yield firstIndex / NIGHT_COUNT;
      const windows = intersectRanges(moonFreeRanges, [range]).flatMap(findBearingRanges);
      const durationMs = sumDurationsMs(windows);
      if (durationMs < MINUTE_MS) continue;
      const longest = windows.reduce((a, b) => (getDurationMs(b) > getDurationMs(a) ? b : a));
      nights.push({ isoDate, windows, durationMs, bestTimeMs: getMidpointMs(longest) });
    }
  }
  return nights;
}

/** Longest first. */
export const rankNights = (nights: ShootingNight[]): ShootingNight[] =>
  [...nights].sort((a, b) => b.durationMs - a.durationMs);
