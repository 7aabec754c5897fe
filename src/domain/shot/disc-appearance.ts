import { computeMoonPhase } from '../astronomy/moon-phase';
import { computePosition } from '../astronomy/position';
import { toApparentAltitudeDeg } from '../astronomy/refraction';
import { toDegrees } from '../math/angles';
import { computeDotProduct } from '../math/vector';
import { createLevelBasis, toDirectionVector } from '../sky/camera-projection';
import { computeDiscRadiusDeg, type DiscBody } from '../terrain/upper-limb';
import type { HorizontalPosition, Observer } from '../types';

/** Above this the terminator is too thin to see, and the direction of the sun swings around the disc. */
const FULL_ILLUMINATION_FRACTION = 0.99;

/** Returns the direction from `origin` to `target` on the sky, clockwise from the zenith. */
const computePositionAngleDeg = (origin: HorizontalPosition, target: HorizontalPosition): number => {
  const { right, up } = createLevelBasis(origin);
  const direction = toDirectionVector(target);
  return toDegrees(Math.atan2(computeDotProduct(direction, right), computeDotProduct(direction, up)));
};

/**
 * Returns the clockwise rotation of a north-up picture of the moon that turns its lit side to the sun.
 * A full moon's north is turned to the celestial pole instead.
 */
export const computeMoonTiltDeg = (observer: Observer, timeMs: number): number => {
  const airlessObserver = { ...observer, refraction: false };
  const moon = computePosition('moon', airlessObserver, timeMs);
  const { illuminationFraction, isWaxing } = computeMoonPhase(timeMs);
  if (illuminationFraction > FULL_ILLUMINATION_FRACTION)
    return computePositionAngleDeg(moon, { azimuthDeg: 0, altitudeDeg: observer.lat });
  return (
    computePositionAngleDeg(moon, computePosition('sun', airlessObserver, timeMs)) + (isWaxing ? -90 : 90)
  );
};

/** Returns the disc's height divided by its width. Refraction lifts the lower limb more than the upper one. */
export const computeDiscAspectRatio = (body: DiscBody, observer: Observer, timeMs: number): number => {
  if (!observer.refraction) return 1;
  const { altitudeDeg } = computePosition(body, { ...observer, refraction: false }, timeMs);
  const radiusDeg = computeDiscRadiusDeg(body, observer, timeMs);
  return (
    (toApparentAltitudeDeg(altitudeDeg + radiusDeg) - toApparentAltitudeDeg(altitudeDeg - radiusDeg)) /
    (2 * radiusDeg)
  );
};
