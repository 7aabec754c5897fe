import type { ScreenRect } from '../geodesy/map-camera';

export const doRectsOverlap = (a: ScreenRect, b: ScreenRect): boolean => {
  'worklet';
  return a.x < b.x + b.width && b.x < a.x + a.width && a.y < b.y + b.height && b.y < a.y + a.height;
};
