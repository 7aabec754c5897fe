import type { Job } from '../jobs/job';
import {
  type ElevationTile,
  getTileKey,
  normalizeTileAddress,
  TILE_SIZE_PX,
  type TileAddress,
} from './tiles';

/** Interpolates the elevation bilinearly at a PixelPoint. */
export type ElevationSampler = (x: number, y: number) => number;

/** The loaded tiles of one query. Reading outside them throws. */
export interface Terrain {
  getTile: (zoom: number, column: number, row: number) => ElevationTile;
  createSampler: (zoom: number) => ElevationSampler;
}

/** A computation over terrain, and the tiles that must be loaded first. ElevationService runs it. */
export interface TerrainQuery<Result> {
  tiles: TileAddress[];
  compute: (terrain: Terrain) => Job<Result, void>;
}

const TILE_SHIFT = Math.log2(TILE_SIZE_PX);
const LAST_PIXEL = TILE_SIZE_PX - 1;

export const createTerrain = (tilesByKey: Map<string, ElevationTile>): Terrain => {
  const getTile: Terrain['getTile'] = (zoom, column, row) => {
    const key = getTileKey(normalizeTileAddress(zoom, column, row));
    const tile = tilesByKey.get(key);
    if (!tile) throw new Error(`Tile ${key} is not in the query's tiles.`);
    return tile;
  };

  const createSampler = (zoom: number): ElevationSampler => {
    // Consecutive samples nearly always share a tile.
    let tile: ElevationTile;
    let tileColumn = NaN;
    let tileRow = NaN;

    const readPixel = (column: number, row: number): number => {
      if (column >> TILE_SHIFT !== tileColumn || row >> TILE_SHIFT !== tileRow) {
        tileColumn = column >> TILE_SHIFT;
        tileRow = row >> TILE_SHIFT;
        tile = getTile(zoom, tileColumn, tileRow);
      }
      return tile[((row & LAST_PIXEL) << TILE_SHIFT) | (column & LAST_PIXEL)]!;
    };

    return (x, y) => {
      const column = Math.floor(x);
      const row = Math.floor(y);
      const northWest = readPixel(column, row);
      const isInterior = (column & LAST_PIXEL) !== LAST_PIXEL && (row & LAST_PIXEL) !== LAST_PIXEL;
      const index = ((row & LAST_PIXEL) << TILE_SHIFT) | (column & LAST_PIXEL);
      const northEast = isInterior ? tile[index + 1]! : readPixel(column + 1, row);
      const southWest = isInterior ? tile[index + TILE_SIZE_PX]! : readPixel(column, row + 1);
      const southEast = isInterior ? tile[index + TILE_SIZE_PX + 1]! : readPixel(column + 1, row + 1);
      const north = northWest + (northEast - northWest) * (x - column);
      const south = southWest + (southEast - southWest) * (x - column);
      return north + (south - north) * (y - row);
    };
  };

  return { getTile, createSampler };
};
