// Writes the small grid that the elevation fake reads. Run it after generate-sample-map.ts.
import { readLangtangGrid, sampleGrid } from '../../dev/sample-map/langtang-grid';
import { getBlockBounds, GRID_CELLS_PER_TILE, LANGTANG_TILES } from '../../dev/sample-map/sample-data';
import { writeAsset } from './asset-files';

const SAMPLES_PER_TILE = 16;

const generateTestGrid = async (): Promise<void> => {
  const grid = await readLangtangGrid();
  const columnCount = LANGTANG_TILES.columnCount * SAMPLES_PER_TILE + 1;
  const rowCount = LANGTANG_TILES.rowCount * SAMPLES_PER_TILE + 1;
  const cellStep = GRID_CELLS_PER_TILE / SAMPLES_PER_TILE;
  const elevationsM = Array.from({ length: columnCount * rowCount }, (_, index) =>
    Math.round(
      sampleGrid(
        grid,
        (index % columnCount) * cellStep - 0.5,
        Math.floor(index / columnCount) * cellStep - 0.5,
      ),
    ),
  );
  const [west, south, east, north] = getBlockBounds(LANGTANG_TILES);
  writeAsset(
    'test/fixtures/langtang-grid.json',
    JSON.stringify({ west, south, east, north, columnCount, rowCount, elevationsM }),
  );
};

void generateTestGrid();
