import { computeSphericalDistanceM } from '../geodesy/spherical-distance';
import type { Job } from '../jobs/job';
import { createQueryMatcher, foldText } from '../text/fold-text';
import type { Coordinates } from '../types';
import type { Location } from './location';

export const SORT_ORDERS = ['name', 'distance', 'date'] as const;
export type SortOrder = (typeof SORT_ORDERS)[number];

const SAME_POSITION_DISTANCE_M = 2;
const SAME_POSITION_LATITUDE_DEG = 0.00002;
const SORTED_DIGIT_COUNT = 12;

/** Locations are immutable, so a value derived from one stays valid for as long as the object lives. */
const cacheByLocation = (derive: (location: Location) => string): ((location: Location) => string) => {
  const cache = new WeakMap<Location, string>();
  return (location) => {
    let value = cache.get(location);
    if (value === undefined) cache.set(location, (value = derive(location)));
    return value;
  };
};

const getSearchText = cacheByLocation(({ name, notes }) => foldText(`${name}\n${notes}`));

/** Padding sorts "Spot 2" before "Spot 10". Intl.Collator is too slow on Hermes for a long list. */
const getNameKey = cacheByLocation(({ name }) =>
  foldText(name).replace(/\d+/g, (digits) => digits.padStart(SORTED_DIGIT_COUNT, '0')),
);

/** Fills the cache that filterLocations reads. */
export function* prepareSearch(locations: Location[]): Job<void, void> {
  for (const location of locations) {
    getSearchText(location);
    yield;
  }
}

/** Returns the locations whose name or notes contain every word of `query`, ignoring case and accents. */
export const filterLocations = (locations: Location[], query: string): Location[] => {
  if (!query.trim()) return locations;
  const matchesQuery = createQueryMatcher(query);
  return locations.filter((location) => matchesQuery(getSearchText(location)));
};

/** Sorts A to Z, nearest to `origin` first, or newest first. */
export const sortLocations = (locations: Location[], order: SortOrder, origin: Coordinates): Location[] => {
  const getKey: (location: Location) => string | number = {
    name: getNameKey,
    distance: (location: Location) => computeSphericalDistanceM(origin, location),
    date: (location: Location) => -Date.parse(location.createdAt),
  }[order];
  return locations
    .map((location) => ({ location, key: getKey(location) }))
    .sort((first, second) => (first.key < second.key ? -1 : Number(first.key > second.key)))
    .map(({ location }) => location);
};

/** Returns the location within 2 m of `point`. Of several, it returns the one with `preferredId`. */
export const findLocationAt = (
  locations: Location[],
  point: Coordinates,
  preferredId: string | null,
): Location | null => {
  const matches = locations.filter(
    (location) =>
      Math.abs(location.lat - point.lat) <= SAME_POSITION_LATITUDE_DEG &&
      computeSphericalDistanceM(point, location) <= SAME_POSITION_DISTANCE_M,
  );
  return matches.find(({ id }) => id === preferredId) ?? matches[0] ?? null;
};
