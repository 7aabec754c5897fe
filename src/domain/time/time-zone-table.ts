/** A zone index and the encoded polylines of its rings, relative to the cell's south-west corner. */
export type ZoneShape = [zoneIndex: number, ...encodedRings: string[]];

/** A zone index, a cell that a boundary crosses, or four quadrants in the order NE, NW, SW, SE. */
export type QuadtreeNode = number | { shapes: ZoneShape[] } | QuadtreeNode[];

export interface TimeZoneTable {
  zoneIds: string[];
  root: QuadtreeNode;
}

export interface Cell {
  west: number;
  south: number;
  widthDeg: number;
  heightDeg: number;
}

export const OCEAN_ZONE_INDEX = -1;

/** Decimal places of the ring coordinates: 0.001° is about 110 m. */
export const RING_PRECISION = 3;

export const ROOT_CELL: Cell = { west: -179.9999, south: -89.9999, widthDeg: 359.9998, heightDeg: 179.9998 };

export const splitCell = ({ west, south, widthDeg, heightDeg }: Cell): Cell[] => {
  const size = { widthDeg: widthDeg / 2, heightDeg: heightDeg / 2 };
  const middleLon = west + size.widthDeg;
  const middleLat = south + size.heightDeg;
  return [
    { west: middleLon, south: middleLat, ...size },
    { west, south: middleLat, ...size },
    { west, south, ...size },
    { west: middleLon, south, ...size },
  ];
};
