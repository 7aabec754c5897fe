import {
  getClearArea,
  type MapCamera,
  projectToViewport,
  type ScreenRect,
  type Viewport,
} from '@/domain/geodesy/map-camera';
import { doRectsOverlap } from '@/domain/math/rect';
import type { Coordinates } from '@/domain/types';

import { computeRingRadiusPx, projectOntoRing } from './ring-geometry';

const LABEL_HEIGHT_PX = 26;

/** Distances from the pin to try, as multiples of the ring's radius, in order of preference. */
const RADIUS_FACTORS = [1.36, 1.2, 1.7, 2.05, 1, 0.78, 2.4, 0.56];

interface LabelLayoutInput {
  pin: Coordinates;
  azimuthsDeg: number[];
  labelWidthPx: number;
  camera: MapCamera;
  viewport: Viewport;
  /** Relative to the viewport's clear area. */
  controlRects: ScreenRect[];
}

/** Returns each label's distance along its line in pixels, or null when no free position is in view. */
export const layOutLabels = ({
  pin,
  azimuthsDeg,
  labelWidthPx,
  camera,
  viewport,
  controlRects,
}: LabelLayoutInput): (number | null)[] => {
  const area = getClearArea(viewport);
  const pinPoint = projectToViewport(camera, viewport, pin);
  const origin = { x: pinPoint.x - area.x, y: pinPoint.y - area.y };
  const occupiedRects = [...controlRects, { x: origin.x - 14, y: origin.y - 38, width: 28, height: 38 }];
  const isFree = (rect: ScreenRect): boolean =>
    rect.x >= 0 &&
    rect.y >= 0 &&
    rect.x + rect.width <= area.width &&
    rect.y + rect.height <= area.height &&
    !occupiedRects.some((occupied) => doRectsOverlap(rect, occupied));

  return azimuthsDeg.map((azimuthDeg) => {
    for (const factor of RADIUS_FACTORS) {
      const radiusPx = factor * computeRingRadiusPx(viewport);
      const offset = projectOntoRing({ azimuthDeg, altitudeDeg: 0 }, { ...camera, radiusPx });
      const rect = {
        x: origin.x + offset.x - labelWidthPx / 2,
        y: origin.y + offset.y - LABEL_HEIGHT_PX / 2,
        width: labelWidthPx,
        height: LABEL_HEIGHT_PX,
      };
      if (isFree(rect)) {
        occupiedRects.push(rect);
        return radiusPx;
      }
    }
    return null;
  });
};
