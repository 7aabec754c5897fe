import sharp from 'sharp';

import { decodeTerrainRgb } from '@/domain/terrain/terrain-rgb';
import type { TileAddress } from '@/domain/terrain/tiles';

import { getDataPath, GRID_CELLS_PER_TILE, GRID_HEIGHT, GRID_WIDTH, LANGTANG_TILES } from './sample-data';

/** The grid position of a tile's first pixel centre, where cell centres are at integers. */
export interface GridWindow {
  firstColumn: number;
  firstRow: number;
  cellsPerPixel: number;
}

// tsx reads imports, and Jest reads globals, through getters that are several times slower in a per-pixel loop.
const { floor, max, min } = Math;
const COLUMN_COUNT = GRID_WIDTH;
const ROW_COUNT = GRID_HEIGHT;

const FLAT_GROUND_ELEVATION_M = 0;

export const readLangtangGrid = async (): Promise<Float32Array> =>
  decodeTerrainRgb(await sharp(getDataPath('langtang.webp')).ensureAlpha().raw().toBuffer());

export const getGridWindow = ({ z, x, y }: TileAddress, sizePx: number): GridWindow => {
  const scale = 2 ** (LANGTANG_TILES.z - z);
  const cellsPerPixel = (scale * GRID_CELLS_PER_TILE) / sizePx;
  return {
    firstColumn: (x * scale - LANGTANG_TILES.x) * GRID_CELLS_PER_TILE + (cellsPerPixel - 1) / 2,
    firstRow: (y * scale - LANGTANG_TILES.y) * GRID_CELLS_PER_TILE + (cellsPerPixel - 1) / 2,
    cellsPerPixel,
  };
};

/** Interpolates bilinearly. A position outside the grid takes the value of the nearest edge. */
export const sampleGrid = (grid: Float32Array, column: number, row: number): number => {
  const x = min(max(column, 0), COLUMN_COUNT - 1.001);
  const y = min(max(row, 0), ROW_COUNT - 1.001);
  const index = floor(y) * COLUMN_COUNT + floor(x);
  const fractionX = x - floor(x);
  const north = grid[index]! + (grid[index + 1]! - grid[index]!) * fractionX;
  const south =
    grid[index + COLUMN_COUNT]! + (grid[index + COLUMN_COUNT + 1]! - grid[index + COLUMN_COUNT]!) * fractionX;
  return north + (south - north) * (y - floor(y));
};

/** Returns a tile's elevations: the Langtang grid where it has data, and flat ground elsewhere. */
export const sampleElevationTile = (
  grid: Float32Array,
  address: TileAddress,
  sizePx: number,
): Float32Array => {
  const { firstColumn, firstRow, cellsPerPixel } = getGridWindow(address, sizePx);
  return new Float32Array(sizePx * sizePx).map((_, index) => {
    const column = firstColumn + (index % sizePx) * cellsPerPixel;
    const row = firstRow + floor(index / sizePx) * cellsPerPixel;
    const isInside = column >= -0.5 && column < COLUMN_COUNT && row >= -0.5 && row < ROW_COUNT;
    return isInside ? sampleGrid(grid, column, row) : FLAT_GROUND_ELEVATION_M;
  });
};
