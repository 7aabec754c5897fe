import { normalizeSignedDeg, toRadians } from '../math/angles';
import type { Coordinates } from '../types';
import { EARTH_CIRCUMFERENCE_M, fromMercator, toMercator } from './web-mercator';

export interface MapCamera {
  center: Coordinates;
  zoom: number;
  bearingDeg: number;
  pitchDeg: number;
}

export interface Insets {
  top: number;
  right: number;
  bottom: number;
  left: number;
}

/** The map view, in points. The camera's center is drawn in the middle of the area inside the insets. */
export interface Viewport {
  width: number;
  height: number;
  insets: Insets;
}

export interface ScreenPoint {
  x: number;
  y: number;
}

export interface ScreenRect extends ScreenPoint {
  width: number;
  height: number;
}

const TILE_SIZE_PX = 512;

/** Mapbox's vertical field of view, 36.87°, puts the camera 1.5 view heights from the center. */
const CAMERA_DISTANCE_PER_HEIGHT = 1.5;

export const getWorldSizePx = (zoom: number): number => TILE_SIZE_PX * 2 ** zoom;

const rotatePoint = ({ x, y }: ScreenPoint, angleDeg: number): ScreenPoint => {
  const cos = Math.cos(toRadians(angleDeg));
  const sin = Math.sin(toRadians(angleDeg));
  return { x: x * cos - y * sin, y: x * sin + y * cos };
};

/** Returns the area that no panel covers. */
export const getClearArea = ({ width, height, insets }: Viewport): ScreenRect => ({
  x: insets.left,
  y: insets.top,
  width: Math.max(1, width - insets.left - insets.right),
  height: Math.max(1, height - insets.top - insets.bottom),
});

export const computeMetersPerPixel = (lat: number, zoom: number): number =>
  (EARTH_CIRCUMFERENCE_M * Math.cos(toRadians(lat))) / getWorldSizePx(zoom);

export const projectToViewport = (
  camera: MapCamera,
  viewport: Viewport,
  coordinates: Coordinates,
): ScreenPoint => {
  const worldSizePx = getWorldSizePx(camera.zoom);
  const offset = {
    x: (normalizeSignedDeg(coordinates.lon - camera.center.lon) / 360) * worldSizePx,
    y: (toMercator(coordinates).y - toMercator(camera.center).y) * worldSizePx,
  };
  const ground = rotatePoint(offset, -camera.bearingDeg);
  const distancePx = CAMERA_DISTANCE_PER_HEIGHT * viewport.height;
  const scale = distancePx / (distancePx - ground.y * Math.sin(toRadians(camera.pitchDeg)));
  const area = getClearArea(viewport);
  return {
    x: area.x + area.width / 2 + ground.x * scale,
    y: area.y + area.height / 2 + ground.y * Math.cos(toRadians(camera.pitchDeg)) * scale,
  };
};

export const unprojectFromViewport = (
  camera: MapCamera,
  viewport: Viewport,
  point: ScreenPoint,
): Coordinates => {
  const area = getClearArea(viewport);
  const x = point.x - area.x - area.width / 2;
  const y = point.y - area.y - area.height / 2;
  const distancePx = CAMERA_DISTANCE_PER_HEIGHT * viewport.height;
  const cosPitch = Math.cos(toRadians(camera.pitchDeg));
  const scale = distancePx / (distancePx * cosPitch + y * Math.sin(toRadians(camera.pitchDeg)));
  const offset = rotatePoint({ x: x * cosPitch * scale, y: y * scale }, camera.bearingDeg);

  const center = toMercator(camera.center);
  const worldSizePx = getWorldSizePx(camera.zoom);
  const { lat, lon } = fromMercator({
    x: center.x + offset.x / worldSizePx,
    y: center.y + offset.y / worldSizePx,
  });
  return { lat, lon: normalizeSignedDeg(lon) };
};

/** Keeps a pin and the label below it clear of the round buttons at the map's sides. */
const FIT_MARGIN_PX = 90;
const MAX_FIT_ZOOM = 16;

/** Returns the north-up camera that shows all points, which must span less than 180° from the first one. */
export const computeFittingCamera = (points: Coordinates[], viewport: Viewport): MapCamera => {
  const originLon = points[0]?.lon ?? 0;
  const projected = points.map(({ lat, lon }) =>
    toMercator({ lat, lon: originLon + normalizeSignedDeg(lon - originLon) }),
  );
  const xs = projected.map(({ x }) => x);
  const ys = projected.map(({ y }) => y);
  const [minX, maxX, minY, maxY] = [Math.min(...xs), Math.max(...xs), Math.min(...ys), Math.max(...ys)];

  const { width, height } = getClearArea(viewport);
  const getUsableSizePx = (sizePx: number): number => Math.max(sizePx / 2, sizePx - 2 * FIT_MARGIN_PX);
  const worldSizePx = Math.min(
    getUsableSizePx(width) / (maxX - minX),
    getUsableSizePx(height) / (maxY - minY),
  );
  const { lat, lon } = fromMercator({ x: (minX + maxX) / 2, y: (minY + maxY) / 2 });
  return {
    center: { lat, lon: normalizeSignedDeg(lon) },
    zoom: Math.max(0, Math.min(MAX_FIT_ZOOM, Math.log2(worldSizePx / TILE_SIZE_PX))),
    bearingDeg: 0,
    pitchDeg: 0,
  };
};
