import { type AstroTime, MakeTime, SetDeltaTFunction } from 'astronomy-engine';

import { clamp, interpolateLinear } from '../math/numbers';
import { DAY_MS } from '../time/durations';

const J2000_MS = Date.UTC(2000, 0, 1, 12);

/** Observed TT − UT1 in seconds (IERS), every five years from 1970 to 2025. The last value continues. */
const DELTA_T_SECONDS = [40.2, 45.5, 50.5, 54.3, 56.9, 60.8, 63.8, 64.7, 66.1, 67.6, 69.4, 69.1];

const getDeltaTSeconds = (daysSinceJ2000: number): number => {
  const position = clamp((daysSinceJ2000 / 365.25 + 30) / 5, 0, DELTA_T_SECONDS.length - 1);
  const index = Math.floor(position);
  return interpolateLinear(DELTA_T_SECONDS[index]!, DELTA_T_SECONDS[Math.ceil(position)]!, position - index);
};

// astronomy-engine's default extrapolation is about 6 s too high for 2027.
SetDeltaTFunction(getDeltaTSeconds);

/** Converts a Unix time for astronomy-engine, treating UTC as UT1. */
export const toAstroTime = (timeMs: number): AstroTime => MakeTime((timeMs - J2000_MS) / DAY_MS);

/** The Earth rotation angle is linear in UT1 (IERS Conventions 2010, equation 5.15). */
const EARTH_ROTATION_AT_J2000_RAD = 2 * Math.PI * 0.779057273264;
export const EARTH_ROTATION_RAD_PER_MS = (2 * Math.PI * 1.00273781191135448) / DAY_MS;

export const computeEarthRotationRad = (timeMs: number): number =>
  EARTH_ROTATION_AT_J2000_RAD + EARTH_ROTATION_RAD_PER_MS * (timeMs - J2000_MS);
