import { computePosition } from '../astronomy/position';
import { toDegrees } from '../math/angles';
import { computeAngleBetweenRad, computeDotProduct } from '../math/vector';
import { toDirectionVector } from './camera-projection';
import { placeLabel } from './place-label';
import { createDomeCamera, projectOntoDome } from './sky-camera';
import { getSkyCatalog, toEquatorialVector } from './sky-catalog';
import { layOutCatalog } from './sky-layout';
import { computeHorizonAxes } from './sky-state';

const TIME_MS = Date.parse('2027-06-12T10:30:00Z');
const LONDON = { lat: 51.5, lon: -0.13 };
const SYDNEY = { lat: -33.87, lon: 151.21 };
const NORTH_UP = { bearingDeg: 0, pitchDeg: 0 };

const toLocalVector = (direction, coordinates, timeMs = TIME_MS) => {
  const { east, north, zenith } = computeHorizonAxes(coordinates, timeMs);
  const [x, y, z] = [east, north, zenith].map((axis) => computeDotProduct(direction, axis));
  return { x, y, z };
};

const measureSeparationDeg = (vector, position) =>
  toDegrees(computeAngleBetweenRad(vector, toDirectionVector(position)));

const findDirection = (name) => getSkyCatalog().labels.find((label) => label.name === name).direction;

const layOutDome = (coordinates) =>
  layOutCatalog(
    getSkyCatalog(),
    computeHorizonAxes(coordinates, TIME_MS),
    createDomeCamera(NORTH_UP, 100, 200),
  );

const findLabel = (coordinates, name) => layOutDome(coordinates).labels.find((label) => label.name === name);

describe('the sky model', () => {
  it.each([5, 28, 51.5, 78])('puts Polaris due north at the latitude %d°', (lat) => {
    const polaris = toLocalVector(findDirection('Polaris'), { lat, lon: 20 });

    expect(measureSeparationDeg(polaris, { azimuthDeg: 0, altitudeDeg: lat })).toBeLessThan(0.7);
  });

  it('puts Sigma Octantis due south at the latitude of Sydney', () => {
    const star = toLocalVector(findDirection('Sigma Octantis'), SYDNEY);

    expect(measureSeparationDeg(star, { azimuthDeg: 180, altitudeDeg: 33.87 })).toBeLessThan(1.2);
  });

  it.each(['1975-03-01T04:00Z', '2027-06-12T10:30Z', '2099-09-01T20:00Z'])(
    'keeps the galactic center marker on the catalog’s Milky Way at %s',
    (isoTime) => {
      const timeMs = Date.parse(isoTime);
      const observer = { ...SYDNEY, heightAboveGroundM: 0, refraction: false };
      const catalogCenter = toLocalVector(toEquatorialVector(266.4, -28.94), SYDNEY, timeMs);

      expect(
        measureSeparationDeg(catalogCenter, computePosition('galacticCenter', observer, timeMs)),
      ).toBeLessThan(0.01);
    },
  );
});

describe('layOutCatalog', () => {
  it('shows the Southern Cross in the southern half of the dome at Sydney', () => {
    expect(findLabel(SYDNEY, 'Southern Cross').point.y).toBeGreaterThan(100);
  });

  it.each([
    ['Southern Cross', LONDON],
    ['Polaris', SYDNEY],
  ])('hides %s where it never rises', (name, coordinates) => {
    expect(findLabel(coordinates, name)).toBeUndefined();
  });

  it('shows each star from exactly one of two antipodes', () => {
    const countStars = (coordinates) => layOutDome(coordinates).starsByMagnitude.flat().length;

    expect(countStars(LONDON) + countStars({ lat: -51.5, lon: 179.87 })).toBe(
      getSkyCatalog().starsByMagnitude.flat().length,
    );
  });
});

describe('projectOntoDome', () => {
  it.each([
    ['the zenith on the pin', NORTH_UP, [0, 90], [100, 100]],
    ['east on the right', NORTH_UP, [90, 0], [200, 100]],
    ['east at the top of a map turned to 90°', { bearingDeg: 90, pitchDeg: 0 }, [90, 0], [100, 0]],
    ['the zenith above the pin on a tilted map', { bearingDeg: 0, pitchDeg: 30 }, [0, 90], [100, 50]],
    ['the near horizon closer on a tilted map', { bearingDeg: 0, pitchDeg: 60 }, [180, 0], [100, 150]],
  ])('puts %s', (_title, mapCamera, [azimuthDeg, altitudeDeg], [x, y]) => {
    expect(
      projectOntoDome(createDomeCamera(mapCamera, 100, 200), toDirectionVector({ azimuthDeg, altitudeDeg })),
    ).toEqual({ x: expect.closeTo(x), y: expect.closeTo(y) });
  });
});

describe('placeLabel', () => {
  const SIZE = { width: 200, height: 200 };

  it('moves a label to the left at the right edge', () => {
    expect(placeLabel({ x: 190, y: 100 }, 40, 5, SIZE, []).x).toBe(145);
  });

  it('omits a label whose positions are all taken', () => {
    expect(placeLabel({ x: 100, y: 100 }, 40, 5, SIZE, [{ x: 0, y: 0, ...SIZE }])).toBeNull();
  });
});
