import { intersectRanges } from '../time/time-range';
import type { Observer, TimeRange } from '../types';
import { findProfileRanges } from './altitude-crossings';
import type { AltitudeProfile } from './altitude-profile';
import { computeRiseAltitudeDeg } from './horizon';
import { computeSitePosition } from './position';
import { createSite } from './site';

/** Geometric sun altitudes. */
export const ASTRONOMICAL_TWILIGHT_DEG = -18;
const NAUTICAL_TWILIGHT_DEG = -12;
const CIVIL_TWILIGHT_DEG = -6;
export const GOLDEN_HOUR_MIN_DEG = -4;
export const GOLDEN_HOUR_MAX_DEG = 6;

export type LightPeriodKind = 'night' | 'astronomical' | 'nautical' | 'civil' | 'day' | 'golden';

/** Golden hour overlaps civil twilight and day. The other kinds partition the range. */
export type LightPeriods = Record<LightPeriodKind, TimeRange[]>;

export type LightCondition = 'day' | 'goldenHour' | 'twilight' | 'night';

/** Returns the parts of `range` outside `ranges`. */
const invertRanges = (ranges: TimeRange[], range: TimeRange): TimeRange[] => {
  const gaps: TimeRange[] = [];
  let startMs = range.startMs;
  for (const covered of ranges) {
    if (covered.startMs > startMs) gaps.push({ startMs, endMs: covered.startMs });
    startMs = covered.endMs;
  }
  if (startMs < range.endMs) gaps.push({ startMs, endMs: range.endMs });
  return gaps;
};

export const computeLightPeriods = (sunProfile: AltitudeProfile, observer: Observer): LightPeriods => {
  const findAbove = (altitudeDeg: number): TimeRange[] => findProfileRanges(sunProfile, 'above', altitudeDeg);
  const subtract = (ranges: TimeRange[], excluded: TimeRange[]): TimeRange[] =>
    intersectRanges(ranges, invertRanges(excluded, sunProfile.range));

  const aboveAstronomical = findAbove(ASTRONOMICAL_TWILIGHT_DEG);
  const aboveNautical = findAbove(NAUTICAL_TWILIGHT_DEG);
  const aboveCivil = findAbove(CIVIL_TWILIGHT_DEG);
  const day = findAbove(computeRiseAltitudeDeg(observer));
  return {
    night: invertRanges(aboveAstronomical, sunProfile.range),
    astronomical: subtract(aboveAstronomical, aboveNautical),
    nautical: subtract(aboveNautical, aboveCivil),
    civil: subtract(aboveCivil, day),
    day,
    golden: subtract(findAbove(GOLDEN_HOUR_MIN_DEG), findAbove(GOLDEN_HOUR_MAX_DEG)),
  };
};

export const computeLightCondition = (observer: Observer, timeMs: number): LightCondition => {
  const { altitudeDeg } = computeSitePosition('sun', createSite(observer), timeMs, false);
  if (altitudeDeg > GOLDEN_HOUR_MAX_DEG) return 'day';
  if (altitudeDeg >= GOLDEN_HOUR_MIN_DEG) return 'goldenHour';
  return altitudeDeg >= ASTRONOMICAL_TWILIGHT_DEG ? 'twilight' : 'night';
};
