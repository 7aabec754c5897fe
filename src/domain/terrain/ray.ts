import { sampleGeodesic } from '../geodesy/geodesic';
import type { Coordinates } from '../types';
import type { Terrain } from './terrain';
import { computeCellSizeM, getFinestZoom, type PixelPoint, TILE_SIZE_PX, toPixelPoint } from './tiles';

/** A range of distances that is sampled at one zoom. */
export interface RaySpan {
  zoom: number;
  startM: number;
  endM: number;
}

export interface RaySegment extends RaySpan {
  start: PixelPoint;
  end: PixelPoint;
}

/** A geodesic of this length is straight in Web Mercator to a fraction of a cell. */
const MAX_SPAN_LENGTH_M = 50_000;

/** Drops one zoom level each time the distance doubles, so a cell is at most 1/128 of its distance. */
export const listRaySpans = (lat: number, lengthM: number): RaySpan[] => {
  const spans: RaySpan[] = [];
  let zoom = getFinestZoom(lat);
  for (let startM = 0; startM < lengthM;) {
    const zoomLimitM = zoom === 0 ? Infinity : TILE_SIZE_PX * computeCellSizeM(lat, zoom);
    const endM = Math.min(lengthM, zoomLimitM, startM + MAX_SPAN_LENGTH_M);
    spans.push({ zoom, startM, endM });
    if (endM === zoomLimitM) zoom--;
    startM = endM;
  }
  return spans;
};

/** Lays consecutive `spans`, which start at distance 0, along a geodesic. */
export const projectRay = (origin: Coordinates, bearingDeg: number, spans: RaySpan[]): RaySegment[] => {
  const vertices = [
    origin,
    ...sampleGeodesic(
      origin,
      bearingDeg,
      spans.map(({ endM }) => endM),
    ),
  ];
  return spans.map(({ zoom, startM, endM }, index) => ({
    zoom,
    startM,
    endM,
    start: toPixelPoint(vertices[index]!, zoom),
    end: toPixelPoint(vertices[index + 1]!, zoom),
  }));
};

/** Calls `visit` about once a cell, in order of distance. The origin is left out and the far end included. */
export const walkRay = (
  terrain: Terrain,
  segments: RaySegment[],
  visit: (distanceM: number, elevationM: number) => void,
): void => {
  for (const { zoom, startM, endM, start, end } of segments) {
    const sampleElevationM = terrain.createSampler(zoom);
    const { x, y } = start;
    const spanX = end.x - x;
    const spanY = end.y - y;
    const stepCount = Math.max(1, Math.ceil(Math.hypot(spanX, spanY)));
    for (let step = 1; step <= stepCount; step++) {
      const fraction = step / stepCount;
      visit(
        startM + (endM - startM) * fraction,
        sampleElevationM(x + spanX * fraction, y + spanY * fraction),
      );
    }
  }
};
