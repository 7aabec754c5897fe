import { computeGeocentricVectorKm } from '../astronomy/ephemeris';
import { computeMoonPhase } from '../astronomy/moon-phase';
import type { Site } from '../astronomy/site';
import { computeEarthRotationRad } from '../astronomy/time-scales';
import { DEGREES_PER_RADIAN, normalizeDeg, toDegrees, toRadians } from '../math/angles';
import { toDirectionVector } from '../sky/camera-projection';
import type { DiscBody } from '../terrain/upper-limb';
import { DAY_MS } from '../time/durations';
import type { SkyRegion } from './matching-ranges';

// Upper bounds. A value that is too low would skip matches.
const MAX_DECLINATION_RATE_DEG_PER_MS: Record<DiscBody, number> = { sun: 0.42 / DAY_MS, moon: 8 / DAY_MS };
const MAX_PARALLAX_DEG: Record<DiscBody, number> = { sun: 0.01, moon: 1.05 };
const MAX_HOUR_ANGLE_RATE_DEG_PER_MS = 361 / DAY_MS;
const MAX_PHASE_ANGLE_RATE_DEG_PER_MS = 15 / DAY_MS;

/**
 * Returns a function that gives a lower bound of the time until `body` is inside `region`.
 * The region is enclosed in a circle, which is fixed in declination and hour angle.
 */
export const createRegionDelayBound = (
  body: DiscBody,
  site: Site,
  { minAltitudeDeg, maxAltitudeDeg, azimuthDeg, azimuthToleranceDeg }: SkyRegion,
): ((timeMs: number) => number) => {
  const center = toDirectionVector({ azimuthDeg, altitudeDeg: (minAltitudeDeg + maxAltitudeDeg) / 2 });
  const radiusDeg = (maxAltitudeDeg - minAltitudeDeg) / 2 + azimuthToleranceDeg + MAX_PARALLAX_DEG[body];
  const meridianComponent = center.z * site.cosLat - center.y * site.sinLat;
  const axialComponent = center.y * site.cosLat + center.z * site.sinLat;
  const declinationDeg = toDegrees(Math.atan2(axialComponent, Math.hypot(center.x, meridianComponent)));
  const containsPole = Math.abs(declinationDeg) + radiusDeg >= 90;
  const halfWidthDeg = containsPole
    ? 180
    : toDegrees(Math.asin(Math.sin(toRadians(radiusDeg)) / Math.cos(toRadians(declinationDeg))));
  const entryHourAngleDeg = toDegrees(Math.atan2(-center.x, meridianComponent)) - halfWidthDeg;

  return (timeMs) => {
    const { x, y, z } = computeGeocentricVectorKm(body, timeMs);
    const declinationGapDeg =
      Math.abs(Math.atan2(z, Math.sqrt(x * x + y * y)) * DEGREES_PER_RADIAN - declinationDeg) - radiusDeg;
    const hourAngleRad = computeEarthRotationRad(timeMs) + site.lonRad - Math.atan2(y, x);
    const pastEntryDeg = normalizeDeg(hourAngleRad * DEGREES_PER_RADIAN - entryHourAngleDeg);
    return Math.max(
      declinationGapDeg / MAX_DECLINATION_RATE_DEG_PER_MS[body],
      pastEntryDeg <= 2 * halfWidthDeg ? 0 : (360 - pastEntryDeg) / MAX_HOUR_ANGLE_RATE_DEG_PER_MS,
    );
  };
};

const toPhaseAngleDeg = (illuminationFraction: number): number =>
  toDegrees(Math.acos(2 * illuminationFraction - 1));

/** Returns a lower bound of the time until the moon's lit fraction is within the limits. */
export const computePhaseDelayBoundMs = (
  timeMs: number,
  minFraction: number,
  maxFraction: number,
): number => {
  const angleDeg = toPhaseAngleDeg(computeMoonPhase(timeMs).illuminationFraction);
  const gapDeg = Math.max(
    0,
    angleDeg - toPhaseAngleDeg(minFraction),
    toPhaseAngleDeg(maxFraction) - angleDeg,
  );
  return gapDeg / MAX_PHASE_ANGLE_RATE_DEG_PER_MS;
};
