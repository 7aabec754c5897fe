import { getGridSize, NORTH_LIMIT_DEG } from '@/domain/light-pollution/raster-format';
import { toRadians } from '@/domain/math/angles';

import type { LightSource } from './light-sources';

const KM_PER_DEGREE = 111.195;
const MAX_DISTANCE_KM = 250;
const FALLOFF_SAMPLES_PER_KM = 50;

const FALLOFF = Float32Array.from({ length: MAX_DISTANCE_KM * FALLOFF_SAMPLES_PER_KM }, (_, index) => {
  const distanceKm = (index + 0.5) / FALLOFF_SAMPLES_PER_KM;
  return ((distanceKm ** 2 + 70.8) / 100) ** -1.73 * Math.exp(-distanceKm / 45.2);
});

/** Returns the ratio of artificial to natural sky brightness at the center of each cell. */
export const computeSkyGlow = (sources: LightSource[], cellsPerDegree: number): Float32Array => {
  const { columnCount, rowCount } = getGridSize(cellsPerDegree);
  const ratios = new Float32Array(columnCount * rowCount);
  const cellHeightKm = KM_PER_DEGREE / cellsPerDegree;
  const rowReach = MAX_DISTANCE_KM / cellHeightKm;

  for (const { lat, lon, weight, radiusKm } of sources) {
    const sourceRow = (NORTH_LIMIT_DEG - lat) * cellsPerDegree - 0.5;
    const sourceColumn = (lon + 180) * cellsPerDegree - 0.5;
    const cellWidthKm = cellHeightKm * Math.cos(toRadians(lat));
    const columnReach = MAX_DISTANCE_KM / cellWidthKm;
    const lastRow = Math.min(rowCount - 1, sourceRow + rowReach);
    for (let row = Math.max(0, Math.ceil(sourceRow - rowReach)); row <= lastRow; row++) {
      const rowDistanceKm2 = ((row - sourceRow) * cellHeightKm) ** 2 + radiusKm ** 2;
      for (
        let column = Math.ceil(sourceColumn - columnReach);
        column <= sourceColumn + columnReach;
        column++
      ) {
        const eastKm = (column - sourceColumn) * cellWidthKm;
        const distanceKm = Math.sqrt(rowDistanceKm2 + eastKm * eastKm);
        if (distanceKm >= MAX_DISTANCE_KM) continue;
        ratios[row * columnCount + ((column + columnCount) % columnCount)]! +=
          weight * FALLOFF[Math.floor(distanceKm * FALLOFF_SAMPLES_PER_KM)]!;
      }
    }
  }
  return ratios;
};
