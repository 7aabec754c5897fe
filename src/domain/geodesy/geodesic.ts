import { Geodesic } from 'geographiclib-geodesic';

import { normalizeDeg } from '../math/angles';
import type { Coordinates } from '../types';

export interface GeodesicMeasurement {
  distanceM: number;
  /** Initial bearing, clockwise from true north. */
  bearingDeg: number;
}

/** Solves the inverse problem on the WGS84 ellipsoid (Karney, 2013). */
export const measureGeodesic = (start: Coordinates, end: Coordinates): GeodesicMeasurement => {
  const { s12, azi1 } = Geodesic.WGS84.Inverse(start.lat, start.lon, end.lat, end.lon);
  return { distanceM: s12!, bearingDeg: normalizeDeg(azi1!) };
};

/** Solves the direct problem. The longitude is in [-180, 180]. */
export const computeDestination = (
  start: Coordinates,
  bearingDeg: number,
  distanceM: number,
): Coordinates => {
  const { lat2, lon2 } = Geodesic.WGS84.Direct(start.lat, start.lon, bearingDeg, distanceM);
  return { lat: lat2!, lon: lon2! };
};

/** Returns a point at each distance. Longitudes continue past ±180°, so a drawn line never wraps around. */
export const sampleGeodesic = (
  start: Coordinates,
  bearingDeg: number,
  distancesM: number[],
): Coordinates[] => {
  const outputMask = Geodesic.LATITUDE | Geodesic.LONGITUDE | Geodesic.LONG_UNROLL;
  const line = Geodesic.WGS84.DirectLine(
    start.lat,
    start.lon,
    bearingDeg,
    0,
    outputMask | Geodesic.DISTANCE_IN,
  );
  return distancesM.map((distanceM) => {
    const { lat2, lon2 } = line.Position(distanceM, outputMask);
    return { lat: lat2!, lon: lon2! };
  });
};
