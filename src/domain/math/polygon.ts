export type PlanarPoint = [x: number, y: number];

/** Returns whether the edge from `start` to `end` crosses the ray from `point` toward positive x. */
export const doesEdgeCrossRay = (start: PlanarPoint, end: PlanarPoint, point: PlanarPoint): boolean => {
  if (start[1] > point[1] === end[1] > point[1]) return false;
  const fraction = (point[1] - start[1]) / (end[1] - start[1]);
  return point[0] < start[0] + fraction * (end[0] - start[0]);
};

/** Applies the even-odd rule, so `rings` may hold several polygons and their holes in any order. */
export const isPointInRings = (point: PlanarPoint, rings: PlanarPoint[][]): boolean => {
  let isInside = false;
  for (const ring of rings) {
    let previous = ring[ring.length - 1]!;
    for (const current of ring) {
      if (doesEdgeCrossRay(current, previous, point)) isInside = !isInside;
      previous = current;
    }
  }
  return isInside;
};
