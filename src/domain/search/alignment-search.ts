import { z } from 'zod';

import { computeSitePosition } from '../astronomy/position';
import { toGeometricAltitudeDeg } from '../astronomy/refraction';
import { createSite } from '../astronomy/site';
import { type Job, runToCompletion } from '../jobs/job';
import { normalizeSignedDeg } from '../math/angles';
import { findCriticalPoints } from '../math/critical-points';
import { MINUTE_MS } from '../time/durations';
import { getDurationMs } from '../time/time-range';
import type { Observer, TimeRange } from '../types';
import { type AlignmentCriteria, alignmentCriteriaSchema, isPhaseLimited } from './alignment-criteria';
import { computePhaseDelayBoundMs, createRegionDelayBound } from './delay-bounds';
import {
  createRegionFilter,
  findPhaseRanges,
  MAX_INTERVAL_MS,
  type SkyRegion,
  TIME_TOLERANCE_MS,
} from './matching-ranges';

export const MAX_ALIGNMENT_COUNT = 200;

/** A window in which every criterion holds. */
export interface Alignment extends TimeRange {
  bestTimeMs: number;
}

export interface AlignmentSearchState {
  /** In time order. While the search runs, the last window may still grow. The array is never mutated. */
  alignments: Alignment[];
  /** The part of the range that has been searched, 0 to 1. */
  fraction: number;
  /** Whether more than MAX_ALIGNMENT_COUNT windows exist. */
  isTruncated: boolean;
}

/** A shorter skip saves less than it costs. */
const MIN_SKIP_MS = 10 * MINUTE_MS;

const toSkyRegion = (
  { altMin, altMax, azimuth, azTol }: AlignmentCriteria,
  refraction: boolean,
): SkyRegion => ({
  minAltitudeDeg: refraction ? toGeometricAltitudeDeg(altMin) : altMin,
  maxAltitudeDeg: refraction ? toGeometricAltitudeDeg(altMax) : altMax,
  azimuthDeg: azimuth,
  azimuthToleranceDeg: azTol,
});

/** Returns a function of time that gives the signed angle from the value that has priority. */
const createOffsetFunction = (
  criteria: AlignmentCriteria,
  observer: Observer,
): ((timeMs: number) => number) => {
  const site = createSite(observer);
  return (timeMs) => {
    const { azimuthDeg, altitudeDeg } = computeSitePosition(
      criteria.target,
      site,
      timeMs,
      observer.refraction,
    );
    return criteria.priority === 'azimuth'
      ? normalizeSignedDeg(azimuthDeg - criteria.azimuth)
      : altitudeDeg - (criteria.altMin + criteria.altMax) / 2;
  };
};

/** Extends the last window by a part of at most MAX_INTERVAL_MS if the two touch, or else adds a window. */
const appendPart = (
  alignments: Alignment[],
  { startMs, endMs }: TimeRange,
  computeOffsetDeg: (timeMs: number) => number,
): Alignment[] => {
  const window = alignments.at(-1)?.endMs === startMs ? alignments.at(-1) : undefined;
  const { roots, extrema } = findCriticalPoints(
    computeOffsetDeg,
    [(offsetDeg) => offsetDeg],
    startMs,
    endMs,
    TIME_TOLERANCE_MS,
  );
  const candidatesMs = [window?.bestTimeMs ?? startMs, ...roots, ...extrema, Math.max(startMs, endMs - 1)];
  const errorsDeg = candidatesMs.map((timeMs) => Math.abs(computeOffsetDeg(timeMs)));
  const bestTimeMs = candidatesMs[errorsDeg.indexOf(Math.min(...errorsDeg))]!;
  if (!window) return [...alignments, { startMs, endMs, bestTimeMs }];
  return [...alignments.slice(0, -1), { ...window, endMs, bestTimeMs }];
};

/**
 * Skips the time in which the body provably cannot match, and solves for the limits in the rest.
 * Throws RangeError when `criteria` is invalid.
 */
export function* searchAlignments(
  criteria: AlignmentCriteria,
  observer: Observer,
  range: TimeRange,
): Job<AlignmentSearchState, AlignmentSearchState> {
  const { error } = alignmentCriteriaSchema.safeParse(criteria);
  if (error) throw new RangeError(`criteria is invalid: ${z.prettifyError(error)}`);

  const { target, phaseMin, phaseMax } = criteria;
  const site = createSite(observer);
  const region = toSkyRegion(criteria, observer.refraction);
  const computeRegionDelayMs = createRegionDelayBound(target, site, region);
  const findRegionRanges = createRegionFilter(target, site, region);
  const computeOffsetDeg = createOffsetFunction(criteria, observer);
  const hasPhaseLimits = isPhaseLimited(criteria);

  const computeDelayMs = (timeMs: number): number => {
    const regionDelayMs = computeRegionDelayMs(timeMs);
    if (regionDelayMs >= MIN_SKIP_MS || !hasPhaseLimits) return regionDelayMs;
    return computePhaseDelayBoundMs(timeMs, phaseMin, phaseMax);
  };
  const findParts = (interval: TimeRange): TimeRange[] =>
    findRegionRanges(interval).flatMap((part) =>
      hasPhaseLimits ? findPhaseRanges(part, phaseMin, phaseMax) : [part],
    );

  let alignments: Alignment[] = [];
  for (let timeMs = range.startMs; timeMs < range.endMs;) {
    const delayMs = computeDelayMs(timeMs);
    if (delayMs >= MIN_SKIP_MS) {
      timeMs += delayMs;
    } else {
      const interval = { startMs: timeMs, endMs: Math.min(range.endMs, timeMs + MAX_INTERVAL_MS) };
      for (const part of findParts(interval)) alignments = appendPart(alignments, part, computeOffsetDeg);
      timeMs = interval.endMs;
    }
    if (alignments.length > MAX_ALIGNMENT_COUNT)
      return { alignments: alignments.slice(0, MAX_ALIGNMENT_COUNT), fraction: 1, isTruncated: true };
    const fraction = Math.min(1, (timeMs - range.startMs) / getDurationMs(range));
    yield { alignments, fraction, isTruncated: false };
  }
  return { alignments, fraction: 1, isTruncated: false };
}

/** Returns the first MAX_ALIGNMENT_COUNT windows of `range` in which every criterion holds. */
export const findAlignments = (
  criteria: AlignmentCriteria,
  observer: Observer,
  range: TimeRange,
): Alignment[] => runToCompletion(searchAlignments(criteria, observer, range)).alignments;
