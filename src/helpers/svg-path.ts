import type { ScreenPoint } from '@/domain/geodesy/map-camera';

/** Returns the path data of a polyline. */
export const toSvgPath = (points: ScreenPoint[]): string =>
  points
    .map(
      ({ x, y }, index) => `${index === 0 ? 'M' : 'L'}${Math.round(x * 10) / 10} ${Math.round(y * 10) / 10}`,
    )
    .join('');
