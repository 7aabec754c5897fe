import { PointMode } from '@shopify/react-native-skia';

import { isInsideImage, projectOntoSky } from '@/domain/sky/sky-camera';
import type { SkyCatalog } from '@/domain/sky/sky-catalog';
import { type CatalogLayout, layOutCatalog, projectLineEnds } from '@/domain/sky/sky-layout';
import type { SkyState } from '@/domain/sky/sky-state';
import type { Body } from '@/domain/types';

import { BODY_RADIUS_PX, drawBody } from './draw-bodies';
import type { GuideMark, SkyGuides } from './sky-guides';
import { drawLabel, drawLines, preparePaint, type SkyPainter } from './sky-painter';

export interface SkyContent {
  /** Null hides the stars. */
  catalog: SkyCatalog | null;
  guides: SkyGuides;
  bodyNames: { body: Body; name: string }[];
}

/** By magnitude class. */
const STAR_DIAMETERS_PX = [4.4, 3.6, 2.7, 1.9, 1.3, 1];
const STAR_OPACITIES = [1, 1, 0.95, 0.85, 0.65, 0.45];

/** Stars shrink with a dome below this radius, or they would outshine the Milky Way. */
const FULL_STAR_FOCAL_LENGTH_PX = 140;
const POLE_RING_RADIUS_PX = 5.5;
const LABEL_GAP_PX = 4;

/** A small dome gets only the first few names, or they would hide the sky. */
const FOCAL_LENGTH_PER_LABEL_PX = 19;

const drawStars = (painter: SkyPainter, layout: CatalogLayout): void => {
  'worklet';
  drawLines(painter, layout.figureLineEnds, preparePaint(painter, 'constellation', 0.55, 0.9));
  const scale = Math.min(1, painter.camera.focalLengthPx / FULL_STAR_FOCAL_LENGTH_PX);
  layout.starsByMagnitude.forEach((points, index) => {
    const paint = preparePaint(painter, 'primary', STAR_OPACITIES[index]!, scale * STAR_DIAMETERS_PX[index]!);
    if (points.length > 0) painter.canvas.drawPoints(PointMode.Points, points, paint);
  });
};

const drawCatalogLabels = (painter: SkyPainter, layout: CatalogLayout): void => {
  'worklet';
  const labelCount = Math.floor(painter.camera.focalLengthPx / FOCAL_LENGTH_PER_LABEL_PX);
  for (const { name, kind, point } of layout.labels.slice(0, labelCount)) {
    if (kind === 'poleStar') {
      painter.canvas.drawCircle(
        point.x,
        point.y,
        POLE_RING_RADIUS_PX,
        preparePaint(painter, 'primary', 1, 1),
      );
      drawLabel(painter, name, point, POLE_RING_RADIUS_PX + LABEL_GAP_PX, 'primary');
    } else if (kind === 'figure') {
      drawLabel(painter, name, point, 3 * LABEL_GAP_PX, 'constellation');
    } else {
      drawLabel(painter, name, point, LABEL_GAP_PX, 'secondary');
    }
  }
};

const drawMark = (painter: SkyPainter, { direction, text, color, dotRadiusPx }: GuideMark): void => {
  'worklet';
  const point = projectOntoSky(painter.camera, direction);
  if (!point || !isInsideImage(painter.camera, point)) return;
  painter.canvas.drawCircle(point.x, point.y, dotRadiusPx, preparePaint(painter, color, 1, 0));
  drawLabel(painter, text, point, dotRadiusPx + LABEL_GAP_PX, color);
};

/** Draws one frame of everything but the Milky Way's band. */
export const drawSky = (
  painter: SkyPainter,
  { catalog, guides, bodyNames }: SkyContent,
  state: SkyState,
): void => {
  'worklet';
  const layout = catalog && layOutCatalog(catalog, state.axes, painter.camera);
  if (layout) drawStars(painter, layout);
  for (const { lineEnds, color, opacity, widthPx } of guides.lines)
    drawLines(
      painter,
      projectLineEnds(painter.camera, lineEnds),
      preparePaint(painter, color, opacity, widthPx),
    );

  const bodyPoints = bodyNames.map(({ body }) => drawBody(painter, body, state));
  bodyNames.forEach(({ body, name }, index) => {
    const point = bodyPoints[index];
    if (point) drawLabel(painter, name, point, BODY_RADIUS_PX + 2 * LABEL_GAP_PX, body);
  });
  for (const mark of guides.marks) drawMark(painter, mark);
  if (layout) drawCatalogLabels(painter, layout);
};
