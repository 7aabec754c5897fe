import sharp from 'sharp';

import { clamp } from '@/domain/math/numbers';

import {
  GRID_CELLS_PER_TILE,
  GRID_HEIGHT,
  GRID_WIDTH,
  LANGTANG_TILES,
} from '../../../dev/sample-map/sample-data';
import type { SourceTile } from './source-tiles';

const CONTOUR_INTERVAL_M = 20;
const RELAXATION_PASS_COUNT = 40;

/** Fills the contour polygons from the lowest up, with each elevation in the green and blue channels. */
const rasterizeContours = (tile: SourceTile): Promise<Buffer> => {
  const paths = tile
    .listFeatures('contour')
    .sort((first, second) => Number(first.properties.ele) - Number(second.properties.ele))
    .map((contour) => {
      const rings = contour
        .loadGeometry()
        .map((ring) => `M${ring.map(({ x, y }) => `${x} ${y}`).join('L')}Z`);
      return `<path fill="#${Number(contour.properties.ele).toString(16).padStart(6, '0')}" d="${rings.join('')}"/>`;
    });
  const size = `width="${GRID_CELLS_PER_TILE}" height="${GRID_CELLS_PER_TILE}" viewBox="0 0 4096 4096"`;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" ${size} shape-rendering="crispEdges">${paths.join('')}</svg>`;
  return sharp(Buffer.from(svg)).raw().toBuffer();
};

const smoothGrid = (grid: Float32Array): Float32Array =>
  grid.map((elevationM, index) => {
    const column = index % GRID_WIDTH;
    const westM = column > 0 ? grid[index - 1]! : elevationM;
    const eastM = column < GRID_WIDTH - 1 ? grid[index + 1]! : elevationM;
    const northM = grid[index - GRID_WIDTH] ?? elevationM;
    const southM = grid[index + GRID_WIDTH] ?? elevationM;
    return (2 * elevationM + westM + eastM + northM + southM) / 6;
  });

/** Interpolates between contours by smoothing repeatedly while each cell stays within its own contour band. */
export const buildElevationGrid = async (tiles: SourceTile[]): Promise<Float32Array> => {
  const floorsM = new Float32Array(GRID_WIDTH * GRID_HEIGHT);
  for (const tile of tiles) {
    const pixels = await rasterizeContours(tile);
    const origin =
      ((tile.y - LANGTANG_TILES.y) * GRID_WIDTH + tile.x - LANGTANG_TILES.x) * GRID_CELLS_PER_TILE;
    for (let index = 0; index < GRID_CELLS_PER_TILE ** 2; index++) {
      const offset = Math.floor(index / GRID_CELLS_PER_TILE) * GRID_WIDTH + (index % GRID_CELLS_PER_TILE);
      floorsM[origin + offset] = pixels.readUInt16BE(index * 4 + 1);
    }
  }
  let grid: Float32Array = floorsM.map((floorM) => floorM + CONTOUR_INTERVAL_M / 2);
  for (let pass = 0; pass < RELAXATION_PASS_COUNT; pass++) {
    grid = smoothGrid(grid).map((elevationM, index) =>
      clamp(elevationM, floorsM[index]!, floorsM[index]! + CONTOUR_INTERVAL_M),
    );
  }
  // Half-metre steps compress to about half the size of the format's 0.1 m.
  return smoothGrid(smoothGrid(grid)).map((elevationM) => Math.round(elevationM * 2) / 2);
};
