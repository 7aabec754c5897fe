/** A grid of whole cells from 180°W and NORTH_LIMIT_DEG, cut into square tiles. */
export interface RasterLevel {
  cellsPerDegree: number;
  /** Row by row from the north-west. Each is base64 of deflated bytes, one for each cell. */
  tiles: string[];
}

export interface LightPollutionRaster {
  detail: RasterLevel;
  overview: RasterLevel;
}

export const NORTH_LIMIT_DEG = 75;
export const SOUTH_LIMIT_DEG = -65;
export const TILE_CELL_COUNT = 200;

/** Sky brightness is in magnitudes per square arcsecond, so a larger value is a darker sky. */
export const NATURAL_SKY_MAGNITUDE = 22;

/** A cell stores by how many steps its sky is brighter than the natural one. */
export const MAGNITUDE_STEP = 0.1;

export interface GridSize {
  columnCount: number;
  rowCount: number;
}

export const getGridSize = (cellsPerDegree: number): GridSize => ({
  columnCount: 360 * cellsPerDegree,
  rowCount: (NORTH_LIMIT_DEG - SOUTH_LIMIT_DEG) * cellsPerDegree,
});
