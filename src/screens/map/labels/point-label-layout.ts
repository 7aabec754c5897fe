import { getClearArea, projectToViewport, type ScreenRect } from '@/domain/geodesy/map-camera';
import { reserveRect, translateRect } from '@/domain/math/rect';
import type { Coordinates } from '@/domain/types';

import type { MapFrame } from './covered-rects';

/** Each label is a native view, and a map holds about 100 of those. */
const MAX_LABEL_COUNT = 24;

/**
 * Returns the points whose labels are in view, and clear of `occupiedRects` and of each other.
 * Earlier points take precedence. `getLabelRect` is relative to the point.
 */
export const selectLabeledPoints = <Point extends Coordinates>(
  { camera, viewport }: MapFrame,
  points: Point[],
  getLabelRect: (point: Point) => ScreenRect,
  occupiedRects: ScreenRect[],
): Point[] => {
  const area = getClearArea(viewport);
  const reservedRects = [...occupiedRects];
  const labeledPoints: Point[] = [];
  for (const point of points) {
    if (labeledPoints.length === MAX_LABEL_COUNT) break;
    const rect = translateRect(getLabelRect(point), projectToViewport(camera, viewport, point));
    if (reserveRect(rect, area, reservedRects)) labeledPoints.push(point);
  }
  return labeledPoints;
};
