import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

import { encode } from '@mapbox/polyline';
import { simplify } from '@turf/simplify';
import type { Feature, FeatureCollection, MultiPolygon, Polygon, Position } from 'geojson';

import {
  type Cell,
  getQuadrantCell,
  OCEAN_ZONE_INDEX,
  RING_PRECISION,
  ROOT_CELL,
  type TimeZoneTable,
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

const encodeBoundaryCell = (bytes: Uint8Array, cell: Cell): string => {
  const features = geobuf.decode(new Pbf(bytes)).features as ZoneFeature[];
  // In a cell without ocean the last zone is the remainder, which leaves no gap between simplified borders.
  const coveredArea = features.reduce((sum, feature) => sum + computeArea(feature), 0);
  const hasOcean = coveredArea < MIN_FULL_COVERAGE_FRACTION * cell.widthDeg * cell.heightDeg;
  return features
    .map((feature) => {
      const rings = hasOcean || feature !== features.at(-1) ? getPolygons(feature).flat() : [];
      return [
        index.timezones.indexOf(feature.properties.tzid),
        ...rings.map((ring) => encodeRing(ring, cell)),
      ].join(' ');
    })
    .join(';');
};

const getQuadrants = (node: Exclude<SourceNode, number[] | { pos: number }>): (SourceNode | undefined)[] => [
  node.a,
  node.b,
  node.c,
  node.d,
];

const countBoundaryCells = (node: SourceNode | undefined): number => {
  if (!node || Array.isArray(node)) return 0;
  return 'pos' in node
    ? 1
    : getQuadrants(node).reduce((sum, quadrant) => sum + countBoundaryCells(quadrant), 0);
};

const firstBranchNode = index.timezones.length + countBoundaryCells(index.lookup);
const boundaryCells: string[] = [];
const branchNodes: number[] = [];

const appendNode = (node: SourceNode | undefined, cell: Cell): number => {
  if (!node) return OCEAN_ZONE_INDEX;
  if (Array.isArray(node)) return node[0]!;
  if ('pos' in node) {
    boundaryCells.push(encodeBoundaryCell(geometryBytes.subarray(node.pos, node.pos + node.len), cell));
    return index.timezones.length + boundaryCells.length - 1;
  }
  branchNodes.push(
    ...getQuadrants(node).map((quadrant, quadrantIndex) =>
      appendNode(quadrant, getQuadrantCell(cell, quadrantIndex)),
    ),
  );
  return firstBranchNode + branchNodes.length / 4 - 1;
};

const rootNode = appendNode(index.lookup, ROOT_CELL);
const table: TimeZoneTable = { zoneIds: index.timezones, boundaryCells, branchNodes, rootNode };
writeAsset('assets/data/time-zones.json', JSON.stringify(table));
