import { readFileSync } from 'node:fs';

import { encode } from '@mapbox/polyline';
import type { FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';
import { feature } from 'topojson-client';

import { normalizeSignedDeg } from '@/domain/math/angles';

import { resolveSourceFile, writeAsset } from './asset-files';

const PRECISION = 2;

/** The source is spherical. Continues longitudes across the antimeridian, and closes Antarctica over the pole. */
const flattenRing = (ring: Position[]): [number, number][] => {
  let lon = ring[0]![0]!;
  const points = ring.map(([sourceLon, lat]): [number, number] => [
    (lon += normalizeSignedDeg(sourceLon! - lon)),
    lat!,
  ]);
  const start = points[0]!;
  return Math.abs(lon - start[0]) < 180 ? points : [...points, [lon, -90], [start[0], -90], start];
};

const topology = JSON.parse(
  readFileSync(resolveSourceFile('world-atlas/countries-50m.json'), 'utf8'),
) as Parameters<typeof feature>[0];
const countries = feature(topology, topology.objects.countries!) as FeatureCollection<Polygon | MultiPolygon>;
const polygons = countries.features
  .flatMap(({ geometry }) => (geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates))
  .map((rings) =>
    rings
      .filter((ring) => ring.some(([, lat]) => lat! > -89))
      .map((ring) => encode(flattenRing(ring), PRECISION)),
  );

writeAsset('assets/data/world-outline.json', JSON.stringify({ precision: PRECISION, polygons }));
