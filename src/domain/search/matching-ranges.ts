import { computeMoonPhase } from '../astronomy/moon-phase';
import { computeSitePosition } from '../astronomy/position';
import { computeTopocentricVectorKm, type Site } from '../astronomy/site';
import { normalizeSignedDeg, toRadians } from '../math/angles';
import { findCriticalPoints } from '../math/critical-points';
import { computeLength } from '../math/vector';
import { HOUR_MS } from '../time/durations';
import type { Body, TimeRange, Vector3 } from '../types';

/** A part of the sky. The altitudes are geometric, and the azimuth refers to true north. */
export interface SkyRegion {
  minAltitudeDeg: number;
  maxAltitudeDeg: number;
  azimuthDeg: number;
  azimuthToleranceDeg: number;
}

/** Over this long, each component of a body's direction is close to a parabola in time. */
export const MAX_INTERVAL_MS = HOUR_MS;
export const TIME_TOLERANCE_MS = 50;

/** Appends `range`, or extends the last range when the two touch. */
const appendRange = (ranges: TimeRange[], range: TimeRange): void => {
  const last = ranges.at(-1);
  if (last?.endMs === range.startMs) last.endMs = range.endMs;
  else ranges.push(range);
};

/** Cuts `range` wherever one of `boundaries` is zero, and keeps the parts that satisfy `isMatch`. */
const findMatchingRanges = <Sample>(
  range: TimeRange,
  computeSample: (timeMs: number) => Sample,
  boundaries: ((sample: Sample) => number)[],
  isMatch: (timeMs: number) => boolean,
): TimeRange[] => {
  const ranges: TimeRange[] = [];
  for (let startMs = range.startMs; startMs < range.endMs;) {
    const endMs = Math.min(range.endMs, startMs + MAX_INTERVAL_MS);
    const { roots } = findCriticalPoints(computeSample, boundaries, startMs, endMs, TIME_TOLERANCE_MS);
    for (const cutMs of [...roots.sort((a, b) => a - b), endMs]) {
      if (cutMs > startMs && isMatch((startMs + cutMs) / 2)) appendRange(ranges, { startMs, endMs: cutMs });
      startMs = cutMs;
    }
  }
  return ranges;
};

/** Returns a function that lists the parts of a range in which `body` is inside `region`. */
export const createRegionFilter = (
  body: Body,
  site: Site,
  { minAltitudeDeg, maxAltitudeDeg, azimuthDeg, azimuthToleranceDeg }: SkyRegion,
): ((range: TimeRange) => TimeRange[]) => {
  const altitudeBoundaries = [minAltitudeDeg, maxAltitudeDeg].map((limitDeg) => {
    const sinLimit = Math.sin(toRadians(limitDeg));
    return (vector: Vector3) => vector.z / computeLength(vector) - sinLimit;
  });
  // The distance from a vertical plane is smooth through north and at the zenith, where the azimuth is not.
  const azimuthBoundaries = [-azimuthToleranceDeg, azimuthToleranceDeg].map((offsetDeg) => {
    const cos = Math.cos(toRadians(azimuthDeg + offsetDeg));
    const sin = Math.sin(toRadians(azimuthDeg + offsetDeg));
    return ({ x, y }: Vector3) => x * cos - y * sin;
  });
  const boundaries = [...altitudeBoundaries, ...azimuthBoundaries];

  const computeVector = (timeMs: number): Vector3 => computeTopocentricVectorKm(body, site, timeMs);
  const isInside = (timeMs: number): boolean => {
    const position = computeSitePosition(body, site, timeMs, false);
    return (
      position.altitudeDeg >= minAltitudeDeg &&
      position.altitudeDeg <= maxAltitudeDeg &&
      Math.abs(normalizeSignedDeg(position.azimuthDeg - azimuthDeg)) <= azimuthToleranceDeg
    );
  };
  return (range) => findMatchingRanges(range, computeVector, boundaries, isInside);
};

const computeIlluminationFraction = (timeMs: number): number => computeMoonPhase(timeMs).illuminationFraction;

/** Lists the parts of `range` in which the moon's lit fraction is within the limits. */
export const findPhaseRanges = (range: TimeRange, minFraction: number, maxFraction: number): TimeRange[] =>
  findMatchingRanges(
    range,
    computeIlluminationFraction,
    [(fraction) => fraction - minFraction, (fraction) => fraction - maxFraction],
    (timeMs) => {
      const fraction = computeIlluminationFraction(timeMs);
      return fraction >= minFraction && fraction <= maxFraction;
    },
  );
