import { getClearArea, type MapCamera, type ScreenPoint, type Viewport } from '@/domain/geodesy/map-camera';
import { toRadians } from '@/domain/math/angles';
import { clamp } from '@/domain/math/numbers';
import type { HorizontalPosition } from '@/domain/types';

export interface RingView extends Pick<MapCamera, 'bearingDeg' | 'pitchDeg'> {
  radiusPx: number;
}

export const computeRingRadiusPx = (viewport: Viewport): number => {
  const { width, height } = getClearArea(viewport);
  return Math.round(clamp(Math.min(width * 0.28, height * 0.33), 52, 170));
};

/** Projects a direction on a dome over the pin orthographically, as an offset from the pin. */
export const projectOntoRing = (
  { azimuthDeg, altitudeDeg }: HorizontalPosition,
  { radiusPx, bearingDeg, pitchDeg }: RingView,
): ScreenPoint => {
  const groundRadiusPx = radiusPx * Math.cos(toRadians(altitudeDeg));
  const heightPx = radiusPx * Math.sin(toRadians(altitudeDeg));
  const angleRad = toRadians(azimuthDeg - bearingDeg);
  return {
    x: groundRadiusPx * Math.sin(angleRad),
    y:
      -groundRadiusPx * Math.cos(angleRad) * Math.cos(toRadians(pitchDeg)) -
      heightPx * Math.sin(toRadians(pitchDeg)),
  };
};
