import { toDegrees, toRadians } from '../math/angles';
import { clamp } from '../math/numbers';
import type { Coordinates } from '../types';

export const MAX_MERCATOR_LATITUDE_DEG = 85.051129;
export const EARTH_CIRCUMFERENCE_M = 40_075_016.686;

/** A position in the unit square: x grows east from 180°W, and y grows south from the northern limit. */
export interface MercatorPoint {
  x: number;
  y: number;
}

export const toMercator = ({ lat, lon }: Coordinates): MercatorPoint => {
  const latRad = toRadians(clamp(lat, -MAX_MERCATOR_LATITUDE_DEG, MAX_MERCATOR_LATITUDE_DEG));
  return { x: (lon + 180) / 360, y: 0.5 - Math.asinh(Math.tan(latRad)) / (2 * Math.PI) };
};

export const fromMercator = ({ x, y }: MercatorPoint): Coordinates => ({
  lat: toDegrees(Math.atan(Math.sinh(2 * Math.PI * (0.5 - y)))),
  lon: x * 360 - 180,
});
