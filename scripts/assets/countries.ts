import { readFileSync } from 'node:fs';

import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';

import { normalizeSignedDeg } from '@/domain/math/angles';
import type { PlanarPoint } from '@/domain/math/polygon';

import { resolveSourceFile } from './asset-files';

export interface CountryPolygon {
  countryName: string;
  rings: PlanarPoint[][];
}

/** The source is spherical. Continues longitudes across the antimeridian, and closes Antarctica over the pole. */
const flattenRing = (ring: Position[]): PlanarPoint[] => {
  let lon = ring[0]![0]!;
  const points = ring.map(([sourceLon, lat]): PlanarPoint => [
    (lon += normalizeSignedDeg(sourceLon! - lon)),
    lat!,
  ]);
  const start = points[0]!;
  if (Math.abs(lon - start[0]) >= 180) return [...points, [lon, -90], [start[0], -90], start];
  // Russia starts east of the antimeridian, and would otherwise lie a full turn to the west.
  return points.some(([x]) => x < -200) ? points.map(([x, y]) => [x + 360, y]) : points;
};

/** Reads Natural Earth's countries at 1:50m as planar polygons. */
export const readCountryPolygons = (): CountryPolygon[] => {
  const topology = JSON.parse(
    readFileSync(resolveSourceFile('world-atlas/countries-50m.json'), 'utf8'),
  ) as Parameters<typeof feature>[0];
  const countries = feature(topology, topology.objects.countries!) as FeatureCollection<
    Polygon | MultiPolygon,
    { name: string }
  >;
  return countries.features.flatMap(({ geometry, properties }) =>
    (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates).map((rings) => ({
      countryName: properties.name,
      rings: rings.filter((ring) => ring.some(([, lat]) => lat! > -89)).map(flattenRing),
    })),
  );
};
