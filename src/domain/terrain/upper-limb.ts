import { toApparentAltitudeDeg } from '../astronomy/refraction';
import { computeTopocentricVectorKm, createSite } from '../astronomy/site';
import { normalizeDeg, toDegrees } from '../math/angles';
import { computeLength } from '../math/vector';
import type { Coordinates, Observer, TimedPosition } from '../types';

export type DiscBody = 'sun' | 'moon';

const RADII_KM: Record<DiscBody, number> = { sun: 695_700, moon: 1737.4 };

/** Returns the angular radius of the disc as seen from `coordinates`. */
export const computeDiscRadiusDeg = (body: DiscBody, coordinates: Coordinates, timeMs: number): number =>
  toDegrees(
    RADII_KM[body] / computeLength(computeTopocentricVectorKm(body, createSite(coordinates), timeMs)),
  );

/** Returns a function of time that gives the top of the disc, refracted when the observer has refraction on. */
export const createUpperLimbTracker = (
  body: DiscBody,
  observer: Pick<Observer, 'lat' | 'lon' | 'refraction'>,
): ((timeMs: number) => TimedPosition) => {
  const site = createSite(observer);
  return (timeMs) => {
    const { x, y, z } = computeTopocentricVectorKm(body, site, timeMs);
    const distanceKm = Math.sqrt(x * x + y * y + z * z);
    const altitudeDeg = toDegrees(Math.asin(z / distanceKm) + RADII_KM[body] / distanceKm);
    return {
      timeMs,
      azimuthDeg: normalizeDeg(toDegrees(Math.atan2(x, y))),
      altitudeDeg: observer.refraction ? toApparentAltitudeDeg(altitudeDeg) : altitudeDeg,
    };
  };
};
