import { encodeTowns, getCellKey, type TownTable } from '@/domain/places/town-table';

import { writeAsset } from './asset-files';
import { type GeonamesTown, NON_TOWN_FEATURE_CODES, readGeonamesTowns } from './geonames';

const MIN_POPULATION = 5000;

const towns = readGeonamesTowns()
  .filter(
    ({ population, featureCode }) =>
      population >= MIN_POPULATION && !NON_TOWN_FEATURE_CODES.includes(featureCode),
  )
  .sort((a, b) => b.population - a.population);

const townsByCell: Record<string, GeonamesTown[]> = {};
const largestTownByTimeZone: Record<string, string> = {};
for (const town of towns) {
  (townsByCell[getCellKey(town)] ??= []).push(town);
  largestTownByTimeZone[town.timeZoneId] ??= encodeTowns([town]);
}

const table: TownTable = {
  townsByCell: Object.fromEntries(
    Object.entries(townsByCell).map(([key, cellTowns]) => [key, encodeTowns(cellTowns)]),
  ),
  largestTownByTimeZone,
};
writeAsset('assets/data/towns.json', JSON.stringify(table));
