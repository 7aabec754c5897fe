import { normalizeDeg, toDegrees } from '../math/angles';
import { computeAngleBetweenRad, computeDotProduct, computeLength, subtractVectors } from '../math/vector';
import { DAY_MS } from '../time/durations';
import type { Vector3 } from '../types';
import { computeGeocentricVectorKm } from './ephemeris';

export type MoonPhaseName =
  | 'newMoon'
  | 'waxingCrescent'
  | 'firstQuarter'
  | 'waxingGibbous'
  | 'fullMoon'
  | 'waningGibbous'
  | 'lastQuarter'
  | 'waningCrescent';

export interface MoonPhase {
  name: MoonPhaseName;
  /** Geocentric lit fraction of the disc, 0 to 1. */
  illuminationFraction: number;
  isWaxing: boolean;
  /** Distance between the centers of the Earth and the moon. */
  distanceKm: number;
}

const PRINCIPAL_PHASES: MoonPhaseName[] = ['newMoon', 'firstQuarter', 'fullMoon', 'lastQuarter'];
const INTERMEDIATE_PHASES: MoonPhaseName[] = [
  'waxingCrescent',
  'waxingGibbous',
  'waningGibbous',
  'waningCrescent',
];

/** The moon gains about 6.1° on the sun in 12 hours, so a principal phase lasts one day. */
const PRINCIPAL_PHASE_HALF_WIDTH_DEG = 6.1;

/** Returns the moon's ecliptic longitude minus the sun's, in [0, 360). The sun's daily motion spans the ecliptic. */
export const computeElongationDeg = (timeMs: number): number => {
  const moon = computeGeocentricVectorKm('moon', timeMs);
  const sun = computeGeocentricVectorKm('sun', timeMs);
  const nextSun = computeGeocentricVectorKm('sun', timeMs + DAY_MS);
  const ratio = computeDotProduct(nextSun, sun) / computeDotProduct(sun, sun);
  const tangent = subtractVectors(nextSun, { x: sun.x * ratio, y: sun.y * ratio, z: sun.z * ratio });
  const computeComponent = (axis: Vector3): number => computeDotProduct(moon, axis) / computeLength(axis);
  return normalizeDeg(toDegrees(Math.atan2(computeComponent(tangent), computeComponent(sun))));
};

const getPhaseName = (elongationDeg: number): MoonPhaseName => {
  const nearestQuarter = Math.round(elongationDeg / 90);
  if (Math.abs(elongationDeg - nearestQuarter * 90) <= PRINCIPAL_PHASE_HALF_WIDTH_DEG) {
    return PRINCIPAL_PHASES[nearestQuarter % 4]!;
  }
  return INTERMEDIATE_PHASES[Math.floor(elongationDeg / 90)]!;
};

/** Computes the lit fraction as (1 + cos i) / 2 for phase angle i (Meeus, chapter 48). */
export const computeMoonPhase = (timeMs: number): MoonPhase => {
  const moon = computeGeocentricVectorKm('moon', timeMs);
  const sun = computeGeocentricVectorKm('sun', timeMs);
  const phaseAngleRad = computeAngleBetweenRad(moon, subtractVectors(moon, sun));
  const elongationDeg = computeElongationDeg(timeMs);
  return {
    name: getPhaseName(elongationDeg),
    illuminationFraction: (1 + Math.cos(phaseAngleRad)) / 2,
    isWaxing: elongationDeg < 180,
    distanceKm: computeLength(moon),
  };
};
