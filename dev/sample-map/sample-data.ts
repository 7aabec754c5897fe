import path from 'node:path';

import { fromMercator } from '@/domain/geodesy/web-mercator';
import type { TileAddress } from '@/domain/terrain/tiles';
import type { BoundingBox } from '@/domain/types';

/** A block of tiles, from its north-west tile. */
export interface TileBlock extends TileAddress {
  columnCount: number;
  rowCount: number;
}

export const LANGTANG_TILES: TileBlock = { z: 13, x: 6036, y: 3426, columnCount: 10, rowCount: 6 };
export const SAN_FRANCISCO_TILES: TileBlock = { z: 15, x: 5237, y: 12665, columnCount: 3, rowCount: 3 };

export const GRID_CELLS_PER_TILE = 256;
export const GRID_WIDTH = LANGTANG_TILES.columnCount * GRID_CELLS_PER_TILE;
export const GRID_HEIGHT = LANGTANG_TILES.rowCount * GRID_CELLS_PER_TILE;

export const WORLD_IMAGE_SIZE_PX = 4096;
export const GLYPH_RANGES = ['0-255', '256-511', '7680-7935', '8192-8447'];

export const getDataPath = (fileName: string): string => path.join(__dirname, 'data', fileName);

export const getBlockBounds = ({ z, x, y, columnCount, rowCount }: TileBlock): BoundingBox => {
  const northWest = fromMercator({ x: x / 2 ** z, y: y / 2 ** z });
  const southEast = fromMercator({ x: (x + columnCount) / 2 ** z, y: (y + rowCount) / 2 ** z });
  return [northWest.lon, southEast.lat, southEast.lon, northWest.lat];
};
