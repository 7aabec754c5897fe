import type { Coordinates } from '@/domain/types';

import { normalizeName } from './normalize-name';

export interface Place extends Coordinates {
  name: string;
  /** Normalized, and different from the normalized name. */
  alternateNames: string[];
  countryCode: string;
  /** The GeoNames first-level division, such as "TX". */
  regionCode: string;
  population: number;
}

/** The bundled table. Each field is stored as one column, which compresses better than rows. */
export interface PlaceTable {
  /** Keyed by country code and region code, such as "US.TX". */
  regionNames: Record<string, string>;
  columns: { [Field in keyof Place]: Place[Field][] };
}

export const toColumns = (places: Place[]): PlaceTable['columns'] => ({
  name: places.map((place) => place.name),
  alternateNames: places.map((place) => place.alternateNames),
  lat: places.map((place) => place.lat),
  lon: places.map((place) => place.lon),
  countryCode: places.map((place) => place.countryCode),
  regionCode: places.map((place) => place.regionCode),
  population: places.map((place) => place.population),
});

export const fromColumns = (columns: PlaceTable['columns']): Place[] =>
  columns.name.map((name, index) => ({
    name,
    alternateNames: columns.alternateNames[index]!,
    lat: columns.lat[index]!,
    lon: columns.lon[index]!,
    countryCode: columns.countryCode[index]!,
    regionCode: columns.regionCode[index]!,
    population: columns.population[index]!,
  }));

export const normalizeAlternateNames = (name: string, alternateNames: string[]): string[] => {
  const normalizedName = normalizeName(name);
  return [...new Set(alternateNames.map(normalizeName))]
    .filter((key) => key && key !== normalizedName)
    .sort();
};
