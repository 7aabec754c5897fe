import { LRUCache } from 'lru-cache';

import townTableJson from '../../../assets/data/towns.json';
import { EARTH_CIRCUMFERENCE_M } from '../geodesy/web-mercator';
import { normalizeSignedDeg, toRadians } from '../math/angles';
import type { Coordinates } from '../types';
import { decodeTowns, getCellKey, type Town, type TownTable } from './town-table';

export interface NearbyTown extends Town {
  distanceM: number;
}

const MAX_DISTANCE_M = 20_000;
const METERS_PER_DEGREE = EARTH_CIRCUMFERENCE_M / 360;

const getTownTable = (): TownTable => townTableJson;

/** A drag reads the same cells on every frame. */
const decodedCells = new LRUCache<string, Town[]>({
  max: 32,
  memoMethod: (cellKey) => decodeTowns(getTownTable().townsByCell[cellKey]),
});

/** Returns the nearest bundled town within 20 km, or null. */
export const findNearestTown = ({ lat, lon }: Coordinates): NearbyTown | null => {
  const lonScale = Math.cos(toRadians(lat));
  const latMarginDeg = MAX_DISTANCE_M / METERS_PER_DEGREE;
  const lonMarginDeg = Math.min(1, latMarginDeg / lonScale);
  const cellKeys = new Set(
    [-latMarginDeg, latMarginDeg].flatMap((latOffset) =>
      [-lonMarginDeg, 0, lonMarginDeg].map((lonOffset) =>
        getCellKey({ lat: lat + latOffset, lon: normalizeSignedDeg(lon + lonOffset) }),
      ),
    ),
  );

  let nearest: NearbyTown | null = null;
  for (const cellKey of cellKeys) {
    for (const town of decodedCells.memo(cellKey)) {
      const distanceM =
        Math.hypot(town.lat - lat, normalizeSignedDeg(town.lon - lon) * lonScale) * METERS_PER_DEGREE;
      if (distanceM < (nearest?.distanceM ?? MAX_DISTANCE_M)) nearest = { ...town, distanceM };
    }
  }
  return nearest;
};

export const findLargestTown = (timeZoneId: string): Town | null =>
  decodeTowns(getTownTable().largestTownByTimeZone[timeZoneId])[0] ?? null;
