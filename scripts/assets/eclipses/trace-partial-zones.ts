import type { ShadowModel } from '@/domain/eclipse/besselian';
import { computeCircumstances } from '@/domain/eclipse/circumstances';
import { clamp } from '@/domain/math/numbers';
import type { PlanarPoint } from '@/domain/math/polygon';

import { requireSourceModule } from '../asset-files';

interface ContourGenerator {
  size: (size: [number, number]) => ContourGenerator;
  smooth: (isSmooth: boolean) => ContourGenerator;
  contour: (values: number[], threshold: number) => { coordinates: PlanarPoint[][][] };
}

const { contours } = requireSourceModule<{ contours: () => ContourGenerator }>(
  'd3-contour/dist/d3-contour.js',
);

const MIN_OBSCURATION_FRACTIONS = [1e-9, 0.25, 0.5, 0.75];
const GRID_STEP_DEG = 2;
const MAX_LATITUDE_DEG = 86;
const COLUMN_COUNT = 360 / GRID_STEP_DEG + 1;
const ROW_COUNT = (2 * MAX_LATITUDE_DEG) / GRID_STEP_DEG + 1;
const BISECTION_COUNT = 8;

const getNode = (columnIndex: number, rowIndex: number): PlanarPoint => [
  clamp(columnIndex, 0, COLUMN_COUNT - 1) * GRID_STEP_DEG - 180,
  clamp(rowIndex, 0, ROW_COUNT - 1) * GRID_STEP_DEG - MAX_LATITUDE_DEG,
];

const bisectEdge = (
  start: PlanarPoint,
  end: PlanarPoint,
  isInside: (point: PlanarPoint) => boolean,
  stepCount: number,
): PlanarPoint => {
  const middle: PlanarPoint = [(start[0] + end[0]) / 2, (start[1] + end[1]) / 2];
  if (stepCount === 0) return middle;
  return isInside(middle) === isInside(start)
    ? bisectEdge(middle, end, isInside, stepCount - 1)
    : bisectEdge(start, middle, isInside, stepCount - 1);
};

/** Contours the visible obscuration on a world grid, which cuts the polygons at the antimeridian and the poles. */
export const tracePartialZones = (model: ShadowModel): PlanarPoint[][][][] => {
  const computeObscuration = ([lon, lat]: PlanarPoint): number =>
    computeCircumstances(model, { lat, lon })?.visibleObscurationFraction ?? 0;
  const values = Array.from({ length: COLUMN_COUNT * ROW_COUNT }, (_value, index) =>
    computeObscuration(getNode(index % COLUMN_COUNT, Math.floor(index / COLUMN_COUNT))),
  );
  const generator = contours().size([COLUMN_COUNT, ROW_COUNT]).smooth(false);

  return MIN_OBSCURATION_FRACTIONS.map((threshold) => {
    // d3-contour puts node i at i + 0.5, and each vertex midway between two nodes.
    const refineVertex = ([x, y]: PlanarPoint): PlanarPoint =>
      bisectEdge(
        getNode(Math.floor(x - 0.5), Math.floor(y - 0.5)),
        getNode(Math.ceil(x - 0.5), Math.ceil(y - 0.5)),
        (point) => computeObscuration(point) >= threshold,
        BISECTION_COUNT,
      );
    return generator
      .contour(values, threshold)
      .coordinates.map((rings) => rings.map((ring) => ring.map(refineVertex)));
  });
};
