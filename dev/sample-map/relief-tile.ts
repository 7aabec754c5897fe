import { clamp, interpolateLinear } from '@/domain/math/numbers';

import { getGridWindow, sampleGrid } from './langtang-grid';
import { GRID_HEIGHT, GRID_WIDTH, type TileAddress } from './sample-data';
import type { SampleTheme } from './themes';

export const RELIEF_TILE_SIZE_PX = 512;

const CELL_SIZE_M = 16.9;
const FADE_WIDTH_CELLS = 220;
/** A unit vector to a light in the north-west, 45° high. */
const LIGHT = { east: -0.5, north: 0.5, up: Math.SQRT1_2 };

/** Returns each cell's Lambertian illumination, where level ground is 1. */
export const computeHillshade = (grid: Float32Array): Float32Array =>
  grid.map((elevationM, index) => {
    const slopeEast = ((grid[index + 1] ?? elevationM) - (grid[index - 1] ?? elevationM)) / (2 * CELL_SIZE_M);
    const slopeNorth =
      ((grid[index - GRID_WIDTH] ?? elevationM) - (grid[index + GRID_WIDTH] ?? elevationM)) /
      (2 * CELL_SIZE_M);
    const incidence = LIGHT.up - slopeEast * LIGHT.east - slopeNorth * LIGHT.north;
    return Math.max(0, incidence / Math.sqrt(1 + slopeEast ** 2 + slopeNorth ** 2) / LIGHT.up);
  });

const computeEdgeOpacity = (position: number, length: number): number => {
  const fraction = clamp(Math.min(position, length - position) / FADE_WIDTH_CELLS, 0, 1);
  return fraction * fraction * (3 - 2 * fraction);
};

/** Returns how much of a pixel the nearest contour line covers. Every fifth line is heavier. */
const computeContourCoverage = (elevationM: number, metersPerPixel: number, intervalM: number): number => {
  const level = Math.round(elevationM / intervalM);
  const distancePx = Math.abs(elevationM - level * intervalM) / Math.max(metersPerPixel, 0.01);
  return level % 5 === 0 ? clamp(1.25 - distancePx, 0, 1) : 0.7 * clamp(1 - distancePx, 0, 1);
};

const getContourIntervalM = (zoom: number): number => {
  if (zoom >= 15) return 20;
  return zoom === 14 ? 40 : 100 * 2 ** Math.max(0, 12 - zoom);
};

/** Renders RGBA pixels of tinted, shaded relief with contours, which fade out at the grid's edges. */
export const renderReliefTile = (
  grid: Float32Array,
  hillshade: Float32Array,
  theme: SampleTheme,
  address: TileAddress,
): Uint8ClampedArray => {
  const { firstColumn, firstRow, cellsPerPixel } = getGridWindow(address, RELIEF_TILE_SIZE_PX);
  const { elevationColors, contourColor } = theme;
  const intervalM = getContourIntervalM(address.z);
  const pixels = new Uint8ClampedArray(RELIEF_TILE_SIZE_PX ** 2 * 4);

  for (let index = 0; index < RELIEF_TILE_SIZE_PX ** 2; index++) {
    const column = firstColumn + (index % RELIEF_TILE_SIZE_PX) * cellsPerPixel;
    const row = firstRow + Math.floor(index / RELIEF_TILE_SIZE_PX) * cellsPerPixel;
    const opacity = computeEdgeOpacity(column, GRID_WIDTH) * computeEdgeOpacity(row, GRID_HEIGHT);
    if (opacity === 0) continue;

    const elevationM = sampleGrid(grid, column, row);
    const riseEastM = sampleGrid(grid, column + cellsPerPixel, row) - elevationM;
    const riseSouthM = sampleGrid(grid, column, row + cellsPerPixel) - elevationM;
    const metersPerPixel = Math.sqrt(riseEastM * riseEastM + riseSouthM * riseSouthM);
    const contourOpacity =
      theme.contourOpacity * computeContourCoverage(elevationM, metersPerPixel, intervalM);
    const brightness = interpolateLinear(1, sampleGrid(hillshade, column, row) * 0.92, theme.shadeStrength);
    const rampPosition = clamp(elevationM / 1000 - 1, 0, elevationColors.length - 1.001);
    const rampIndex = Math.floor(rampPosition);

    for (let channel = 0; channel < 3; channel++) {
      const tint = interpolateLinear(
        elevationColors[rampIndex]![channel]!,
        elevationColors[rampIndex + 1]![channel]!,
        rampPosition - rampIndex,
      );
      pixels[index * 4 + channel] = interpolateLinear(
        tint * brightness,
        contourColor[channel]!,
        contourOpacity,
      );
    }
    pixels[index * 4 + 3] = opacity * 255;
  }
  return pixels;
};
