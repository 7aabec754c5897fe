import type { Observer } from '../types';

const SEMIDIAMETER_DEG = 0.267;
const SEMIDIAMETER_AND_REFRACTION_DEG = 0.833;

/** Dip of the sea horizon: 1.76·√h arcminutes. */
export const computeHorizonDipDeg = (heightM: number): number => (1.76 * Math.sqrt(heightM)) / 60;

/** Distance to the sea horizon: 3.57·√h km. */
export const computeHorizonDistanceKm = (heightM: number): number => 3.57 * Math.sqrt(heightM);

/** Returns the geometric altitude of a body's center at its rise and set. */
export const computeRiseAltitudeDeg = ({ refraction, heightAboveGroundM }: Observer): number =>
  -(refraction ? SEMIDIAMETER_AND_REFRACTION_DEG : SEMIDIAMETER_DEG) -
  computeHorizonDipDeg(heightAboveGroundM);
