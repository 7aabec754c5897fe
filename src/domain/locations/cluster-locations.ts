import { getWorldSizePx } from '../geodesy/map-camera';
import { type MercatorPoint, toMercator } from '../geodesy/web-mercator';
import type { Location } from './location';

export const CLUSTER_RADIUS_PX = 48;

/** From this zoom on, only markers that would hide each other are merged. */
export const MAX_CLUSTER_ZOOM = 18;
const MARKER_RADIUS_PX = 8;

export interface ProjectedLocation extends MercatorPoint {
  location: Location;
}

/** A square part of the map. */
export interface ClusterWindow {
  center: MercatorPoint;
  zoom: number;
  halfSizePx: number;
}

export interface LocationCluster {
  /** The cluster is drawn at its first member. */
  members: [Location, ...Location[]];
  /** The offset from the window's center. */
  xPx: number;
  yPx: number;
}

const NEIGHBOR_OFFSETS = [-1, 0, 1].flatMap((column) => [-1, 0, 1].map((row) => ({ column, row })));

export const projectLocations = (locations: Location[]): ProjectedLocation[] =>
  locations.map((location) => {
    const { x, y } = toMercator(location);
    return { x, y, location };
  });

/**
 * Groups the locations inside `window` in one pass, so that no two clusters are closer than the radius.
 * The map's own clustering is not used, because it can label a cluster only with remote glyphs.
 */
export const clusterLocations = (
  points: ProjectedLocation[],
  { center, zoom, halfSizePx }: ClusterWindow,
): LocationCluster[] => {
  const worldSizePx = getWorldSizePx(zoom);
  const radiusPx = zoom < MAX_CLUSTER_ZOOM ? CLUSTER_RADIUS_PX : MARKER_RADIUS_PX;
  const rowStride = Math.ceil(worldSizePx / radiusPx) + 2;
  const clustersByCell = new Map<number, LocationCluster>();

  const findNearbyCluster = (cell: number, xPx: number, yPx: number): LocationCluster | undefined => {
    for (const { column, row } of NEIGHBOR_OFFSETS) {
      const cluster = clustersByCell.get(cell + row * rowStride + column);
      if (cluster && Math.hypot(cluster.xPx - xPx, cluster.yPx - yPx) < radiusPx) return cluster;
    }
    return undefined;
  };

  for (const { x, y, location } of points) {
    const yPx = (y - center.y) * worldSizePx;
    if (yPx > halfSizePx || yPx < -halfSizePx) continue;
    const xPx = (x - center.x - Math.round(x - center.x)) * worldSizePx;
    if (xPx > halfSizePx || xPx < -halfSizePx) continue;

    // Cells are fixed to the world, so that panning does not regroup the markers on screen.
    const cell =
      Math.floor((y * worldSizePx) / radiusPx) * rowStride + Math.floor((x * worldSizePx) / radiusPx);
    const cluster = clustersByCell.get(cell) ?? findNearbyCluster(cell, xPx, yPx);
    if (cluster) cluster.members.push(location);
    else clustersByCell.set(cell, { members: [location], xPx, yPx });
  }
  return [...clustersByCell.values()];
};
