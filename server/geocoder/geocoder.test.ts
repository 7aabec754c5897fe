import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { readGeonamesFile } from './geonames-file';
import { loadGeocoder } from './load-geocoder';

const directory = mkdtempSync(path.join(tmpdir(), 'ridgelight-geonames-'));

const writeExtract = (lines) => {
  const filePath = path.join(directory, 'extract.txt');
  writeFileSync(filePath, `${lines.join('\n')}\n`);
  return filePath;
};

const createSwissRecord = (name, alternateNames, lat, lon) =>
  [1, name, name, alternateNames, lat, lon, 'T', 'PK', 'CH', '', 'VS', '', '', '', 0, '', '', '', ''].join(
    '\t',
  );

let searchPlaces;

beforeAll(async () => {
  const extract = [
    createSwissRecord('Dufourspitze', 'Punta Dufour', 45.9369, 7.8667),
    createSwissRecord('Zermatt', '', 46.01998, 7.74863),
  ];
  ({ searchPlaces } = await loadGeocoder(writeExtract(extract)));
});
afterAll(() => rmSync(directory, { recursive: true }));

it.each([
  ['Zerm', { name: 'Zermatt', region: 'Valais', country: 'Switzerland' }],
  ['tromso', { name: 'Tromsø' }],
  ['SAO PAULO', { name: 'São Paulo', country: 'Brazil' }],
  ['München', { name: 'Munich' }],
  ['東京', { name: 'Tokyo' }],
  ['Roma', { name: 'Rome', country: 'Italy' }],
  ['York', { name: 'York', region: 'England' }],
  ['Paris', { country: 'France' }],
  ['Paris, Texas', { name: 'Paris', region: 'Texas' }],
  ['paris tx', { name: 'Paris', region: 'Texas' }],
  ['Paris, Tex', { region: 'Texas' }],
  ['London, Ontario, Canada', { name: 'London', region: 'Ontario' }],
  ['Perth, UK', { name: 'Perth', region: 'Scotland' }],
  ['Lofoten', { name: 'Lofoten', lat: expect.closeTo(68, 0) }],
])('ranks the expected place first for %s', (query, expected) => {
  expect(searchPlaces(query)[0]).toMatchObject(expected);
});

it('ranks a whole name above a larger town that starts with it', () => {
  expect(searchPlaces('Bergen, Germany')[0].name).toBe('Bergen');
});

it('returns at most ten places', () => {
  expect(searchPlaces('s')).toHaveLength(10);
});

it.each(['', ' , ', '%', 'zzzzqq', 'Zermatt, Japan'])('finds nothing for %j', (query) => {
  expect(searchPlaces(query)).toEqual([]);
});

it("finds a peak of the operator's extract by its alternate name", () => {
  expect(searchPlaces('punta dufour')).toEqual([
    { name: 'Dufourspitze', region: 'Valais', country: 'Switzerland', lat: 45.9369, lon: 7.8667 },
  ]);
});

it('lists a town once when the extract also holds it', () => {
  expect(searchPlaces('Zermatt').filter(({ name }) => name === 'Zermatt')).toHaveLength(1);
});

it('names the line of an invalid record', async () => {
  const filePath = writeExtract([createSwissRecord('Dom', '', 46.09, 7.86), 'name,lat,lon']);
  await expect(readGeonamesFile(filePath)).rejects.toThrow('Line 2');
});
