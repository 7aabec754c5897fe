import catalogFile from '@assets/data/sky-catalog.json';

import { toRadians } from '../math/angles';
import type { Vector3 } from '../types';
import type { CatalogLabel, SkyCatalogFile } from './catalog-format';

/** Directions are J2000 unit vectors: x points to the equinox and z to the north celestial pole. */
export interface SkyCatalog {
  /** From the brightest: magnitudes below 0.5, then 1, 2, 3, 4, and the rest. */
  starsByMagnitude: Vector3[][];
  /** The two ends of each line. */
  figureLineEnds: Vector3[];
  labels: (Pick<CatalogLabel, 'name' | 'kind'> & { direction: Vector3 })[];
}

const MAGNITUDE_CLASS_COUNT = 6;

export const toEquatorialVector = (rightAscensionDeg: number, declinationDeg: number): Vector3 => {
  const cosDeclination = Math.cos(toRadians(declinationDeg));
  return {
    x: cosDeclination * Math.cos(toRadians(rightAscensionDeg)),
    y: cosDeclination * Math.sin(toRadians(rightAscensionDeg)),
    z: Math.sin(toRadians(declinationDeg)),
  };
};

const decodeCatalog = ({ stars, figureLines, labels }: SkyCatalogFile): SkyCatalog => {
  const starsByMagnitude = Array.from({ length: MAGNITUDE_CLASS_COUNT }, (): Vector3[] => []);
  for (let index = 0; index < stars.length; index += 3) {
    const magnitudeClass = Math.max(0, Math.round(stars[index + 2]!));
    starsByMagnitude[magnitudeClass]!.push(toEquatorialVector(stars[index]!, stars[index + 1]!));
  }
  return {
    starsByMagnitude,
    figureLineEnds: Array.from({ length: figureLines.length / 2 }, (_, index) =>
      toEquatorialVector(figureLines[2 * index]!, figureLines[2 * index + 1]!),
    ),
    labels: labels.map(({ name, kind, rightAscensionDeg, declinationDeg }) => ({
      name,
      kind,
      direction: toEquatorialVector(rightAscensionDeg, declinationDeg),
    })),
  };
};

let catalog: SkyCatalog | undefined;

/** Decodes the bundled catalog on the first call. */
export const getSkyCatalog = (): SkyCatalog => (catalog ??= decodeCatalog(catalogFile as SkyCatalogFile));
