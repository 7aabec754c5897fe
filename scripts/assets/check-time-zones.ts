// Compares the bundled table with geo-tz's full-resolution boundaries at every GeoNames town.
import { findTimeZoneId } from '@/domain/time/time-zone';
import { getUtcOffsetMs } from '@/domain/time/utc-offset';

import { resolveSourceFile } from './asset-files';
import { readGeonamesTowns } from './geonames';

const SAMPLE_TIMES_MS = [Date.UTC(2027, 0, 15), Date.UTC(2027, 6, 15)];

const hasSameOffsets = (firstZoneId: string, secondZoneId: string): boolean =>
  SAMPLE_TIMES_MS.every(
    (timeMs) => getUtcOffsetMs(timeMs, firstZoneId) === getUtcOffsetMs(timeMs, secondZoneId),
  );

const checkTimeZones = async (): Promise<void> => {
  const { find } = (await import(resolveSourceFile('geo-tz/dist/find-all.js'))) as {
    find: (lat: number, lon: number) => string[];
  };
  const towns = readGeonamesTowns();
  const mismatchCount = towns.filter((town) => {
    const actualZoneId = findTimeZoneId(town);
    return !find(town.lat, town.lon).some((expectedZoneId) => hasSameOffsets(expectedZoneId, actualZoneId));
  }).length;
  console.log(
    `Wrong offset in ${mismatchCount} of ${towns.length} towns (${((100 * mismatchCount) / towns.length).toFixed(4)}%).`,
  );
};

void checkTimeZones();
