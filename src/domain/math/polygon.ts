export type PlanarPoint = [x: number, y: number];

/** Applies the even-odd rule, so `rings` may hold several polygons and their holes in any order. */
export const isPointInRings = ([x, y]: PlanarPoint, rings: PlanarPoint[][]): boolean => {
  let isInside = false;
  for (const ring of rings) {
    let previous = ring[ring.length - 1]!;
    for (const current of ring) {
      if (current[1] > y !== previous[1] > y) {
        const fraction = (y - current[1]) / (previous[1] - current[1]);
        if (x < current[0] + fraction * (previous[0] - current[0])) isInside = !isInside;
      }
      previous = current;
    }
  }
  return isInside;
};
