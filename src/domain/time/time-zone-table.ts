/**
 * A quadtree in flat lists, which Hermes compiles far faster than nested literals. A node is a zone index,
 * or a reference past the end of `zoneIds`: first to `boundaryCells`, then to the branches.
 */
export interface TimeZoneTable {
  zoneIds: string[];
  /**
   * Cells that a boundary crosses. Each lists shapes, separated by ";". A shape is a zone index followed by the
   * encoded polylines of its rings, separated by spaces and relative to the cell's south-west corner.
   */
  boundaryCells: string[];
  /** Four nodes for each branch, in the order NE, NW, SW, SE. */
  branchNodes: number[];
  rootNode: number;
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

/** Quadrants are numbered NE, NW, SW, SE. */
export const getQuadrantCell = ({ west, south, widthDeg, heightDeg }: Cell, quadrantIndex: number): Cell => ({
  west: quadrantIndex === 0 || quadrantIndex === 3 ? west + widthDeg / 2 : west,
  south: quadrantIndex < 2 ? south + heightDeg / 2 : south,
  widthDeg: widthDeg / 2,
  heightDeg: heightDeg / 2,
});
