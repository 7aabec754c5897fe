import raster from '@assets/data/light-pollution.json';
import { fromBase64 } from '@exodus/bytes/base64.js';
import { inflateSync } from 'fflate';

import { clamp, interpolateLinear } from '../math/numbers';
import type { Coordinates } from '../types';
import {
  getGridSize,
  type LightPollutionRaster,
  MAGNITUDE_STEP,
  NATURAL_SKY_MAGNITUDE,
  NORTH_LIMIT_DEG,
  SOUTH_LIMIT_DEG,
  TILE_CELL_COUNT,
} from './raster-format';

/** From the darkest. The limits are those of Bortle classes 3, 4, 5 and 7. */
export const SKY_BANDS = [
  { id: 'dark', minMagnitude: 21.7 },
  { id: 'rural', minMagnitude: 20.5 },
  { id: 'suburban', minMagnitude: 19.5 },
  { id: 'urban', minMagnitude: 18.4 },
  { id: 'city', minMagnitude: -Infinity },
] as const;

export type SkyBandId = (typeof SKY_BANDS)[number]['id'];

/** Compares the magnitude as it is displayed, to one decimal. */
export const findSkyBand = (magnitude: number): SkyBandId =>
  SKY_BANDS.find(({ minMagnitude }) => magnitude >= minMagnitude - 0.05)!.id;

export type BrightnessSampler = (lat: number, lon: number) => number;

/** Returns a bilinear sampler in magnitudes per square arcsecond. It keeps each tile that it has decoded. */
export const createBrightnessSampler = (levelId: keyof LightPollutionRaster): BrightnessSampler => {
  const { cellsPerDegree, tiles } = raster[levelId];
  const { columnCount, rowCount } = getGridSize(cellsPerDegree);
  const tileColumnCount = Math.ceil(columnCount / TILE_CELL_COUNT);
  const decodedTiles = new Array<Uint8Array | undefined>(tiles.length);

  const readCell = (column: number, row: number): number => {
    const index = Math.floor(row / TILE_CELL_COUNT) * tileColumnCount + Math.floor(column / TILE_CELL_COUNT);
    const cells = (decodedTiles[index] ??= inflateSync(fromBase64(tiles[index]!)));
    return cells[(row % TILE_CELL_COUNT) * TILE_CELL_COUNT + (column % TILE_CELL_COUNT)]!;
  };

  return (lat, lon) => {
    const x = ((((lon + 180) * cellsPerDegree - 0.5) % columnCount) + columnCount) % columnCount;
    const y = clamp((NORTH_LIMIT_DEG - lat) * cellsPerDegree - 0.5, 0, rowCount - 1);
    const west = Math.floor(x);
    const east = (west + 1) % columnCount;
    const north = Math.floor(y);
    const south = Math.ceil(y);
    const stepCount = interpolateLinear(
      interpolateLinear(readCell(west, north), readCell(east, north), x - west),
      interpolateLinear(readCell(west, south), readCell(east, south), x - west),
      y - north,
    );
    return NATURAL_SKY_MAGNITUDE - stepCount * MAGNITUDE_STEP;
  };
};

let pointSampler: BrightnessSampler | undefined;

/** Returns the moonless zenith brightness in magnitudes per square arcsecond, or null outside the raster. */
export const estimateSkyMagnitude = ({ lat, lon }: Coordinates): number | null => {
  if (lat > NORTH_LIMIT_DEG || lat < SOUTH_LIMIT_DEG) return null;
  pointSampler ??= createBrightnessSampler('detail');
  return pointSampler(lat, lon);
};
