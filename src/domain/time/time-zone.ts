import { decode } from '@mapbox/polyline';
import { LRUCache } from 'lru-cache';

import timeZoneTableJson from '../../../assets/data/time-zones.json';
import { clamp } from '../math/numbers';
import { isPointInRings, type PlanarPoint } from '../math/polygon';
import type { Coordinates } from '../types';
import {
  type Cell,
  getQuadrantCell,
  OCEAN_ZONE_INDEX,
  RING_PRECISION,
  ROOT_CELL,
  type TimeZoneTable,
} from './time-zone-table';

/** Keeps a point off the cell's edges, which rounding moves by up to half a ring unit. */
const EDGE_MARGIN_DEG = 10 ** -RING_PRECISION;

interface ZoneShape {
  zoneIndex: number;
  /** A shape without rings is the remainder of its cell. */
  rings: PlanarPoint[][];
}

/** A drag or an import visits the same cells many times. */
const decodedCells = new LRUCache<number, ZoneShape[]>({ max: 512 });

const getCellShapes = (table: TimeZoneTable, boundaryIndex: number): ZoneShape[] => {
  const cachedShapes = decodedCells.get(boundaryIndex);
  if (cachedShapes) return cachedShapes;
  const shapes = table.boundaryCells[boundaryIndex]!.split(';').map((shape) => {
    const [zoneIndex, ...encodedRings] = shape.split(' ');
    return { zoneIndex: Number(zoneIndex), rings: encodedRings.map((ring) => decode(ring, RING_PRECISION)) };
  });
  decodedCells.set(boundaryIndex, shapes);
  return shapes;
};

const findShapeZoneIndex = (shapes: ZoneShape[], cell: Cell, { lat, lon }: Coordinates): number => {
  const point: PlanarPoint = [
    clamp(lon - cell.west, EDGE_MARGIN_DEG, cell.widthDeg - EDGE_MARGIN_DEG),
    clamp(lat - cell.south, EDGE_MARGIN_DEG, cell.heightDeg - EDGE_MARGIN_DEG),
  ];
  return (
    shapes.find(({ rings }) => rings.length === 0 || isPointInRings(point, rings))?.zoneIndex ??
    OCEAN_ZONE_INDEX
  );
};

const findZoneIndex = (table: TimeZoneTable, node: number, cell: Cell, coordinates: Coordinates): number => {
  const boundaryIndex = node - table.zoneIds.length;
  const branchIndex = boundaryIndex - table.boundaryCells.length;
  if (boundaryIndex < 0) return node;
  if (branchIndex < 0) return findShapeZoneIndex(getCellShapes(table, boundaryIndex), cell, coordinates);

  const isEast = coordinates.lon >= cell.west + cell.widthDeg / 2;
  const isNorth = coordinates.lat >= cell.south + cell.heightDeg / 2;
  const quadrantIndex = isNorth ? Number(!isEast) : 2 + Number(isEast);
  return findZoneIndex(
    table,
    table.branchNodes[4 * branchIndex + quadrantIndex]!,
    getQuadrantCell(cell, quadrantIndex),
    coordinates,
  );
};

/** The signs of Etc/GMT identifiers are inverted: Etc/GMT-2 is two hours east of Greenwich. */
const getNauticalZoneId = (lon: number): string => {
  const offsetHours = Math.round(lon / 15);
  if (offsetHours === 0) return 'Etc/GMT';
  return `Etc/GMT${offsetHours > 0 ? '-' : '+'}${Math.abs(offsetHours)}`;
};

/** Returns the IANA identifier from the bundled boundaries, or the nautical zone at sea. */
export const findTimeZoneId = (coordinates: Coordinates): string => {
  const table: TimeZoneTable = timeZoneTableJson;
  return (
    table.zoneIds[findZoneIndex(table, table.rootNode, ROOT_CELL, coordinates)] ??
    getNauticalZoneId(coordinates.lon)
  );
};
