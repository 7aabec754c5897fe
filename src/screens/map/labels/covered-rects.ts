import {
  getClearArea,
  type MapCamera,
  projectToViewport,
  type ScreenRect,
  type Viewport,
} from '@/domain/geodesy/map-camera';
import { translateRect } from '@/domain/math/rect';
import type { Coordinates } from '@/domain/types';

export interface MapFrame {
  camera: MapCamera;
  viewport: Viewport;
}

/** What a label on the map must not overlap. */
export interface LabelObstacles {
  pins: Coordinates[];
  /** Relative to the viewport's clear area. */
  controlRects: ScreenRect[];
}

/** Relative to the pin's tip. */
const PIN_RECT: ScreenRect = { x: -15, y: -40, width: 30, height: 42 };

/** The scale bar, and the provider's logo and credit, relative to the clear area's bottom left corner. */
const ORNAMENT_RECTS: ScreenRect[] = [
  { x: 0, y: -54, width: 98, height: 20 },
  { x: 0, y: -34, width: 165, height: 34 },
];

/** Returns the rectangles of the viewport that pins, controls and ornaments cover. */
export const listCoveredRects = (
  { camera, viewport }: MapFrame,
  { pins, controlRects }: LabelObstacles,
): ScreenRect[] => {
  const area = getClearArea(viewport);
  return [
    ...pins.map((pin) => translateRect(PIN_RECT, projectToViewport(camera, viewport, pin))),
    ...controlRects.map((rect) => translateRect(rect, area)),
    ...ORNAMENT_RECTS.map((rect) => translateRect(rect, { x: area.x, y: area.y + area.height })),
  ];
};
