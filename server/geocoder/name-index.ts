import type { Area } from './areas';
import { normalizeName } from './normalize-name';
import type { Place } from './place-table';

/** Alternate names include former names. At this weight "Roma" finds Rome, and "York" does not find Toronto. */
const SECONDARY_NAME_WEIGHT = 0.04;

/** One name of a place. It holds all that ranking reads, so that a scan does not load the place. */
export interface NameEntry {
  key: string;
  /** A suffix is the name from one of its later words on, such as "everest" for Mount Everest. */
  isSuffix: boolean;
  /** The population, reduced for an alternate name or a suffix. */
  weight: number;
  area: Area;
  place: Place;
}

/** Returns every entry whose key starts with the normalized `prefix`. */
export type FindByPrefix = (prefix: string) => NameEntry[];

const listEntries = (place: Place, area: Area): NameEntry[] => {
  const name = normalizeName(place.name);
  const suffixes = [...name.matchAll(/ /g)].map(({ index }) => name.slice(index + 1));
  const weight = place.population + 1;
  const secondaryWeight = weight * SECONDARY_NAME_WEIGHT;
  return [
    { key: name, isSuffix: false, weight, area, place },
    ...place.alternateNames.map((key) => ({ key, isSuffix: false, weight: secondaryWeight, area, place })),
    ...suffixes.map((key) => ({ key, isSuffix: true, weight: secondaryWeight, area, place })),
  ];
};

/** Returns the index of the first entry whose key is not less than `key`. */
const findLowerBound = (entries: NameEntry[], key: string): number => {
  let low = 0;
  let high = entries.length;
  while (low < high) {
    const middle = (low + high) >>> 1;
    if (entries[middle]!.key < key) low = middle + 1;
    else high = middle;
  }
  return low;
};

export const createNameIndex = (places: Place[], getArea: (place: Place) => Area): FindByPrefix => {
  const entries = places
    .flatMap((place) => listEntries(place, getArea(place)))
    .sort((first, second) => (first.key < second.key ? -1 : 1));
  return (prefix) =>
    entries.slice(findLowerBound(entries, prefix), findLowerBound(entries, `${prefix}\uffff`));
};
