import { Geodesic } from 'geographiclib-geodesic';

import { toDegrees, toRadians } from '../math/angles';
import type { Observer } from '../types';

/** The Earth's shape along one vertical plane, and the bending of light in it. */
export interface Curvature {
  earthRadiusM: number;
  /** The curvature of a light ray as a fraction of the Earth's. */
  refractionCoefficient: number;
}

/** Gauss's value for a standard daytime atmosphere. */
const TERRESTRIAL_REFRACTION_COEFFICIENT = 0.13;

/** Uses Euler's formula for the radius of the WGS84 ellipsoid's normal section at `azimuthDeg`. */
export const computeCurvature = (
  { lat, refraction }: Pick<Observer, 'lat' | 'refraction'>,
  azimuthDeg: number,
): Curvature => {
  const { a: equatorialRadiusM, f: flattening } = Geodesic.WGS84;
  const eccentricitySquared = flattening * (2 - flattening);
  const latitudeFactor = 1 - eccentricitySquared * Math.sin(toRadians(lat)) ** 2;
  const normalRadiusM = equatorialRadiusM / Math.sqrt(latitudeFactor);
  const meridianRadiusM = (normalRadiusM * (1 - eccentricitySquared)) / latitudeFactor;
  const cosSquared = Math.cos(toRadians(azimuthDeg)) ** 2;
  return {
    earthRadiusM: 1 / (cosSquared / meridianRadiusM + (1 - cosSquared) / normalRadiusM),
    refractionCoefficient: refraction ? TERRESTRIAL_REFRACTION_COEFFICIENT : 0,
  };
};

/** Returns the radius of the sphere over which refracted rays are straight. */
export const getEffectiveRadiusM = ({ earthRadiusM, refractionCoefficient }: Curvature): number =>
  earthRadiusM / (1 - refractionCoefficient);

/** Returns the apparent angle above the horizontal of a target. Both elevations are above sea level. */
export const computeElevationAngleDeg = (
  { earthRadiusM, refractionCoefficient }: Curvature,
  eyeElevationM: number,
  targetElevationM: number,
  distanceM: number,
): number => {
  const centralAngleRad = distanceM / earthRadiusM;
  const targetRadiusM = earthRadiusM + targetElevationM;
  const geometricAngleRad = Math.atan2(
    targetRadiusM * Math.cos(centralAngleRad) - earthRadiusM - eyeElevationM,
    targetRadiusM * Math.sin(centralAngleRad),
  );
  return toDegrees(geometricAngleRad + (refractionCoefficient * centralAngleRad) / 2);
};
