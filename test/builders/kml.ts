import { readFileSync } from 'node:fs';
import path from 'node:path';

export const readKmlFixture = (fileName) =>
  Uint8Array.from(readFileSync(path.join(__dirname, '../fixtures/kml', fileName)));

export const buildPlacemark = (name, coordinates = '7.9,46.6', extraElements = '') =>
  `<Placemark><name>${name}</name>${extraElements}<Point><coordinates>${coordinates}</coordinates></Point></Placemark>`;

export const buildKml = (...placemarks) =>
  `<kml xmlns="http://www.opengis.net/kml/2.2"><Document>${placemarks.join('\n')}</Document></kml>`;
