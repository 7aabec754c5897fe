import { buildLocation } from '../../../test/builders/location';
import { toMercator } from '../geodesy/web-mercator';
import { CLUSTER_RADIUS_PX, clusterLocations, projectLocations } from './cluster-locations';

/** 400 points, 111 m apart. */
const GRID = Array.from({ length: 400 }, (_, index) => ({
  lat: (index % 20) / 1000,
  lon: Math.floor(index / 20) / 1000,
}));

const clusterPoints = (points, zoom, halfSizePx = Infinity) =>
  clusterLocations(projectLocations(points.map(buildLocation)), {
    center: toMercator(points[0]),
    zoom,
    halfSizePx,
  });

describe('clusterLocations', () => {
  it.each([0, 12, 14, 20])('puts each location in one cluster at zoom %d', (zoom) => {
    expect(clusterPoints(GRID, zoom).flatMap(({ members }) => members)).toHaveLength(GRID.length);
  });

  it('keeps clusters a radius apart', () => {
    const clusters = clusterPoints(GRID, 13);
    const distancesPx = clusters.flatMap((first, index) =>
      clusters.slice(index + 1).map((second) => Math.hypot(first.xPx - second.xPx, first.yPx - second.yPx)),
    );
    expect(Math.min(...distancesPx)).toBeGreaterThanOrEqual(CLUSTER_RADIUS_PX);
  });

  it('separates every location when zoomed in', () => {
    expect(clusterPoints(GRID, 17)).toHaveLength(GRID.length);
  });

  it('keeps only what is in the window, across the antimeridian too', () => {
    const points = [179.99, -179.99, 170].map((lon) => ({ lat: 0, lon }));
    expect(clusterPoints(points, 12, 500).map(({ members }) => members[0].lon)).toEqual([179.99, -179.99]);
  });
});
