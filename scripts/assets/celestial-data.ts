import { readFileSync } from 'node:fs';

import type { Feature, FeatureCollection, Geometry } from 'geojson';

import { resolveSourceFile } from './asset-files';

/** Reads a d3-celestial GeoJSON file, whose longitude is the right ascension from −180° to 180°. */
export const readCelestialFeatures = <Shape extends Geometry, Properties = unknown>(
  fileName: string,
): Feature<Shape, Properties>[] =>
  (
    JSON.parse(readFileSync(resolveSourceFile(`d3-celestial/data/${fileName}`), 'utf8')) as FeatureCollection<
      Shape,
      Properties
    >
  ).features;
