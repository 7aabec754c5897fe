import { getWorldSizePx } from '@/domain/geodesy/map-camera';
import { toMercator } from '@/domain/geodesy/web-mercator';
import type { TrackPoint } from '@/domain/shot/observer-track';
import type { Coordinates } from '@/domain/types';

const MIN_SPACING_PX = 68;
/** Each label is a native view, and a map holds about 100 of those. */
const MAX_LABEL_COUNT = 14;

/** Chooses the points that get a time label: those nearest the pin that are clear of each other and of the subject. */
export const chooseLabeledPoints = (
  points: TrackPoint[],
  pin: Coordinates,
  subject: Coordinates,
  zoom: number,
): TrackPoint[] => {
  const measureGapPx = (a: Coordinates, b: Coordinates): number => {
    const [start, end] = [toMercator(a), toMercator(b)];
    return Math.hypot(end.x - start.x, end.y - start.y) * getWorldSizePx(zoom);
  };
  const candidates = points
    .map((point) => ({ point, gapPx: measureGapPx(point, pin) }))
    .sort((a, b) => a.gapPx - b.gapPx);

  const labeledPoints: TrackPoint[] = [];
  for (const { point, gapPx } of candidates) {
    // The pin's drawing covers a label near it, but not the one below its own point.
    if (gapPx > 0 && gapPx < MIN_SPACING_PX) continue;
    if (labeledPoints.length === MAX_LABEL_COUNT) break;
    if ([subject, ...labeledPoints].every((other) => measureGapPx(point, other) >= MIN_SPACING_PX))
      labeledPoints.push(point);
  }
  return labeledPoints;
};
