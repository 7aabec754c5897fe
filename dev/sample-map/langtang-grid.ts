import sharp from 'sharp';

import { clamp } from '@/domain/math/numbers';
import { decodeTerrainRgb } from '@/domain/terrain/terrain-rgb';

import {
  getDataPath,
  GRID_CELLS_PER_TILE,
  GRID_HEIGHT,
  GRID_WIDTH,
  LANGTANG_TILES,
  type TileAddress,
} from './sample-data';

/** The grid position of a tile's first pixel centre, where cell centres are at integers. */
export interface GridWindow {
  firstColumn: number;
  firstRow: number;
  cellsPerPixel: number;
}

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
  const x = clamp(column, 0, GRID_WIDTH - 1.001);
  const y = clamp(row, 0, GRID_HEIGHT - 1.001);
  const index = Math.floor(y) * GRID_WIDTH + Math.floor(x);
  const fractionX = x - Math.floor(x);
  const north = grid[index]! + (grid[index + 1]! - grid[index]!) * fractionX;
  const south =
    grid[index + GRID_WIDTH]! + (grid[index + GRID_WIDTH + 1]! - grid[index + GRID_WIDTH]!) * fractionX;
  return north + (south - north) * (y - Math.floor(y));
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
    const row = firstRow + Math.floor(index / sizePx) * cellsPerPixel;
    const isInside = column >= -0.5 && column < GRID_WIDTH && row >= -0.5 && row < GRID_HEIGHT;
    return isInside ? sampleGrid(grid, column, row) : FLAT_GROUND_ELEVATION_M;
  });
};
