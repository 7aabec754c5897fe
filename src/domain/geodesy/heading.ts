import { normalizeDeg, normalizeSignedDeg } from '../math/angles';

/** Moves `fraction` of the way from the smoothed heading to a new reading, by the shorter arc. */
export const smoothHeadingDeg = (smoothedDeg: number, readingDeg: number, fraction: number): number =>
  normalizeDeg(smoothedDeg + normalizeSignedDeg(readingDeg - smoothedDeg) * fraction);
