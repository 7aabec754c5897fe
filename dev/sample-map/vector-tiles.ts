import { readFileSync } from 'node:fs';
import { gunzipSync } from 'node:zlib';

import towns from '@assets/data/towns.json';
import worldOutline from '@assets/data/world-outline.json';
import { decode } from '@mapbox/polyline';
import type { Feature } from 'geojson';
import createTileIndex from 'geojson-vt';
import { fromGeojsonVt } from 'vt-pbf';

import { toLonLat } from '@/domain/geodesy/coordinates';
import { fromMercator } from '@/domain/geodesy/web-mercator';
import { decodeTowns, getCellKey, type TownTable } from '@/domain/places/town-table';
import type { TileAddress } from '@/domain/terrain/tiles';
import { memoizeLast } from '@/helpers/memoize-last';

import { listEdgeFadeFeatures } from './edge-fade';
import { getDataPath } from './sample-data';

type TileIndex = ReturnType<typeof createTileIndex>;

export const MAX_VECTOR_ZOOM = 15;
/** From this zoom a tile is under 1° wide, so its corners touch every town cell that it overlaps. */
const MIN_TOWN_ZOOM = 9;

const indexFeatures = (features: Feature[]): TileIndex =>
  createTileIndex(
    { type: 'FeatureCollection', features },
    { maxZoom: MAX_VECTOR_ZOOM, indexMaxZoom: 0, tolerance: 2 },
  );

const getFeatureIndex = memoizeLast((): TileIndex => {
  const features = JSON.parse(
    gunzipSync(readFileSync(getDataPath('features.json.gz'))).toString(),
  ) as Feature[];
  const land = worldOutline.polygons.map((rings): Feature => ({
    type: 'Feature',
    properties: { layer: 'land' },
    geometry: { type: 'Polygon', coordinates: rings.map((ring) => decode(ring, worldOutline.precision)) },
  }));
  return indexFeatures([...land, ...features, ...listEdgeFadeFeatures()]);
});

const listTownFeatures = ({ z, x, y }: TileAddress): Feature[] => {
  if (z < MIN_TOWN_ZOOM) return [];
  const corners = [x, x + 1].flatMap((column) =>
    [y, y + 1].map((row) => fromMercator({ x: column / 2 ** z, y: row / 2 ** z })),
  );
  return [...new Set(corners.map(getCellKey))]
    .flatMap((cellKey) => decodeTowns((towns as TownTable).townsByCell[cellKey]))
    .map((town) => ({
      type: 'Feature',
      properties: { layer: 'town', name: town.name },
      geometry: { type: 'Point', coordinates: toLonLat(town) },
    }));
};

/** Encodes a vector tile with the source layers `features` and `towns`. */
export const createVectorTile = (address: TileAddress): Buffer => {
  const indexes = { features: getFeatureIndex(), towns: indexFeatures(listTownFeatures(address)) };
  const layers = Object.entries(indexes).flatMap(([name, index]) => {
    const tile = index.getTile(address.z, address.x, address.y);
    return tile ? [[name, tile] as const] : [];
  });
  return Buffer.from(fromGeojsonVt(Object.fromEntries(layers), { version: 2 }));
};
