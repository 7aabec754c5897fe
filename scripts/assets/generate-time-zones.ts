import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { encode } from '@mapbox/polyline';
import { simplify } from '@turf/simplify';
import type { Feature, FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';

import {
  type Cell,
  OCEAN_ZONE_INDEX,
  type QuadtreeNode,
  RING_PRECISION,
  ROOT_CELL,
  splitCell,
  type TimeZoneTable,
  type ZoneShape,
} from '@/domain/time/time-zone-table';

import { resolveSourceFile, writeAsset } from './asset-files';

/** A node of geo-tz's index: zone indexes, a slice of the geobuf file, or quadrants. */
type SourceNode = number[] | { pos: number; len: number } | { [Key in 'a' | 'b' | 'c' | 'd']?: SourceNode };
type ZoneFeature = Feature<Polygon | MultiPolygon, { tzid: string }>;

const SIMPLIFY_TOLERANCE_DEG = 0.0015;
const MIN_FULL_COVERAGE_FRACTION = 0.9999;

const requireFromGeoTz = createRequire(resolveSourceFile('geo-tz/package.json'));
const Pbf = requireFromGeoTz('pbf') as new (bytes: Uint8Array) => object;
const geobuf = requireFromGeoTz('geobuf') as { decode: (pbf: object) => FeatureCollection };

const index = JSON.parse(
  readFileSync(resolveSourceFile('geo-tz/data/timezones.geojson.index.json'), 'utf8'),
) as {
  timezones: string[];
  lookup: SourceNode;
};
const geometryBytes = readFileSync(resolveSourceFile('geo-tz/data/timezones.geojson.geo.dat'));

const getPolygons = ({ geometry }: ZoneFeature): Position[][][] =>
  geometry.type === 'Polygon' ? [geometry.coordinates] : geometry.coordinates;

const computeRingArea = (ring: Position[]): number =>
  Math.abs(ring.slice(1).reduce((sum, [x, y], i) => sum + ring[i]![0]! * y! - x! * ring[i]![1]!, 0)) / 2;

const computeArea = (feature: ZoneFeature): number =>
  getPolygons(feature)
    .flatMap((rings) => rings.map((ring, ringIndex) => (ringIndex === 0 ? 1 : -1) * computeRingArea(ring)))
    .reduce((sum, area) => sum + area, 0);

const encodeRing = (ring: Position[], cell: Cell): string => {
  const line = simplify(
    { type: 'LineString' as const, coordinates: ring },
    { tolerance: SIMPLIFY_TOLERANCE_DEG, highQuality: true },
  );
  const points = line.coordinates
    .slice(1)
    .map(([lon, lat]): [number, number] => [lon! - cell.west, lat! - cell.south]);
  return encode(points, RING_PRECISION);
};

const convertLeaf = (bytes: Uint8Array, cell: Cell): QuadtreeNode => {
  const features = geobuf.decode(new Pbf(bytes)).features as ZoneFeature[];
  const shapes = features.map((feature): ZoneShape => [
    index.timezones.indexOf(feature.properties.tzid),
    ...getPolygons(feature)
      .flat()
      .map((ring) => encodeRing(ring, cell)),
  ]);

  // In a cell without ocean the last zone is the remainder, which leaves no gap between simplified borders.
  const coveredArea = features.reduce((sum, feature) => sum + computeArea(feature), 0);
  if (coveredArea >= MIN_FULL_COVERAGE_FRACTION * cell.widthDeg * cell.heightDeg)
    shapes.push([shapes.pop()![0]]);
  return { shapes };
};

const convertNode = (node: SourceNode | undefined, cell: Cell): QuadtreeNode => {
  if (!node) return OCEAN_ZONE_INDEX;
  if (Array.isArray(node)) return node[0]!;
  if ('pos' in node) return convertLeaf(geometryBytes.subarray(node.pos, node.pos + node.len), cell);
  const quadrants = [node.a, node.b, node.c, node.d];
  return splitCell(cell).map((quadrantCell, quadrantIndex) =>
    convertNode(quadrants[quadrantIndex], quadrantCell),
  );
};

const table: TimeZoneTable = { zoneIds: index.timezones, root: convertNode(index.lookup, ROOT_CELL) };
writeAsset('assets/data/time-zones.json', JSON.stringify(table));
