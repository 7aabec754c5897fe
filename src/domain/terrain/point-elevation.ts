import type { Coordinates } from '../types';
import type { Terrain, TerrainQuery } from './terrain';
import { getFinestZoom, listCoveringTiles, type TileAddress, toPixelPoint } from './tiles';

export const listPointTiles = (point: Coordinates): TileAddress[] => {
  const zoom = getFinestZoom(point.lat);
  return listCoveringTiles(zoom, [toPixelPoint(point, zoom)]);
};

/** `terrain` must hold the tiles of listPointTiles. */
export const samplePointElevationM = (terrain: Terrain, point: Coordinates): number => {
  const zoom = getFinestZoom(point.lat);
  const { x, y } = toPixelPoint(point, zoom);
  return terrain.createSampler(zoom)(x, y);
};

/** The ground's elevation above sea level, in meters. */
export const createElevationQuery = (point: Coordinates): TerrainQuery<number> => ({
  tiles: listPointTiles(point),
  *compute(terrain) {
    return samplePointElevationM(terrain, point);
  },
});
