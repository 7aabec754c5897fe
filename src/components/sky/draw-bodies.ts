import type { ScreenPoint } from '@/domain/geodesy/map-camera';
import { toDegrees } from '@/domain/math/angles';
import { combineAxes } from '@/domain/math/vector';
import { projectOntoSky } from '@/domain/sky/sky-camera';
import type { SkyState } from '@/domain/sky/sky-state';
import type { Body } from '@/domain/types';

import { drawLines, preparePaint, type SkyPainter } from './sky-painter';

export const BODY_RADIUS_PX = 10;

const ORIGIN = { x: 0, y: 0, z: 0 };

/** Draws the phase with its lit limb toward the sun. */
const drawMoon = (painter: SkyPainter, point: ScreenPoint, state: SkyState): void => {
  'worklet';
  const { canvas, camera } = painter;
  const { moon, sun } = state.bodies;
  const sunward = projectOntoSky(
    camera,
    combineAxes({ x: 1, y: 0.01, z: 0 }, moon.direction, sun.direction, ORIGIN),
  );
  const sunwardPoint = sunward ?? point;
  const terminatorRadiusPx = BODY_RADIUS_PX * Math.abs(1 - 2 * state.moonIlluminationFraction);
  const disc = {
    x: -BODY_RADIUS_PX,
    y: -BODY_RADIUS_PX,
    width: 2 * BODY_RADIUS_PX,
    height: 2 * BODY_RADIUS_PX,
  };

  canvas.save();
  canvas.translate(point.x, point.y);
  canvas.rotate(toDegrees(Math.atan2(sunwardPoint.y - point.y, sunwardPoint.x - point.x)), 0, 0);
  canvas.drawOval(disc, preparePaint(painter, 'raised', 1, 0));
  canvas.drawArc(disc, -90, 180, true, preparePaint(painter, 'moon', 1, 0));
  canvas.drawOval(
    { ...disc, x: -terminatorRadiusPx, width: 2 * terminatorRadiusPx },
    preparePaint(painter, state.moonIlluminationFraction > 0.5 ? 'moon' : 'raised', 1, 0),
  );
  canvas.drawOval(disc, preparePaint(painter, 'moon', 0.6, 1));
  canvas.restore();
};

/** Continues the map's line under the dome, from the pin to the horizon. */
const drawGroundLine = (painter: SkyPainter, { x, y }: ScreenPoint, isUp: boolean): void => {
  'worklet';
  const length = Math.hypot(x, y);
  if (length === 0) return;
  const lineEnds = [ORIGIN, { x: x / length, y: y / length, z: 0 }].map((direction) =>
    projectOntoSky(painter.camera, direction)!,
  );
  drawLines(painter, lineEnds, preparePaint(painter, 'galacticCenter', isUp ? 1 : 0.3, 2));
};

/** Draws a body's marker. Returns its position, or null when it is not drawn. */
export const drawBody = (painter: SkyPainter, body: Body, state: SkyState): ScreenPoint | null => {
  'worklet';
  const { canvas, camera } = painter;
  const { direction, isUp } = state.bodies[body];
  const isDome = camera.projection === 'dome';
  if (isDome && body === 'galacticCenter') drawGroundLine(painter, direction, isUp);
  const point = isDome && !isUp ? null : projectOntoSky(camera, direction);
  if (!point) return null;

  const { x, y } = point;
  if (!isUp || body === 'galacticCenter') {
    canvas.drawCircle(x, y, BODY_RADIUS_PX, preparePaint(painter, 'input', 0.4, 4));
    canvas.drawCircle(x, y, BODY_RADIUS_PX, preparePaint(painter, body, isUp ? 1 : 0.6, 2));
  } else {
    canvas.drawCircle(x, y, 1.7 * BODY_RADIUS_PX, preparePaint(painter, body, 0.22, 0));
    if (body === 'moon') drawMoon(painter, point, state);
    else canvas.drawCircle(x, y, BODY_RADIUS_PX, preparePaint(painter, body, 1, 0));
  }
  const sizePx = 2 * BODY_RADIUS_PX;
  painter.occupiedRects.push({ x: x - BODY_RADIUS_PX, y: y - BODY_RADIUS_PX, width: sizePx, height: sizePx });
  return point;
};
