// Models the sky's brightness from night lights and town populations. See docs/guide/night-sky.md.
import { deflateRawSync } from 'node:zlib';

import {
  getGridSize,
  type LightPollutionRaster,
  MAGNITUDE_STEP,
  type RasterLevel,
  TILE_CELL_COUNT,
} from '@/domain/light-pollution/raster-format';

import { writeAsset } from './asset-files';
import { type LightSource, readLightSources } from './light-pollution/light-sources';
import { computeSkyGlow } from './light-pollution/sky-glow';

const createLevel = (sources: LightSource[], cellsPerDegree: number): RasterLevel => {
  const { columnCount, rowCount } = getGridSize(cellsPerDegree);
  const ratios = computeSkyGlow(sources, cellsPerDegree);
  const readCell = (column: number, row: number): number =>
    column < columnCount && row < rowCount
      ? Math.round((2.5 * Math.log10(1 + ratios[row * columnCount + column]!)) / MAGNITUDE_STEP)
      : 0;

  const tiles: string[] = [];
  for (let firstRow = 0; firstRow < rowCount; firstRow += TILE_CELL_COUNT) {
    for (let firstColumn = 0; firstColumn < columnCount; firstColumn += TILE_CELL_COUNT) {
      const cells = Uint8Array.from({ length: TILE_CELL_COUNT ** 2 }, (_, index) =>
        readCell(firstColumn + (index % TILE_CELL_COUNT), firstRow + Math.floor(index / TILE_CELL_COUNT)),
      );
      tiles.push(deflateRawSync(cells, { level: 9 }).toString('base64'));
    }
  }
  return { cellsPerDegree, tiles };
};

void readLightSources().then((sources) => {
  const raster: LightPollutionRaster = {
    detail: createLevel(sources, 20),
    overview: createLevel(sources, 4),
  };
  writeAsset('assets/data/light-pollution.json', JSON.stringify(raster));
});
