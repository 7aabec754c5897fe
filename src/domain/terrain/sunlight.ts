import type { Job } from '../jobs/job';
import { toRadians } from '../math/angles';
import { clamp } from '../math/numbers';
import type { HorizontalPosition } from '../types';
import type { HeightGrid, SunlightGrids } from './sunlight-grids';

export interface SunlightMask {
  width: number;
  height: number;
  /** Row by row from the north-west: 0 in shade, 255 in sunlight, and between them on a shadow's edge. */
  levels: Uint8ClampedArray;
}

/** A horizontal unit vector to the sun in grid axes, and the tangent of its altitude. */
interface SunDirection {
  east: number;
  south: number;
  slope: number;
}

/** Returns the height below which a cell is shaded by terrain outside its grid. */
type IncomingShadow = (column: number, row: number) => number;

/** The width of a shadow's edge in height, as a fraction of a ray's descent over one cell. */
const EDGE_SOFTNESS = 0.8;
const MAX_EDGE_SLOPE = 0.3;
const MIN_EDGE_HEIGHT_M = 0.01;

/** The shadow of the sea-level Earth, which still hides a low sun beyond the outermost grid. */
const createEarthShadow =
  ({ cellSizeM, centerColumn, centerRow }: HeightGrid, sun: SunDirection, radiusM: number): IncomingShadow =>
  (column, row) => {
    const eastM = (column - centerColumn) * cellSizeM;
    const southM = (row - centerRow) * cellSizeM;
    const tangentDistanceM = -radiusM * sun.slope - eastM * sun.east - southM * sun.south;
    return tangentDistanceM > 0
      ? (tangentDistanceM ** 2 - eastM ** 2 - southM ** 2) / (2 * radiusM)
      : -Infinity;
  };

const createOuterShadow = (
  grid: HeightGrid,
  outer: HeightGrid,
  outerShadowsM: Float32Array,
): IncomingShadow => {
  const scale = grid.cellSizeM / outer.cellSizeM;
  return (column, row) => {
    const x = outer.centerColumn + (column - grid.centerColumn) * scale;
    const y = outer.centerRow + (row - grid.centerRow) * scale;
    const index = Math.floor(y) * outer.width + Math.floor(x);
    const interpolateRow = (west: number): number =>
      outerShadowsM[west]! * (1 - (x % 1)) + outerShadowsM[west + 1]! * (x % 1);
    return interpolateRow(index) * (1 - (y % 1)) + interpolateRow(index + outer.width) * (y % 1);
  };
};

/**
 * Returns the height of the shadow over each cell, in one pass that moves away from the sun line by line.
 * A cell's shadow is the ground or shadow one step toward the sun, lowered by the ray's descent.
 */
function* sweepShadows(
  grid: HeightGrid,
  sun: SunDirection,
  getIncomingM: IncomingShadow,
): Job<Float32Array, void> {
  const { width, height, heightsM, cellSizeM } = grid;
  const columns = { count: width, stride: 1, sunward: sun.east };
  const rows = { count: height, stride: width, sunward: sun.south };
  const [major, minor] = Math.abs(sun.east) > Math.abs(sun.south) ? [columns, rows] : [rows, columns];
  const lineStep = (major.sunward > 0 ? -1 : 1) * major.stride;
  const cellStep = (minor.sunward > 0 ? -1 : 1) * minor.stride;
  const firstIndex = (sun.east > 0 ? width - 1 : 0) + (sun.south > 0 ? (height - 1) * width : 0);
  const diagonalWeight = Math.abs(minor.sunward / major.sunward);
  const descentM = (cellSizeM * sun.slope) / Math.abs(major.sunward);
  const cellCount = minor.count;

  const shadowsM = new Float32Array(width * height);
  /** The higher of the ground and the shadow along the previous line. */
  const ceilingsM = new Float32Array(cellCount);
  for (let line = 0; line < major.count; line++) {
    let diagonalM = 0;
    for (let cell = 0, index = firstIndex + line * lineStep; cell < cellCount; cell++, index += cellStep) {
      const straightM = ceilingsM[cell]!;
      const shadowM =
        line === 0 || cell === 0
          ? getIncomingM(index % width, Math.floor(index / width))
          : straightM + (diagonalM - straightM) * diagonalWeight - descentM;
      const groundM = heightsM[index]!;
      shadowsM[index] = shadowM;
      ceilingsM[cell] = shadowM > groundM ? shadowM : groundM;
      diagonalM = straightM;
    }
    yield;
  }
  return shadowsM;
}

/** Finds where the view's ground is lit. `sunPosition` is the upper limb's, seen from the center of the grids. */
export function* computeSunlightMask(
  { grids, effectiveRadiusM }: SunlightGrids,
  sunPosition: HorizontalPosition,
): Job<SunlightMask, void> {
  const sun = {
    east: Math.sin(toRadians(sunPosition.azimuthDeg)),
    south: -Math.cos(toRadians(sunPosition.azimuthDeg)),
    slope: Math.tan(toRadians(clamp(sunPosition.altitudeDeg, -89, 89))),
  };
  let grid = grids[0]!;
  let shadowsM = yield* sweepShadows(grid, sun, createEarthShadow(grid, sun, effectiveRadiusM));
  for (const innerGrid of grids.slice(1)) {
    shadowsM = yield* sweepShadows(innerGrid, sun, createOuterShadow(innerGrid, grid, shadowsM));
    grid = innerGrid;
  }

  const { width, height, heightsM, cellSizeM } = grid;
  const edgeHeightM = Math.max(
    MIN_EDGE_HEIGHT_M,
    EDGE_SOFTNESS * cellSizeM * Math.min(Math.abs(sun.slope), MAX_EDGE_SLOPE),
  );
  const levelsPerMeter = 255 / edgeHeightM;
  const levels = new Uint8ClampedArray(width * height);
  for (let rowStart = 0; rowStart < width * height; rowStart += width) {
    for (let index = rowStart; index < rowStart + width; index++) {
      levels[index] = 128 + (heightsM[index]! - shadowsM[index]!) * levelsPerMeter;
    }
    yield;
  }
  return { width, height, levels };
}
