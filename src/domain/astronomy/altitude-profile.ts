import { clamp } from '../math/numbers';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../time/durations';
import type { Body, Coordinates, TimeRange } from '../types';
import { computeGeocentricVectorKm } from './ephemeris';
import { computeSinAltitude, createSite, type Site } from './site';
import { computeEarthRotationRad } from './time-scales';

export interface AltitudeSample {
  timeMs: number;
  sinAltitude: number;
}

/** A body's motion over a range, cut so that the altitude is monotonic between consecutive samples. */
export interface AltitudeProfile {
  body: Body;
  site: Site;
  range: TimeRange;
  /** The first sample is at or before the start of the range, and the last is at or after its end. */
  samples: AltitudeSample[];
  /** Upper meridian passages inside the range. */
  transitTimesMs: number[];
}

/** Mean interval between a meridian passage and the opposite one. */
const HALF_PERIOD_MS: Record<Body, number> = {
  sun: DAY_MS / 2,
  moon: (1.03505 * DAY_MS) / 2,
  galacticCenter: (0.99727 * DAY_MS) / 2,
};

const PASSAGE_TOLERANCE_MS = 2000;
const SLOPE_STEP_MS = 5 * MINUTE_MS;

/** Above this latitude the moon's declination changes its altitude as fast as the Earth's rotation does. */
const POLAR_SIN_LATITUDE = Math.sin((87 * Math.PI) / 180);
const POLAR_STEP_MS = HOUR_MS / 6;

/** Returns the hour angle in half turns: even integers are upper passages, odd integers lower ones. */
const computeHalfTurns = (body: Body, site: Site, timeMs: number): number => {
  const { x, y } = computeGeocentricVectorKm(body, timeMs);
  return (computeEarthRotationRad(timeMs) + site.lonRad - Math.atan2(y, x)) / Math.PI;
};

/** Iterates to the nearest meridian passage. Each step divides the error by 100 or more. */
const refinePassageMs = (body: Body, site: Site, estimateMs: number): number => {
  let timeMs = estimateMs;
  let correctionMs: number;
  do {
    const halfTurns = computeHalfTurns(body, site, timeMs);
    correctionMs = (Math.round(halfTurns) - halfTurns) * HALF_PERIOD_MS[body];
    timeMs += correctionMs;
  } while (Math.abs(correctionMs) > PASSAGE_TOLERANCE_MS);
  return timeMs;
};

/**
 * A changing declination moves the highest and lowest altitude off the meridian. Near a passage the sine of
 * the altitude is a cosine of the hour angle plus a linear term, whose extremum has a closed form.
 */
const findCulmination = (body: Body, site: Site, passageMs: number): AltitudeSample => {
  const before = computeSinAltitude(body, site, passageMs - SLOPE_STEP_MS);
  const middle = computeSinAltitude(body, site, passageMs);
  const after = computeSinAltitude(body, site, passageMs + SLOPE_STEP_MS);
  const parabolaOffsetMs = (SLOPE_STEP_MS * (before - after)) / (2 * (before - 2 * middle + after));
  const msPerRad = HALF_PERIOD_MS[body] / Math.PI;
  const timeMs = passageMs + Math.asin(clamp(parabolaOffsetMs / msPerRad, -1, 1)) * msPerRad;
  return { timeMs, sinAltitude: computeSinAltitude(body, site, timeMs) };
};

const sampleEvenly = (body: Body, site: Site, { startMs, endMs }: TimeRange): AltitudeSample[] =>
  Array.from({ length: Math.ceil((endMs - startMs) / POLAR_STEP_MS) + 1 }, (_, index) => {
    const timeMs = startMs + index * POLAR_STEP_MS;
    return { timeMs, sinAltitude: computeSinAltitude(body, site, timeMs) };
  });

export const computeAltitudeProfile = (
  body: Body,
  coordinates: Coordinates,
  range: TimeRange,
): AltitudeProfile => {
  const site = createSite(coordinates);
  const isPolar = Math.abs(site.sinLat) > POLAR_SIN_LATITUDE;
  const samples = isPolar ? sampleEvenly(body, site, range) : [];
  const transitTimesMs: number[] = [];

  // The margin covers the largest offset of a culmination from its passage below the polar latitude.
  const marginMs = 2 * HOUR_MS;
  const startHalfTurns = computeHalfTurns(body, site, range.startMs - marginMs);
  let passageIndex = Math.floor(startHalfTurns);
  let estimateMs = range.startMs - marginMs - (startHalfTurns - passageIndex) * HALF_PERIOD_MS[body];
  let passageMs: number;
  do {
    passageMs = refinePassageMs(body, site, estimateMs);
    const isInRange = passageMs >= range.startMs && passageMs < range.endMs;
    if (isInRange && passageIndex % 2 === 0) transitTimesMs.push(passageMs);
    if (!isPolar) samples.push(findCulmination(body, site, passageMs));
    estimateMs = passageMs + HALF_PERIOD_MS[body];
    passageIndex++;
  } while (passageMs < range.endMs + marginMs);

  return { body, site, range, samples, transitTimesMs };
};
