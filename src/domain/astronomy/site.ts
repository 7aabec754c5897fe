import { toRadians } from '../math/angles';
import type { Body, Coordinates, Vector3 } from '../types';
import { computeGeocentricVectorKm } from './ephemeris';
import { computeEarthRotationRad } from './time-scales';

export const EARTH_EQUATORIAL_RADIUS_KM = 6378.137;
export const WGS84_ECCENTRICITY_SQUARED = 0.00669437999014;

/** The terms of a position on the ellipsoid that do not change with time. */
export interface Site {
  sinLat: number;
  cosLat: number;
  lonRad: number;
  axisDistanceKm: number;
  equatorDistanceKm: number;
}

export const createSite = ({ lat, lon }: Coordinates): Site => {
  const sinLat = Math.sin(toRadians(lat));
  const cosLat = Math.cos(toRadians(lat));
  const normalRadiusKm = EARTH_EQUATORIAL_RADIUS_KM / Math.sqrt(1 - WGS84_ECCENTRICITY_SQUARED * sinLat ** 2);
  return {
    sinLat,
    cosLat,
    lonRad: toRadians(lon),
    axisDistanceKm: normalRadiusKm * cosLat,
    equatorDistanceKm: normalRadiusKm * (1 - WGS84_ECCENTRICITY_SQUARED) * sinLat,
  };
};

/** Returns the airless vector from the site to the body, with parallax: x east, y north, z up. */
export const computeTopocentricVectorKm = (body: Body, site: Site, timeMs: number): Vector3 => {
  const { x, y, z } = computeGeocentricVectorKm(body, timeMs);
  const meridianRad = computeEarthRotationRad(timeMs) + site.lonRad;
  const cos = Math.cos(meridianRad);
  const sin = Math.sin(meridianRad);
  const radialKm = x * cos + y * sin - site.axisDistanceKm;
  const axialKm = z - site.equatorDistanceKm;
  return {
    x: y * cos - x * sin,
    y: axialKm * site.cosLat - radialKm * site.sinLat,
    z: radialKm * site.cosLat + axialKm * site.sinLat,
  };
};

export const computeSinAltitude = (body: Body, site: Site, timeMs: number): number => {
  const { x, y, z } = computeTopocentricVectorKm(body, site, timeMs);
  return z / Math.sqrt(x * x + y * y + z * z);
};
