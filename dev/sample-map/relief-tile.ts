import { clamp, interpolateLinear } from '@/domain/math/numbers';
import type { TileAddress } from '@/domain/terrain/tiles';

import { getGridWindow } from './langtang-grid';
import { GRID_HEIGHT, GRID_WIDTH } from './sample-data';
import type { SampleTheme } from './themes';

export const RELIEF_TILE_SIZE_PX = 512;

const CELL_SIZE_M = 16.9;
const MAX_ELEVATION_M = 7000;
const TINT_STEP_M = 10;
const LEVEL_GROUND_BRIGHTNESS = 0.92;
const FADE_WIDTH_CELLS = 220;
/** A unit vector to a light in the north-west, 45° high. */
const LIGHT = { east: -0.5, north: 0.5, up: Math.SQRT1_2 };

/** Returns each cell's Lambertian illumination, where level ground is 1. */
export const computeHillshade = (grid: Float32Array): Float32Array => {
  const rowStride = GRID_WIDTH;
  const hillshade = new Float32Array(grid.length);
  for (let index = rowStride; index < grid.length - rowStride; index++) {
    const slopeEast = (grid[index + 1]! - grid[index - 1]!) / (2 * CELL_SIZE_M);
    const slopeNorth = (grid[index - rowStride]! - grid[index + rowStride]!) / (2 * CELL_SIZE_M);
    const incidence = LIGHT.up - slopeEast * LIGHT.east - slopeNorth * LIGHT.north;
    hillshade[index] = Math.max(
      0,
      incidence / Math.sqrt(1 + slopeEast * slopeEast + slopeNorth * slopeNorth) / LIGHT.up,
    );
  }
  return hillshade;
};

interface AxisSample {
  cell: number;
  fraction: number;
  opacity: number;
}

/** Locates each pixel along one axis of the grid. The opacity falls to 0 at the grid's edges. */
const sampleAxis = (firstPosition: number, cellsPerPixel: number, cellCount: number): AxisSample[] =>
  Array.from({ length: RELIEF_TILE_SIZE_PX }, (_, pixel) => {
    const position = clamp(firstPosition + pixel * cellsPerPixel, 0, cellCount - 2);
    const fade = Math.min(1, Math.min(position, cellCount - 2 - position) / FADE_WIDTH_CELLS);
    return { cell: Math.floor(position), fraction: position % 1, opacity: fade * fade * (3 - 2 * fade) };
  });

const createTintTable = ({ elevationColors }: SampleTheme): number[][] =>
  Array.from({ length: MAX_ELEVATION_M / TINT_STEP_M }, (_, step) => {
    const position = clamp((step * TINT_STEP_M) / 1000 - 1, 0, elevationColors.length - 1.001);
    const upperColor = elevationColors[Math.floor(position) + 1]!;
    return elevationColors[Math.floor(position)]!.map((lower, channel) =>
      interpolateLinear(lower, upperColor[channel]!, position % 1),
    );
  });

/** Returns how much of a pixel the nearest contour line covers. Every fifth line is heavier. */
const computeContourCoverage = (elevationM: number, metersPerPixel: number, intervalM: number): number => {
  const level = Math.round(elevationM / intervalM);
  const distancePx = Math.abs(elevationM - level * intervalM) / Math.max(metersPerPixel, 0.01);
  return Math.max(0, level % 5 === 0 ? 1.2 - distancePx : 0.7 * (1 - distancePx));
};

const getContourIntervalM = (zoom: number): number => (zoom >= 14 ? 20 : 40 * 2 ** (13 - zoom));

/** Renders RGBA pixels of tinted, shaded relief with contours, which fade out at the grid's edges. */
export const renderReliefTile = (
  grid: Float32Array,
  hillshade: Float32Array,
  theme: SampleTheme,
  address: TileAddress,
): Uint8ClampedArray => {
  const { firstColumn, firstRow, cellsPerPixel } = getGridWindow(address, RELIEF_TILE_SIZE_PX);
  const { contourColor, shadeStrength } = theme;
  const columns = sampleAxis(firstColumn, cellsPerPixel, GRID_WIDTH);
  const tints = createTintTable(theme);
  const intervalM = getContourIntervalM(address.z);
  const rowStride = GRID_WIDTH;
  const pixels = new Uint8ClampedArray(RELIEF_TILE_SIZE_PX ** 2 * 4);

  const interpolate = (values: Float32Array, index: number, x: number, y: number): number =>
    (values[index]! * (1 - x) + values[index + 1]! * x) * (1 - y) +
    (values[index + rowStride]! * (1 - x) + values[index + rowStride + 1]! * x) * y;

  let offset = 0;
  for (const row of sampleAxis(firstRow, cellsPerPixel, GRID_HEIGHT)) {
    for (const column of columns) {
      const index = row.cell * rowStride + column.cell;
      const elevationM = interpolate(grid, index, column.fraction, row.fraction);
      const riseEastM = grid[index + 1]! - grid[index]!;
      const riseSouthM = grid[index + rowStride]! - grid[index]!;
      const metersPerPixel = Math.sqrt(riseEastM * riseEastM + riseSouthM * riseSouthM) * cellsPerPixel;
      const contourOpacity =
        theme.contourOpacity * computeContourCoverage(elevationM, metersPerPixel, intervalM);
      const illumination =
        LEVEL_GROUND_BRIGHTNESS * interpolate(hillshade, index, column.fraction, row.fraction);
      const tintWeight = (1 + (illumination - 1) * shadeStrength) * (1 - contourOpacity);
      const tint = tints[Math.floor(elevationM / TINT_STEP_M)]!;
      for (let channel = 0; channel < 3; channel++) {
        pixels[offset++] = tint[channel]! * tintWeight + contourColor[channel]! * contourOpacity;
      }
      pixels[offset++] = row.opacity * column.opacity * 255;
    }
  }
  return pixels;
};
