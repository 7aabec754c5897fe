import { toRadians } from '../math/angles';
import { findRoot } from '../math/find-root';
import type { Body, Coordinates, TimeRange } from '../types';
import { type AltitudeProfile, type AltitudeSample, computeAltitudeProfile } from './altitude-profile';
import { computeSinAltitude } from './site';

export interface AltitudeCrossing {
  timeMs: number;
  direction: 'ascending' | 'descending';
}

const CROSSING_TOLERANCE_MS = 500;

/** Between two culminations the sine of the altitude is close to half a cosine wave. */
const estimateCrossingMs = (start: AltitudeSample, end: AltitudeSample, sinThreshold: number): number => {
  const cosPhase =
    (2 * sinThreshold - start.sinAltitude - end.sinAltitude) / (start.sinAltitude - end.sinAltitude);
  return (
    start.timeMs + (Math.acos(Math.max(-1, Math.min(1, cosPhase))) / Math.PI) * (end.timeMs - start.timeMs)
  );
};

/** Returns the crossings inside the profile's range, in time order. */
export const findProfileCrossings = (
  { body, site, range, samples }: AltitudeProfile,
  geometricAltitudeDeg: number,
): AltitudeCrossing[] => {
  const sinThreshold = Math.sin(toRadians(geometricAltitudeDeg));
  const computeExcess = (timeMs: number): number => computeSinAltitude(body, site, timeMs) - sinThreshold;
  const crossings: AltitudeCrossing[] = [];

  for (let index = 1; index < samples.length; index++) {
    const start = samples[index - 1]!;
    const end = samples[index]!;
    const startValue = start.sinAltitude - sinThreshold;
    const endValue = end.sinAltitude - sinThreshold;
    if (startValue < 0 === endValue < 0 || end.timeMs < range.startMs || start.timeMs > range.endMs) continue;

    const bracket = { start: start.timeMs, end: end.timeMs, startValue, endValue };
    const timeMs = findRoot(
      computeExcess,
      bracket,
      CROSSING_TOLERANCE_MS,
      estimateCrossingMs(start, end, sinThreshold),
    );
    if (timeMs >= range.startMs && timeMs < range.endMs) {
      crossings.push({ timeMs, direction: startValue < 0 ? 'ascending' : 'descending' });
    }
  }
  return crossings;
};

/** Returns the parts of the profile's range in which the body is on the given side of the altitude. */
export const findProfileRanges = (
  profile: AltitudeProfile,
  side: 'above' | 'below',
  geometricAltitudeDeg: number,
): TimeRange[] => {
  const { body, site, range } = profile;
  const crossings = findProfileCrossings(profile, geometricAltitudeDeg);
  const startsAbove = crossings[0]
    ? crossings[0].direction === 'descending'
    : computeSinAltitude(body, site, range.startMs) >= Math.sin(toRadians(geometricAltitudeDeg));

  const boundsMs = [range.startMs, ...crossings.map(({ timeMs }) => timeMs), range.endMs];
  const ranges: TimeRange[] = [];
  for (let index = startsAbove === (side === 'above') ? 1 : 2; index < boundsMs.length; index += 2) {
    ranges.push({ startMs: boundsMs[index - 1]!, endMs: boundsMs[index]! });
  }
  return ranges;
};

export const findAltitudeCrossings = (
  body: Body,
  observer: Coordinates,
  range: TimeRange,
  geometricAltitudeDeg: number,
): AltitudeCrossing[] =>
  findProfileCrossings(computeAltitudeProfile(body, observer, range), geometricAltitudeDeg);
