import { toRadians } from '../math/angles';
import type { Coordinates } from '../types';

const MEAN_EARTH_RADIUS_M = 6_371_008.8;

/** The haversine distance. It is within 0.6% of measureGeodesic, and cheap enough for long lists. */
export const computeSphericalDistanceM = (start: Coordinates, end: Coordinates): number => {
  const sinLat = Math.sin(toRadians(end.lat - start.lat) / 2);
  const sinLon = Math.sin(toRadians(end.lon - start.lon) / 2);
  const cosProduct = Math.cos(toRadians(start.lat)) * Math.cos(toRadians(end.lat));
  const haversine = sinLat * sinLat + cosProduct * sinLon * sinLon;
  return 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
};
