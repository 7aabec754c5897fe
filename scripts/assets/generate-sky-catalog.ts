import type { MultiLineString, Point, Position } from 'geojson';

import { toDegrees, toRadians } from '@/domain/math/angles';
import type { CatalogLabel, SkyCatalogFile } from '@/domain/sky/catalog-format';

import { writeAsset } from './asset-files';
import { readCelestialFeatures } from './celestial-data';

const MAX_MAGNITUDE = 4.7;

/** By Hipparcos number. Sigma Octantis is fainter than MAX_MAGNITUDE. */
const POLE_STARS = { 11767: 'Polaris', 104382: 'Sigma Octantis' };
const BRIGHT_STARS = {
  32349: 'Sirius',
  30438: 'Canopus',
  69673: 'Arcturus',
  91262: 'Vega',
  24608: 'Capella',
  97649: 'Altair',
  102098: 'Deneb',
  80763: 'Antares',
  65474: 'Spica',
  7588: 'Achernar',
  113368: 'Fomalhaut',
  71683: 'Alpha Centauri',
};

/** By d3-celestial's identifier, from asterisms.json and constellations.lines.json. */
const FIGURES = {
  SouthernCross: 'Southern Cross',
  BigDipper: 'Big Dipper',
  Ori: 'Orion',
  Sco: 'Scorpius',
  Cas: 'Cassiopeia',
  Teapot: 'Teapot',
  SummerTriangle: 'Summer Triangle',
  Cyg: 'Cygnus',
  Leo: 'Leo',
  Gem: 'Gemini',
  Tau: 'Taurus',
  CMa: 'Canis Major',
  PegasusSquare: 'Square of Pegasus',
  Per: 'Perseus',
  LittleDipper: 'Little Dipper',
  Kite: 'Boötes',
  FalseCross: 'False Cross',
  Gru: 'Grus',
};

const stars = readCelestialFeatures<Point, { mag: number }>('stars.6.json');
const figures = ['asterisms.json', 'constellations.lines.json'].flatMap(
  readCelestialFeatures<MultiLineString>,
);

const roundAngle = (angleDeg: number): number => Number(angleDeg.toFixed(2));

const createLabel = (name: string, kind: CatalogLabel['kind'], position: Position): CatalogLabel => ({
  name,
  kind,
  rightAscensionDeg: roundAngle(position[0]!),
  declinationDeg: roundAngle(position[1]!),
});

const labelStars = (names: Record<number, string>, kind: CatalogLabel['kind']): CatalogLabel[] =>
  Object.entries(names).map(([id, name]) =>
    createLabel(name, kind, stars.find((star) => star.id === Number(id))!.geometry.coordinates),
  );

const findFigureLines = (id: string): Position[][] =>
  figures.find((figure) => figure.id === id)!.geometry.coordinates;

const computeCentroid = (positions: Position[]): Position => {
  let [x, y, z] = [0, 0, 0];
  for (const [lonRad, latRad] of positions.map((position) => position.map(toRadians))) {
    x += Math.cos(latRad!) * Math.cos(lonRad!);
    y += Math.cos(latRad!) * Math.sin(lonRad!);
    z += Math.sin(latRad!);
  }
  return [Math.atan2(y, x), Math.atan2(z, Math.hypot(x, y))].map(toDegrees);
};

const catalog: SkyCatalogFile = {
  stars: stars
    .filter(({ id, properties }) => properties.mag <= MAX_MAGNITUDE || id! in POLE_STARS)
    .flatMap(({ geometry, properties }) => [...geometry.coordinates.map(roundAngle), properties.mag]),
  figureLines: Object.keys(FIGURES)
    .flatMap(findFigureLines)
    .flatMap((line) => line.slice(1).flatMap((end, index) => [...line[index]!, ...end]))
    .map(roundAngle),
  labels: [
    ...labelStars(POLE_STARS, 'poleStar'),
    ...Object.entries(FIGURES).map(([id, name]) =>
      createLabel(name, 'figure', computeCentroid(findFigureLines(id).flat())),
    ),
    ...labelStars(BRIGHT_STARS, 'star'),
  ],
};
writeAsset('assets/data/sky-catalog.json', JSON.stringify(catalog));
