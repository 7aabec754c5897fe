import type { ScreenPoint, ScreenRect } from '../geodesy/map-camera';
import { reserveRect } from '../math/rect';

const LABEL_HEIGHT_PX = 15;

/**
 * Returns the first free rectangle at `gapPx` from `point` (right, left, below, above), and adds it to
 * `occupiedRects`. Returns null when none is free inside `size`.
 */
export const placeLabel = (
  point: ScreenPoint,
  width: number,
  gapPx: number,
  size: Pick<ScreenRect, 'width' | 'height'>,
  occupiedRects: ScreenRect[],
): ScreenRect | null => {
  'worklet';
  const centeredX = point.x - width / 2;
  const centeredY = point.y - LABEL_HEIGHT_PX / 2;
  const corners = [
    { x: point.x + gapPx, y: centeredY },
    { x: point.x - gapPx - width, y: centeredY },
    { x: centeredX, y: point.y + gapPx },
    { x: centeredX, y: point.y - gapPx - LABEL_HEIGHT_PX },
  ];

  const area = { x: 0, y: 0, width: size.width, height: size.height };
  for (const { x, y } of corners) {
    const rect = { x, y, width, height: LABEL_HEIGHT_PX };
    if (reserveRect(rect, area, occupiedRects)) return rect;
  }
  return null;
};
