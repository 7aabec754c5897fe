import { decode } from '@mapbox/polyline';

import timeZoneTableJson from '../../../assets/data/time-zones.json';
import { clamp } from '../math/numbers';
import { isPointInRings, type PlanarPoint } from '../math/polygon';
import type { Coordinates } from '../types';
import {
  type Cell,
  OCEAN_ZONE_INDEX,
  RING_PRECISION,
  ROOT_CELL,
  splitCell,
  type TimeZoneTable,
} from './time-zone-table';

/** Keeps a point off the cell's edges, which rounding moves by up to half a ring unit. */
const EDGE_MARGIN_DEG = 10 ** -RING_PRECISION;

const findShapeZoneIndex = (boundaryCell: string, cell: Cell, { lat, lon }: Coordinates): number => {
  const point: PlanarPoint = [
    clamp(lon - cell.west, EDGE_MARGIN_DEG, cell.widthDeg - EDGE_MARGIN_DEG),
    clamp(lat - cell.south, EDGE_MARGIN_DEG, cell.heightDeg - EDGE_MARGIN_DEG),
  ];
  for (const shape of boundaryCell.split(';')) {
    const [zoneIndex, ...encodedRings] = shape.split(' ');
    const rings = encodedRings.map((encodedRing) => decode(encodedRing, RING_PRECISION));
    // A shape without rings is the remainder of the cell.
    if (rings.length === 0 || isPointInRings(point, rings)) return Number(zoneIndex);
  }
  return OCEAN_ZONE_INDEX;
};

const findZoneIndex = (table: TimeZoneTable, node: number, cell: Cell, coordinates: Coordinates): number => {
  const boundaryIndex = node - table.zoneIds.length;
  const branchIndex = boundaryIndex - table.boundaryCells.length;
  if (boundaryIndex < 0) return node;
  if (branchIndex < 0) return findShapeZoneIndex(table.boundaryCells[boundaryIndex]!, cell, coordinates);

  const isEast = coordinates.lon >= cell.west + cell.widthDeg / 2;
  const isNorth = coordinates.lat >= cell.south + cell.heightDeg / 2;
  const [eastIndex, westIndex] = isNorth ? [0, 1] : [3, 2];
  const quadrantIndex = isEast ? eastIndex : westIndex;
  return findZoneIndex(
    table,
    table.branchNodes[4 * branchIndex + quadrantIndex]!,
    splitCell(cell)[quadrantIndex]!,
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
