import { EARTH_CIRCUMFERENCE_M, MAX_MERCATOR_LATITUDE_DEG, toMercator } from '../geodesy/web-mercator';
import { toRadians } from '../math/angles';
import { clamp } from '../math/numbers';
import type { Coordinates } from '../types';

export interface TileAddress {
  z: number;
  x: number;
  y: number;
}

/** A position in the pixels of one zoom level. Pixel centers are at integers, and x may pass the antimeridian. */
export interface PixelPoint {
  x: number;
  y: number;
}

/** Elevations in meters, row by row from the north-west. */
export type ElevationTile = Float32Array;

export const TILE_SIZE_PX = 256;

const MAX_ZOOM = 14;
/** The best source data has about this resolution, so finer tiles cost more and add nothing. */
const FINEST_CELL_SIZE_M = 10;

export class TerrainCoverageError extends Error {
  constructor(lat: number) {
    super(`Latitude ${lat} is outside the terrain tiles, which end at ±${MAX_MERCATOR_LATITUDE_DEG}.`);
    this.name = 'TerrainCoverageError';
  }
}

export const getTileKey = ({ z, x, y }: TileAddress): string => `${z}/${x}/${y}`;

export const computeCellSizeM = (lat: number, zoom: number): number =>
  (EARTH_CIRCUMFERENCE_M * Math.cos(toRadians(lat))) / (TILE_SIZE_PX * 2 ** zoom);

/** Throws TerrainCoverageError near the poles. */
export const getFinestZoom = (lat: number): number => {
  if (Math.abs(lat) > MAX_MERCATOR_LATITUDE_DEG) throw new TerrainCoverageError(lat);
  return Math.min(MAX_ZOOM, Math.round(Math.log2(computeCellSizeM(lat, 0) / FINEST_CELL_SIZE_M)));
};

export const toPixelPoint = (coordinates: Coordinates, zoom: number): PixelPoint => {
  const { x, y } = toMercator(coordinates);
  const worldSizePx = TILE_SIZE_PX * 2 ** zoom;
  return { x: x * worldSizePx - 0.5, y: y * worldSizePx - 0.5 };
};

/** Wraps the column around the antimeridian, and limits the row to the map. */
export const normalizeTileAddress = (z: number, column: number, row: number): TileAddress => {
  const tileCount = 2 ** z;
  return { z, x: ((column % tileCount) + tileCount) % tileCount, y: clamp(row, 0, tileCount - 1) };
};

/** Lists the tiles needed to interpolate anywhere within `marginPx` of the bounding box of `points`. */
export const listCoveringTiles = (zoom: number, points: PixelPoint[], marginPx = 0): TileAddress[] => {
  const getTileSpan = (positions: number[]): [first: number, last: number] => [
    Math.floor((Math.min(...positions) - marginPx) / TILE_SIZE_PX),
    Math.floor((Math.max(...positions) + marginPx + 1) / TILE_SIZE_PX),
  ];
  const [firstColumn, lastColumn] = getTileSpan(points.map(({ x }) => x));
  const [firstRow, lastRow] = getTileSpan(points.map(({ y }) => y));
  const tiles: TileAddress[] = [];
  for (let row = firstRow; row <= lastRow; row++) {
    for (let column = firstColumn; column <= lastColumn; column++)
      tiles.push(normalizeTileAddress(zoom, column, row));
  }
  return tiles;
};

export const removeDuplicateTiles = (tiles: TileAddress[]): TileAddress[] => [
  ...new Map(tiles.map((tile) => [getTileKey(tile), tile])).values(),
];
