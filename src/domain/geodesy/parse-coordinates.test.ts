import fc from 'fast-check';

import samples from '../../../test/fixtures/coordinates.json';
import { coordinatesSchema } from './coordinates';
import { parseCoordinates } from './parse-coordinates';

const closeTo = (lat, lon) => ({ lat: expect.closeTo(lat, 6), lon: expect.closeTo(lon, 6) });

describe('parseCoordinates', () => {
  it.each(samples.filter(({ error }) => !error))('reads the sample $text', ({ text, lat, lon }) => {
    expect(parseCoordinates(text)).toEqual(closeTo(lat, lon));
  });

  it.each(samples.filter(({ error }) => error))('refuses the sample "$text"', ({ text }) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it.each([
    '51.5;-0.13',
    '51.5 / -0.13',
    '51.5\t-0.13',
    '51.5\u00a0–0.13',
    '+51.5°, -0.13°',
    '[51.5, -0.13]',
    '"51.5, -0.13"',
    '\u200e51.5, -0.13.',
    '５１．５，－０．１３',
    '51,5; -0,13',
    '51,5,-0,13',
    '51.5n 0.13w',
    '51.5N0.13W',
    'N51.5, W0.13',
    'W 0.13 N 51.5',
    '51.5 North, 0.13 West',
    'Latitude: 51.5, Longitude: -0.13',
    'lon=-0.13 lat=51.5',
    '{"lat": 51.5, "lng": -0.13}',
    '51 30 00 N 0 07 48 W',
    '51:30:00N 0:07:48W',
    "51º30'0''N 0º7'48''W",
    '51°30’00”N, 0°07’48”W',
    '51 deg 30\' 0.00" N, 0 deg 7\' 48.00" W',
    "51° 30,0' N 0° 7,8' W",
    'geo:0,0?q=51.5,-0.13(Ridge)',
    'maps.google.com/?q=51.5,+-0.13',
    'Look: https://maps.apple.com/place?coordinate=51.5,-0.13&name=Ridge',
    'https://www.openstreetmap.org/?mlat=51.5&mlon=-0.13#map=12/51.4/-0.2',
    'https://www.bing.com/maps?cp=51.5~-0.13&lvl=12',
  ])('reads %j', (text) => {
    expect(parseCoordinates(text)).toEqual(closeTo(51.5, -0.13));
  });

  it.each([
    ['two readings', '1,2,3'],
    ['a third number', '51.5, 7, 12'],
    ['60 minutes', "51°60'N 0°07'W"],
    ['a sign against the hemisphere', '-51.5 N, 0.13 W'],
    ['a letter that means east or west by language', '51.5 N, 0.13 O'],
    ['one angle', '38°44\'37"N'],
    ['one angle without symbols', 'N 38 44'],
    ['one angle with an unmarked minute', '38°44 N'],
    ['a place name', 'Route 66, 12'],
    ['a geo search', 'geo:0,0?q=Ridge'],
    ['a link with the longitude first', 'https://yandex.com/maps/?ll=37.6,55.7'],
  ])('refuses %s', (_description, text) => {
    expect(parseCoordinates(text)).toBeNull();
  });

  it('reads back any position in decimal degrees', () => {
    const microdegrees = (limit) => fc.integer({ min: -limit * 1e6, max: limit * 1e6 });
    const property = fc.property(
      microdegrees(90),
      microdegrees(180),
      fc.constantFrom(', ', ',', ' '),
      (lat, lon, separator) => {
        const text = [lat, lon].map((value) => (value / 1e6).toFixed(6)).join(separator);
        expect(parseCoordinates(text)).toEqual(closeTo(lat / 1e6, lon / 1e6));
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('gives a position on Earth or null for any edit of a sample', () => {
    const insertion = fc.string({ unit: fc.constantFrom(...'0189.,-°\'" NSEW%:/é\ud83c'), maxLength: 4 });
    const property = fc.property(
      fc.constantFrom(...samples),
      fc.nat(40),
      fc.nat(3),
      insertion,
      ({ text }, index, length, inserted) => {
        const result = parseCoordinates(text.slice(0, index) + inserted + text.slice(index + length));
        return result === null || coordinatesSchema.safeParse(result).success;
      },
    );
    fc.assert(property, { seed: 1, numRuns: 3000 });
  });
});
