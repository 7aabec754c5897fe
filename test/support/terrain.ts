import { measureGeodesic } from '@/domain/geodesy/geodesic';
import { fromMercator } from '@/domain/geodesy/web-mercator';
import { runToCompletion } from '@/domain/jobs/job';
import { createTerrain } from '@/domain/terrain/terrain';
import { getTileKey, TILE_SIZE_PX } from '@/domain/terrain/tiles';

/** Builds a tile from a function of latitude and longitude. */
export const createTile = (getElevationM, { z, x, y }) => {
  const offsets = Array.from({ length: TILE_SIZE_PX }, (_, index) => (index + 0.5) / TILE_SIZE_PX);
  const axes = offsets.map((offset) => fromMercator({ x: (x + offset) / 2 ** z, y: (y + offset) / 2 ** z }));
  const tile = new Float32Array(TILE_SIZE_PX ** 2);
  let index = 0;
  for (const { lat } of axes) for (const { lon } of axes) tile[index++] = getElevationM(lat, lon);
  return tile;
};

/** Runs a query synchronously on exactly the tiles that it lists. */
export const runQueryOnTiles = (query, getTile) =>
  runToCompletion(
    query.compute(
      createTerrain(new Map(query.tiles.map((address) => [getTileKey(address), getTile(address)]))),
    ),
  );

export const runQueryOnSurface = (query, getElevationM) =>
  runQueryOnTiles(query, (address) => createTile(getElevationM, address));

/** A surface given in meters east and north of `origin`. It is accurate to 0.1% within a few kilometers. */
export const createLocalSurface = (origin, getElevationM) => {
  const eastScale = measureGeodesic(origin, { ...origin, lon: origin.lon + 0.01 }).distanceM * 100;
  const northScale = measureGeodesic(origin, { ...origin, lat: origin.lat + 0.01 }).distanceM * 100;
  return (lat, lon) => getElevationM((lon - origin.lon) * eastScale, (lat - origin.lat) * northScale);
};
