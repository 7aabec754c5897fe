import { normalizeName } from './normalize-name';
import type { Place } from './place-table';

const COUNTRY_ALIASES: Record<string, string[]> = {
  AE: ['uae'],
  CZ: ['czech republic'],
  GB: ['uk', 'great britain'],
  TR: ['turkey'],
  US: ['usa', 'united states of america'],
};

const countryNames = new Intl.DisplayNames(['en'], { type: 'region' });

/** The region and the country of a place. */
export interface Area {
  region: string;
  country: string;
  /** The normalized names and codes by which a query can name the area. */
  keys: string[];
}

const createArea = ({ countryCode, regionCode }: Place, region: string): Area => {
  const country = /^[A-Z]{2}$/.test(countryCode) ? (countryNames.of(countryCode) ?? '') : '';
  const names = [region, regionCode, country, countryCode, ...(COUNTRY_ALIASES[countryCode] ?? [])];
  return { region, country, keys: names.map(normalizeName) };
};

/** Returns a lookup that creates one Area for each region. */
export const createAreaLookup = (regionNames: Record<string, string>): ((place: Place) => Area) => {
  const areasByCode: Record<string, Area> = {};
  return (place) => {
    const code = `${place.countryCode}.${place.regionCode}`;
    return (areasByCode[code] ??= createArea(place, regionNames[code] ?? ''));
  };
};

export const isAreaNamed = (area: Area, namePrefix: string): boolean =>
  area.keys.some((key) => key.startsWith(namePrefix));
