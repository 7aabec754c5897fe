import type { ScreenPoint } from '@/domain/geodesy/map-camera';
import { normalizeSignedDeg } from '@/domain/math/angles';
import type { HorizontalPosition } from '@/domain/types';

export interface SkylineScale {
  toPoint: (position: HorizontalPosition) => ScreenPoint;
  /** Splits a path where it leaves one side of the chart for the other. */
  toPolylines: (path: HorizontalPosition[]) => ScreenPoint[][];
  skyline: ScreenPoint[];
  altitudeTicksDeg: number[];
  azimuthTicksDeg: number[];
}

export const CHART_HEIGHT = 220;

const MIN_ALTITUDE_DEG = -10;
const MIN_HEADROOM_DEG = 12;
/** A higher path leaves the chart, so that the skyline stays large enough to read. */
const MAX_HEADROOM_DEG = 40;

const listMultiples = (step: number, start: number, end: number): number[] =>
  Array.from(
    { length: Math.floor(end / step) - Math.ceil(start / step) + 1 },
    (_, index) => (Math.ceil(start / step) + index) * step,
  );

export const createSkylineScale = (
  horizonProfile: HorizontalPosition[],
  path: HorizontalPosition[],
  width: number,
): SkylineScale => {
  const startDeg = horizonProfile[0]!.azimuthDeg;
  const endDeg = horizonProfile.at(-1)!.azimuthDeg;
  const centerDeg = (startDeg + endDeg) / 2;
  const getHighestDeg = (positions: HorizontalPosition[]): number =>
    Math.max(0, ...positions.map(({ altitudeDeg }) => altitudeDeg));
  const ridgeDeg = getHighestDeg(horizonProfile);
  const topDeg = Math.min(
    ridgeDeg + MAX_HEADROOM_DEG,
    Math.max(ridgeDeg, getHighestDeg(path)) + MIN_HEADROOM_DEG,
  );

  const toUnwrappedPoint = ({ azimuthDeg, altitudeDeg }: HorizontalPosition): ScreenPoint => ({
    x: ((azimuthDeg - startDeg) / (endDeg - startDeg)) * width,
    y: ((topDeg - altitudeDeg) / (topDeg - MIN_ALTITUDE_DEG)) * CHART_HEIGHT,
  });
  const toPoint = ({ azimuthDeg, altitudeDeg }: HorizontalPosition): ScreenPoint =>
    toUnwrappedPoint({ azimuthDeg: centerDeg + normalizeSignedDeg(azimuthDeg - centerDeg), altitudeDeg });

  return {
    toPoint,
    toPolylines: (positions) => {
      const polylines: ScreenPoint[][] = [];
      for (const point of positions.map(toPoint)) {
        const previous = polylines.at(-1)?.at(-1);
        if (previous && Math.abs(point.x - previous.x) < width / 2) polylines.at(-1)!.push(point);
        else polylines.push([point]);
      }
      return polylines;
    },
    skyline: horizonProfile.map(toUnwrappedPoint),
    altitudeTicksDeg: listMultiples(topDeg > 35 ? 15 : 5, 0, topDeg - 4),
    azimuthTicksDeg: listMultiples(45, startDeg + 8, endDeg - 8),
  };
};
