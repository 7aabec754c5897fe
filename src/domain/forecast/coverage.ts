import { decode } from '@mapbox/polyline';

import coverageJson from '../../../assets/data/forecast-coverage.json';
import { toRadians } from '../math/angles';
import { clamp } from '../math/numbers';
import { isPointInRings, type PlanarPoint } from '../math/polygon';
import type { BoundingBox, Coordinates } from '../types';
import { FORECAST_REGION_BOUNDS, FORECAST_REGION_IDS, type ForecastRegionId } from './regions';

export interface Outline {
  ring: PlanarPoint[];
  bounds: BoundingBox;
}

export type RegionLand = Record<'covered' | 'uncovered', Outline[]>;

/** About 22 km. The outlines are generalized, and photographers stand on beaches, piers and small islands. */
const COAST_MARGIN_DEG = 0.2;

const decodedLand: Partial<Record<ForecastRegionId, RegionLand>> = {};

const decodeOutline = (encodedRing: string): Outline => {
  const ring = decode(encodedRing, coverageJson.precision);
  const lons = ring.map(([lon]) => lon);
  const lats = ring.map(([, lat]) => lat);
  return { ring, bounds: [Math.min(...lons), Math.min(...lats), Math.max(...lons), Math.max(...lats)] };
};

export const getRegionLand = (regionId: ForecastRegionId): RegionLand =>
  (decodedLand[regionId] ??= {
    covered: coverageJson[regionId].covered.map(decodeOutline),
    uncovered: coverageJson[regionId].uncovered.map(decodeOutline),
  });

const isNearBounds = (
  [west, south, east, north]: BoundingBox,
  { lat, lon }: Coordinates,
  marginDeg: number,
): boolean =>
  lon >= west - marginDeg && lon <= east + marginDeg && lat >= south - marginDeg && lat <= north + marginDeg;

/** Returns the distance in degrees of latitude: 0 on the land, and Infinity when no outline is near. */
const computeLandDistanceDeg = (outlines: Outline[], point: Coordinates): number => {
  const lonScale = Math.cos(toRadians(point.lat));
  const rings = outlines
    .filter(({ bounds }) => isNearBounds(bounds, point, COAST_MARGIN_DEG / lonScale))
    .map(({ ring }) => ring);
  if (isPointInRings([point.lon, point.lat], rings)) return 0;

  let minSquaredDistance = Infinity;
  for (const ring of rings) {
    for (let index = 1; index < ring.length; index++) {
      const start = ring[index - 1]!;
      const end = ring[index]!;
      const x = (point.lon - start[0]) * lonScale;
      const y = point.lat - start[1];
      const edgeX = (end[0] - start[0]) * lonScale;
      const edgeY = end[1] - start[1];
      const fraction = clamp((x * edgeX + y * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1), 0, 1);
      minSquaredDistance = Math.min(
        minSquaredDistance,
        (x - fraction * edgeX) ** 2 + (y - fraction * edgeY) ** 2,
      );
    }
  }
  return Math.sqrt(minSquaredDistance);
};

/** Returns the region of a point on covered land, or off a coast whose nearest land is covered. Null otherwise. */
export const findForecastRegion = (point: Coordinates): ForecastRegionId | null => {
  const regionId = FORECAST_REGION_IDS.find((id) => isNearBounds(FORECAST_REGION_BOUNDS[id], point, 0));
  if (!regionId) return null;
  const { covered, uncovered } = getRegionLand(regionId);
  const distanceDeg = computeLandDistanceDeg(covered, point);
  if (distanceDeg === 0) return regionId;
  return distanceDeg <= COAST_MARGIN_DEG && distanceDeg < computeLandDistanceDeg(uncovered, point)
    ? regionId
    : null;
};
