import { getTileKey } from '@/domain/terrain/tiles';
import { createElevationService, TerrainUnavailableError } from '@/services/elevation.service';

import grid from '../fixtures/langtang-grid.json';
import { createTile } from '../support/terrain';

export const FAKE_TIMEOUT_MS = 15_000;

const { west, south, east, north, columnCount, rowCount, elevationsM } = grid;

/** Interpolates the bundled grid, and is 0 m outside it. */
const sampleGrid = (lat, lon) => {
  if (lat <= south || lat > north || lon < west || lon >= east) return 0;
  const x = ((lon - west) / (east - west)) * (columnCount - 1);
  const y = ((north - lat) / (north - south)) * (rowCount - 1);
  const index = (y | 0) * columnCount + (x | 0);
  const upper = elevationsM[index] * (1 - (x % 1)) + elevationsM[index + 1] * (x % 1);
  const lower =
    elevationsM[index + columnCount] * (1 - (x % 1)) + elevationsM[index + columnCount + 1] * (x % 1);
  return upper * (1 - (y % 1)) + lower * (y % 1);
};

/** The real service over a small grid of Langtang. `setMode` takes 'available', 'timeout' or 'refused'. */
export const createFakeElevation = (getElevationM = sampleGrid) => {
  let mode = 'available';
  const requestedTileKeys = [];
  const service = createElevationService(async (address) => {
    requestedTileKeys.push(getTileKey(address));
    if (mode === 'available') return createTile(getElevationM, address);
    if (mode === 'timeout') await new Promise((resolve) => setTimeout(resolve, FAKE_TIMEOUT_MS));
    throw new TerrainUnavailableError(getTileKey(address), mode);
  });
  return { ...service, requestedTileKeys, setMode: (value) => (mode = value) };
};
