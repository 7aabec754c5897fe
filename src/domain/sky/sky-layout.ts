import type { ScreenPoint } from '../geodesy/map-camera';
import { computeDotProduct } from '../math/vector';
import type { Vector3 } from '../types';
import type { CatalogLabel } from './catalog-format';
import { isInsideImage, projectOntoSky, type SkyCamera, toEquatorialCamera } from './sky-camera';
import type { SkyCatalog } from './sky-catalog';
import type { HorizonAxes } from './sky-state';

/** The part of the catalog that is above the horizon and in view, in image coordinates. */
export interface CatalogLayout {
  starsByMagnitude: ScreenPoint[][];
  figureLineEnds: ScreenPoint[];
  labels: (Pick<CatalogLabel, 'name' | 'kind'> & { point: ScreenPoint })[];
}

/** Projects pairs of line ends, and omits each line with an end behind the camera. */
export const projectLineEnds = (camera: SkyCamera, lineEnds: Vector3[]): ScreenPoint[] => {
  'worklet';
  const points: ScreenPoint[] = [];
  for (let index = 0; index < lineEnds.length; index += 2) {
    const start = projectOntoSky(camera, lineEnds[index]!);
    const end = start && projectOntoSky(camera, lineEnds[index + 1]!);
    if (start && end) points.push(start, end);
  }
  return points;
};

const projectStars = (camera: SkyCamera, stars: Vector3[], zenith: Vector3): ScreenPoint[] => {
  'worklet';
  const points: ScreenPoint[] = [];
  for (let index = 0; index < stars.length; index++) {
    const star = stars[index]!;
    const point = computeDotProduct(star, zenith) > 0 && projectOntoSky(camera, star);
    if (point && isInsideImage(camera, point)) points.push(point);
  }
  return points;
};

const selectLinesAboveHorizon = (lineEnds: Vector3[], zenith: Vector3): Vector3[] => {
  'worklet';
  const selectedEnds: Vector3[] = [];
  for (let index = 0; index < lineEnds.length; index += 2) {
    const start = lineEnds[index]!;
    const end = lineEnds[index + 1]!;
    if (computeDotProduct(start, zenith) > 0 && computeDotProduct(end, zenith) > 0)
      selectedEnds.push(start, end);
  }
  return selectedEnds;
};

export const layOutCatalog = (
  catalog: SkyCatalog,
  axes: HorizonAxes,
  localCamera: SkyCamera,
): CatalogLayout => {
  'worklet';
  const camera = toEquatorialCamera(localCamera, axes);
  return {
    starsByMagnitude: catalog.starsByMagnitude.map((stars) => projectStars(camera, stars, axes.zenith)),
    figureLineEnds: projectLineEnds(camera, selectLinesAboveHorizon(catalog.figureLineEnds, axes.zenith)),
    labels: catalog.labels.flatMap(({ name, kind, direction }) =>
      projectStars(camera, [direction], axes.zenith).map((point) => ({ name, kind, point })),
    ),
  };
};
