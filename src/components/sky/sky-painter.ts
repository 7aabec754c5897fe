import {
  PaintStyle,
  PointMode,
  type SkCanvas,
  type SkColor,
  type SkFont,
  type SkPaint,
} from '@shopify/react-native-skia';

import type { ScreenPoint, ScreenRect } from '@/domain/geodesy/map-camera';
import { placeLabel } from '@/domain/sky/place-label';
import type { SkyCamera } from '@/domain/sky/sky-camera';
import type { ColorToken } from '@/theme/palette';

/** What the drawing functions share during one frame. */
export interface SkyPainter {
  canvas: SkCanvas;
  camera: SkyCamera;
  paint: SkPaint;
  font: SkFont;
  colors: Record<ColorToken, SkColor>;
  /** Grows as labels and markers are drawn. */
  occupiedRects: ScreenRect[];
}

const BASELINE_OFFSET_PX = 11.5;
const PLATE_PADDING_PX = 3;

/** Configures the shared paint. A `strokeWidthPx` of 0 fills. */
export const preparePaint = (
  { paint, colors }: SkyPainter,
  color: ColorToken,
  opacity: number,
  strokeWidthPx: number,
): SkPaint => {
  'worklet';
  paint.setColor(colors[color]);
  paint.setAlphaf(opacity);
  paint.setStyle(strokeWidthPx > 0 ? PaintStyle.Stroke : PaintStyle.Fill);
  paint.setStrokeWidth(strokeWidthPx);
  return paint;
};

export const drawLines = (painter: SkyPainter, lineEnds: ScreenPoint[], paint: SkPaint): void => {
  'worklet';
  if (lineEnds.length > 0) painter.canvas.drawPoints(PointMode.Lines, lineEnds, paint);
};

/** Draws `text` beside `point` with a dark outline, unless every position is taken. */
export const drawLabel = (
  painter: SkyPainter,
  text: string,
  point: ScreenPoint,
  gapPx: number,
  color: ColorToken,
): void => {
  'worklet';
  const { canvas, camera, font, occupiedRects } = painter;
  const widthPx = font.getGlyphWidths(font.getGlyphIDs(text)).reduce((total, width) => total + width, 0);
  const rect = placeLabel(point, widthPx, gapPx, camera, occupiedRects);
  if (!rect) return;
  if (camera.projection === 'pinhole') {
    // The camera's picture can be any color, and an outline alone is lost on a bright one.
    const plate = { ...rect, x: rect.x - PLATE_PADDING_PX, width: rect.width + 2 * PLATE_PADDING_PX };
    canvas.drawRRect({ rect: plate, rx: 5, ry: 5 }, preparePaint(painter, 'input', 0.65, 0));
  }
  canvas.drawText(text, rect.x, rect.y + BASELINE_OFFSET_PX, preparePaint(painter, 'input', 0.7, 3), font);
  canvas.drawText(text, rect.x, rect.y + BASELINE_OFFSET_PX, preparePaint(painter, color, 1, 0), font);
};
