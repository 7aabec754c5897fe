import { computePath } from '../astronomy/position';
import type { Job } from '../jobs/job';
import { normalizeDeg } from '../math/angles';
import { clamp } from '../math/numbers';
import { MINUTE_MS, SECOND_MS } from '../time/durations';
import type { Observer, TimedPosition, TimeRange } from '../types';
import {
  type AzimuthRange,
  createHorizonTracer,
  type HorizonPoint,
  type HorizonTracer,
  listHorizonTiles,
  traceHorizonProfile,
} from './horizon-profile';
import type { TerrainQuery } from './terrain';
import { createUpperLimbTracker, type DiscBody } from './upper-limb';

/** The upper limb crossing the skyline. The altitude is the apparent horizon's. */
export interface SkylineCrossing extends HorizonPoint {
  timeMs: number;
  kind: 'appears' | 'disappears';
}

export interface HillClearance {
  /** In time order. The two kinds alternate. */
  crossings: SkylineCrossing[];
  /** The parts of the range in which the upper limb is above the skyline. */
  visiblePeriods: TimeRange[];
  /** Covers every azimuth at which the body can be seen. */
  horizonProfile: HorizonPoint[];
}

const PROFILE_STEP_DEG = 1;
const SCAN_STEP_MS = MINUTE_MS;
const CROSSING_TOLERANCE_MS = SECOND_MS;
/** Within this angle of the sampled profile, the skyline is traced at the body's exact azimuth. */
const EXACT_TRACE_MARGIN_DEG = 1;
/** Below the horizon's dip from any summit. */
const MIN_VISIBLE_ALTITUDE_DEG = -4;

const PATH_POINT_COUNT = 97;
/** More than a low body's motion between two path points. */
const AZIMUTH_MARGIN_DEG = 8;

/** Returns the azimuths that the body can be seen at, centered on the side where it culminates. */
const findAzimuthRange = (path: TimedPosition[]): AzimuthRange => {
  const highest = path.reduce((best, point) => (point.altitudeDeg > best.altitudeDeg ? point : best));
  const centerDeg = Math.abs(highest.azimuthDeg - 180) < 90 ? 180 : 0;
  const offsetsDeg = path
    .filter((point) => point === highest || point.altitudeDeg > MIN_VISIBLE_ALTITUDE_DEG)
    .map(({ azimuthDeg }) => Math.abs(normalizeDeg(azimuthDeg - centerDeg + 180) - 180));
  const halfWidthDeg = clamp(Math.ceil(Math.max(...offsetsDeg)) + AZIMUTH_MARGIN_DEG, 45, 180);
  return { startDeg: centerDeg - halfWidthDeg, endDeg: centerDeg + halfWidthDeg };
};

const isAboveSkyline = (
  limb: TimedPosition,
  horizonProfile: HorizonPoint[],
  traceHorizon: HorizonTracer,
): boolean => {
  if (limb.altitudeDeg < MIN_VISIBLE_ALTITUDE_DEG) return false;
  const index = Math.floor(normalizeDeg(limb.azimuthDeg - horizonProfile[0]!.azimuthDeg) / PROFILE_STEP_DEG);
  const left = horizonProfile[index];
  const right = horizonProfile[index + 1];
  // Only a body that passes near the zenith is up outside the profile.
  if (!left || !right) return limb.altitudeDeg > 0;
  if (limb.altitudeDeg > Math.max(left.altitudeDeg, right.altitudeDeg) + EXACT_TRACE_MARGIN_DEG) return true;
  if (limb.altitudeDeg < Math.min(left.altitudeDeg, right.altitudeDeg) - EXACT_TRACE_MARGIN_DEG) return false;
  return limb.altitudeDeg > traceHorizon(limb.azimuthDeg).altitudeDeg;
};

/** Scans `range` and bisects each change of `isVisible`. */
function* findVisiblePeriods(
  isVisible: (timeMs: number) => boolean,
  range: TimeRange,
): Job<TimeRange[], void> {
  const periods: TimeRange[] = [];
  let visibleSinceMs = isVisible(range.startMs) ? range.startMs : null;
  for (let stepStartMs = range.startMs; stepStartMs < range.endMs; stepStartMs += SCAN_STEP_MS) {
    yield;
    const wasVisible = visibleSinceMs !== null;
    let beforeMs = stepStartMs;
    let afterMs = Math.min(range.endMs, stepStartMs + SCAN_STEP_MS);
    if (isVisible(afterMs) === wasVisible) continue;

    while (afterMs - beforeMs > CROSSING_TOLERANCE_MS) {
      yield;
      const middleMs = (beforeMs + afterMs) / 2;
      if (isVisible(middleMs) === wasVisible) beforeMs = middleMs;
      else afterMs = middleMs;
    }
    if (visibleSinceMs !== null) periods.push({ startMs: visibleSinceMs, endMs: Math.round(beforeMs) });
    visibleSinceMs = wasVisible ? null : Math.round(afterMs);
  }
  return visibleSinceMs === null ? periods : [...periods, { startMs: visibleSinceMs, endMs: range.endMs }];
}

/** Follows the body's path through `range`, a day at most, and finds each crossing of the skyline. */
export const createHillClearanceQuery = (
  body: DiscBody,
  observer: Observer,
  range: TimeRange,
): TerrainQuery<HillClearance> => {
  const azimuthRange = findAzimuthRange(computePath(body, observer, range, PATH_POINT_COUNT));
  return {
    tiles: listHorizonTiles(observer, azimuthRange),
    *compute(terrain) {
      const traceHorizon = createHorizonTracer(terrain, observer);
      const getUpperLimb = createUpperLimbTracker(body, observer);
      const horizonProfile = yield* traceHorizonProfile(traceHorizon, azimuthRange, PROFILE_STEP_DEG);
      const visiblePeriods = yield* findVisiblePeriods(
        (timeMs) => isAboveSkyline(getUpperLimb(timeMs), horizonProfile, traceHorizon),
        range,
      );

      const crossings: SkylineCrossing[] = [];
      const addCrossing = (kind: SkylineCrossing['kind'], timeMs: number): number =>
        crossings.push({ ...traceHorizon(getUpperLimb(timeMs).azimuthDeg), kind, timeMs });
      for (const { startMs, endMs } of visiblePeriods) {
        if (startMs > range.startMs) addCrossing('appears', startMs);
        if (endMs < range.endMs) addCrossing('disappears', endMs);
        yield;
      }
      return { crossings, visiblePeriods, horizonProfile };
    },
  };
};
