import type { PlaceResult } from '@/domain/places/place-search';

import { createAreaLookup, isAreaNamed } from './areas';
import { createNameIndex, type NameEntry } from './name-index';
import { normalizeName } from './normalize-name';
import type { Place } from './place-table';

const MAX_RESULT_COUNT = 10;

/** Larger than any population, so that the kind of match is compared first. */
const MATCH_TIER_SCORE = 1e10;

/** Places of one name that are closer than this are one place, listed by two sources. */
const DUPLICATE_DISTANCE_DEG = 0.05;

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

/** Every typed search starts with one of these, and they have the most entries, so they are ranked at start-up. */
const SHORT_PREFIXES = LETTERS.flatMap((first) => [first, ...LETTERS.map((second) => first + second)]);

export interface Geocoder {
  searchPlaces: (query: string) => PlaceResult[];
}

interface Match {
  place: Place;
  score: number;
}

/** A whole name ranks first, then the start of a name or a whole suffix, then the start of a suffix. */
const scoreEntry = ({ key, isSuffix, weight }: NameEntry, name: string): number =>
  (Number(key === name) + Number(!isSuffix)) * MATCH_TIER_SCORE + weight;

const isSamePlace = (first: Place, second: Place): boolean =>
  first.name === second.name &&
  Math.hypot(first.lat - second.lat, first.lon - second.lon) < DUPLICATE_DISTANCE_DEG;

/** Keeps only the best matches while it scans, because a short prefix has tens of thousands of entries. */
const selectBestPlaces = (entries: NameEntry[], name: string): Place[] => {
  let best: Match[] = [];
  for (const entry of entries) {
    const score = scoreEntry(entry, name);
    if (score <= (best[MAX_RESULT_COUNT - 1]?.score ?? 0)) continue;
    const duplicate = best.find(({ place }) => isSamePlace(place, entry.place));
    if (duplicate && duplicate.score >= score) continue;
    best = [...best.filter((match) => match !== duplicate), { place: entry.place, score }]
      .sort((first, second) => second.score - first.score)
      .slice(0, MAX_RESULT_COUNT);
  }
  return best.map(({ place }) => place);
};

/** Lists the readings of a query as a name followed by areas, the most literal first. */
const listReadings = (query: string): string[][] => {
  const [name, ...areaNames] = query.split(',').map(normalizeName).filter(Boolean);
  if (!name) return [];
  const words = name.split(' ');
  // "paris texas" is read as "paris, texas" when no place has the whole name.
  return words.map((_, areaWordCount) => {
    const nameWordCount = words.length - areaWordCount;
    const parts = [words.slice(0, nameWordCount).join(' '), words.slice(nameWordCount).join(' ')];
    return [...parts.filter(Boolean), ...areaNames];
  });
};

export const createGeocoder = (places: Place[], regionNames: Record<string, string>): Geocoder => {
  const getArea = createAreaLookup(regionNames);
  const findByPrefix = createNameIndex(places, getArea);

  const findPlaces = ([name = '', ...areaNames]: string[]): Place[] =>
    selectBestPlaces(
      findByPrefix(name).filter(({ area }) => areaNames.every((areaName) => isAreaNamed(area, areaName))),
      name,
    );

  const placesByShortPrefix = new Map(SHORT_PREFIXES.map((prefix) => [prefix, findPlaces([prefix])]));

  const toResult = (place: Place): PlaceResult => {
    const { region, country } = getArea(place);
    return { name: place.name, region, country, lat: place.lat, lon: place.lon };
  };

  return {
    searchPlaces: (query) => {
      for (const reading of listReadings(query)) {
        const matches = placesByShortPrefix.get(reading.join()) ?? findPlaces(reading);
        if (matches.length > 0) return matches.map(toResult);
      }
      return [];
    },
  };
};
