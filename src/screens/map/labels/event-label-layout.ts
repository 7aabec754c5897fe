import { getClearArea, projectToViewport, type ScreenRect } from '@/domain/geodesy/map-camera';
import { reserveRect, translateRect } from '@/domain/math/rect';
import type { Coordinates } from '@/domain/types';

import { computeRingRadiusPx, projectOntoRing } from '../overlays/ring-geometry';
import { type LabelObstacles, listCoveredRects, type MapFrame } from './covered-rects';

const LABEL_HEIGHT_PX = 26;

/**
 * Distances from the pin to try, as multiples of the ring's radius, in order of preference.
 * A label on the ring is the last resort, because it covers a body that is rising or setting.
 */
const RADIUS_FACTORS = [1.36, 1.2, 1.7, 2.05, 2.4, 0.62, 0.8, 1];

export interface EventLabelInput {
  pin: Coordinates;
  azimuthsDeg: number[];
  labelWidthPx: number;
  obstacles: LabelObstacles;
}

interface EventLabelLayout {
  /** Each label's distance along its line, or null when no free position is in view. */
  radiiPx: (number | null)[];
  /** The obstacles and the labels. */
  occupiedRects: ScreenRect[];
}

export const layOutEventLabels = (
  frame: MapFrame,
  { pin, azimuthsDeg, labelWidthPx, obstacles }: EventLabelInput,
): EventLabelLayout => {
  const { camera, viewport } = frame;
  const area = getClearArea(viewport);
  const occupiedRects = listCoveredRects(frame, obstacles);
  const rectAtPin = translateRect(
    { x: -labelWidthPx / 2, y: -LABEL_HEIGHT_PX / 2, width: labelWidthPx, height: LABEL_HEIGHT_PX },
    projectToViewport(camera, viewport, pin),
  );

  const radiiPx = azimuthsDeg.map((azimuthDeg) => {
    for (const factor of RADIUS_FACTORS) {
      const radiusPx = factor * computeRingRadiusPx(viewport);
      const offset = projectOntoRing({ azimuthDeg, altitudeDeg: 0 }, { ...camera, radiusPx });
      if (reserveRect(translateRect(rectAtPin, offset), area, occupiedRects)) return radiusPx;
    }
    return null;
  });
  return { radiiPx, occupiedRects };
};
