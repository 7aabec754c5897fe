import type { ScreenPoint, ScreenRect } from '../geodesy/map-camera';

const doRectsOverlap = (a: ScreenRect, b: ScreenRect): boolean => {
  'worklet';
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
};

export const translateRect = ({ x, y, width, height }: ScreenRect, offset: ScreenPoint): ScreenRect => ({
  x: x + offset.x,
  y: y + offset.y,
  width,
  height,
});

/** Adds `rect` to `occupiedRects` and returns true, if it lies inside `area` and overlaps none of them. */
export const reserveRect = (rect: ScreenRect, area: ScreenRect, occupiedRects: ScreenRect[]): boolean => {
  'worklet';
  const isInside =
    rect.x >= area.x &&
    rect.y >= area.y &&
    rect.x + rect.width <= area.x + area.width &&
    rect.y + rect.height <= area.y + area.height;
  if (!isInside || occupiedRects.some((occupied) => doRectsOverlap(rect, occupied))) return false;
  occupiedRects.push(rect);
  return true;
};
