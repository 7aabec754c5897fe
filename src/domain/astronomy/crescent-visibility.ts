import { toDegrees } from '../math/angles';
import { computeAngleBetweenRad, computeLength } from '../math/vector';
import { HOUR_MS } from '../time/durations';
import type { Coordinates, Observer, TimeRange } from '../types';
import { computeBodyEvents, findNextHorizonEvent, isBodyUp } from './body-events';
import { computeGeocentricVectorKm } from './ephemeris';
import { computeMoonPhase } from './moon-phase';
import { computeSinAltitude, createSite, EARTH_EQUATORIAL_RADIUS_KM } from './site';

export type YallopCode = 'A' | 'B' | 'C' | 'D' | 'E' | 'F';

export type CrescentVisibility =
  | { status: 'rated'; code: YallopCode; q: number; bestTimeMs: number }
  | { status: 'moonSetsFirst' | 'notNewCrescent' | 'noSetting' };

/** Yallop, NAO Technical Note 69: the code is the first whose threshold q exceeds, and F otherwise. */
const CODE_THRESHOLDS: [YallopCode, number][] = [
  ['A', 0.216],
  ['B', -0.014],
  ['C', -0.16],
  ['D', -0.232],
  ['E', -0.293],
];

/** The test covers about the first three evenings. A wider crescent is outside Yallop's data. */
const MAX_ILLUMINATION_FRACTION = 0.12;
const MAX_LAG_MS = 12 * HOUR_MS;

/** Yallop's q from geocentric, airless altitudes and the topocentric crescent width. */
const computeQ = (coordinates: Coordinates, timeMs: number): number => {
  const geocenter = { ...createSite(coordinates), axisDistanceKm: 0, equatorDistanceKm: 0 };
  const sinMoonAltitude = computeSinAltitude('moon', geocenter, timeMs);
  const arcOfVisionDeg = toDegrees(
    Math.asin(sinMoonAltitude) - Math.asin(computeSinAltitude('sun', geocenter, timeMs)),
  );

  const moon = computeGeocentricVectorKm('moon', timeMs);
  const arcOfLightRad = computeAngleBetweenRad(moon, computeGeocentricVectorKm('sun', timeMs));
  const sinParallax = EARTH_EQUATORIAL_RADIUS_KM / computeLength(moon);
  const semidiameterArcmin =
    0.27245 * toDegrees(Math.asin(sinParallax)) * 60 * (1 + sinMoonAltitude * sinParallax);
  const widthArcmin = semidiameterArcmin * (1 - Math.cos(arcOfLightRad));

  const limitDeg = 11.8371 - 6.3226 * widthArcmin + 0.7319 * widthArcmin ** 2 - 0.1018 * widthArcmin ** 3;
  return (arcOfVisionDeg - limitDeg) / 10;
};

/** Rates the new crescent after the day's last sunset. The criterion fixes its own horizon conventions. */
export const computeCrescentVisibility = (
  { lat, lon }: Coordinates,
  dayRange: TimeRange,
): CrescentVisibility => {
  const observer: Observer = { lat, lon, heightAboveGroundM: 0, refraction: true };
  const sunsetMs = computeBodyEvents('sun', observer, dayRange).sets.at(-1)?.timeMs;
  const { isWaxing, illuminationFraction } = computeMoonPhase(sunsetMs ?? dayRange.endMs);
  if (!isWaxing || illuminationFraction > MAX_ILLUMINATION_FRACTION) return { status: 'notNewCrescent' };
  if (sunsetMs === undefined) return { status: 'noSetting' };
  if (!isBodyUp('moon', observer, sunsetMs)) return { status: 'moonSetsFirst' };

  const moonsetMs = findNextHorizonEvent('moon', observer, sunsetMs, 'set')?.timeMs ?? Infinity;
  if (moonsetMs - sunsetMs > MAX_LAG_MS) return { status: 'noSetting' };

  const bestTimeMs = sunsetMs + (4 / 9) * (moonsetMs - sunsetMs);
  const q = computeQ(observer, bestTimeMs);
  const code = CODE_THRESHOLDS.find(([, threshold]) => q > threshold)?.[0] ?? 'F';
  return { status: 'rated', code, q, bestTimeMs };
};
