import { decode } from '@mapbox/polyline';

import coverageJson from '../../../assets/data/forecast-coverage.json';
import { containsCoordinates } from '../geodesy/bounding-box';
import { toRadians } from '../math/angles';
import { clamp } from '../math/numbers';
import { doesEdgeCrossRay, type PlanarPoint } from '../math/polygon';
import type { Coordinates } from '../types';
import { FORECAST_REGION_BOUNDS, FORECAST_REGION_IDS, type ForecastRegionId } from './regions';

type LandKind = 'covered' | 'uncovered';

/** For each whole degree of latitude, the edges that pass through it or within the coast margin of it. */
type EdgeIndex = Record<number, [start: PlanarPoint, end: PlanarPoint][]>;

/** About 22 km. The outlines are generalized, and photographers stand on beaches, piers and small islands. */
const COAST_MARGIN_DEG = 0.2;

const edgeIndexes: Record<string, EdgeIndex> = {};

/** Returns closed rings of longitude and latitude. */
export const getLandRings = (regionId: ForecastRegionId, kind: LandKind): PlanarPoint[][] =>
  coverageJson[regionId][kind].map((ring) => decode(ring, coverageJson.precision));

const indexEdges = (rings: PlanarPoint[][]): EdgeIndex => {
  const edgeIndex: EdgeIndex = {};
  for (const ring of rings) {
    ring.slice(1).forEach((end, index) => {
      const start = ring[index]!;
      const lastBand = Math.floor(Math.max(start[1], end[1]) + COAST_MARGIN_DEG);
      for (let band = Math.floor(Math.min(start[1], end[1]) - COAST_MARGIN_DEG); band <= lastBand; band++) {
        (edgeIndex[band] ??= []).push([start, end]);
      }
    });
  }
  return edgeIndex;
};

/** Returns 0 on the land, and otherwise the distance in degrees of latitude, which is exact up to the coast margin. */
const computeLandDistanceDeg = (
  regionId: ForecastRegionId,
  kind: LandKind,
  { lat, lon }: Coordinates,
): number => {
  const edgeIndex = (edgeIndexes[`${regionId} ${kind}`] ??= indexEdges(getLandRings(regionId, kind)));
  const point: PlanarPoint = [lon, lat];
  const lonScale = Math.cos(toRadians(lat));
  let isInside = false;
  let minSquaredDistance = Infinity;
  for (const edge of edgeIndex[Math.floor(lat)] ?? []) {
    const start = edge[0];
    const end = edge[1];
    if (doesEdgeCrossRay(start, end, point)) isInside = !isInside;
    const x = (lon - start[0]) * lonScale;
    const y = lat - start[1];
    const edgeX = (end[0] - start[0]) * lonScale;
    const edgeY = end[1] - start[1];
    const fraction = clamp((x * edgeX + y * edgeY) / (edgeX ** 2 + edgeY ** 2 || 1), 0, 1);
    minSquaredDistance = Math.min(
      minSquaredDistance,
      (x - fraction * edgeX) ** 2 + (y - fraction * edgeY) ** 2,
    );
  }
  return isInside ? 0 : Math.sqrt(minSquaredDistance);
};

/** Returns the region of a point on covered land, or off a coast whose nearest land is covered. Null otherwise. */
export const findForecastRegion = (point: Coordinates): ForecastRegionId | null => {
  const regionId = FORECAST_REGION_IDS.find((id) => containsCoordinates(FORECAST_REGION_BOUNDS[id], point));
  if (!regionId) return null;
  const distanceDeg = computeLandDistanceDeg(regionId, 'covered', point);
  if (distanceDeg === 0) return regionId;
  return distanceDeg <= COAST_MARGIN_DEG && distanceDeg < computeLandDistanceDeg(regionId, 'uncovered', point)
    ? regionId
    : null;
};
