import { isPointInRings } from '@/domain/math/polygon';

import { readCountryPolygons } from '../countries';
import type { TrackPoint } from './trace-band';

const MAX_COUNTRY_COUNT = 3;

const POLYGONS = readCountryPolygons().map((polygon) => {
  const latitudes = polygon.rings.flat().map(([, lat]) => lat);
  return { ...polygon, south: Math.min(...latitudes), north: Math.max(...latitudes) };
});

const findCountryName = ({ lat, lon }: TrackPoint): string | undefined =>
  POLYGONS.find(
    ({ south, north, rings }) => lat >= south && lat <= north && isPointInRings([lon, lat], rings),
  )?.countryName;

/** Returns the countries that hold the most of `points`, in the order in which the shadow reaches them. */
export const listBandCountries = (points: TrackPoint[]): string[] => {
  const pointCounts = new Map<string, number>();
  for (const point of [...points].sort((a, b) => a.timeMs - b.timeMs)) {
    const name = findCountryName(point);
    if (name) pointCounts.set(name, (pointCounts.get(name) ?? 0) + 1);
  }
  const names = [...pointCounts.keys()];
  const mainNames = [...names]
    .sort((a, b) => pointCounts.get(b)! - pointCounts.get(a)!)
    .slice(0, MAX_COUNTRY_COUNT);
  return names.filter((name) => mainNames.includes(name));
};
