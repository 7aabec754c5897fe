import { normalizeDeg, toDegrees, toRadians } from '../math/angles';
import { computeAngleBetweenRad, computeLength, subtractVectors } from '../math/vector';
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
const OBLIQUITY_RAD = toRadians(23.436);

const computeEclipticLongitudeDeg = ({ x, y, z }: Vector3): number =>
  toDegrees(Math.atan2(y * Math.cos(OBLIQUITY_RAD) + z * Math.sin(OBLIQUITY_RAD), x));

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
  const elongationDeg = normalizeDeg(computeEclipticLongitudeDeg(moon) - computeEclipticLongitudeDeg(sun));
  return {
    name: getPhaseName(elongationDeg),
    illuminationFraction: (1 + Math.cos(phaseAngleRad)) / 2,
    isWaxing: elongationDeg < 180,
    distanceKm: computeLength(moon),
  };
};
