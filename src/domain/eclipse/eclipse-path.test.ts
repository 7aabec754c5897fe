import fc from 'fast-check';

import { measureGeodesic } from '../geodesy/geodesic';
import { normalizeSignedDeg } from '../math/angles';
import { isPointInRings } from '../math/polygon';
import { listEclipses } from './catalog';
import { computeCircumstances } from './circumstances';
import { createBandRing, createNearestPointFinder, readEclipsePath } from './eclipse-path';

const ECLIPSES = listEclipses();
const CENTRAL_ECLIPSES = ECLIPSES.filter(({ type }) => type !== 'partial');
const SAMPLE_OPTIONS = { seed: 2027, numRuns: 150 };

const createRange = (min, max) =>
  fc.noBias(fc.integer({ min: min * 100, max: max * 100 })).map((value) => value / 100);

/** A map repeats the world, so a ring that continues past ±180° covers the point in one of the copies. */
const isCovered = ({ lat, lon }, rings) =>
  [-360, 0, 360].some((shiftDeg) => isPointInRings([lon + shiftDeg, lat], rings));

/** Returns the points at which the drawn area and `isExpected` differ, more than `marginDeg` from the true limit. */
const listMismatches = (points, rings, isExpected, marginDeg) =>
  points.filter(({ lat, lon }) => {
    const isDrawn = isCovered({ lat, lon }, rings);
    const offsets = [0, -marginDeg, marginDeg];
    return offsets.every((north) =>
      offsets.every((east) => isExpected({ lat: lat + north, lon: lon + east }) !== isDrawn),
    );
  });

it.each(CENTRAL_ECLIPSES)(
  'draws the band of $id where the local circumstances are central',
  ({ id, model }) => {
    const { bandOutline } = readEclipsePath(id);
    const points = fc
      .sample(
        fc.tuple(fc.noBias(fc.constantFrom(...bandOutline)), createRange(-1, 1), createRange(-1, 1)),
        SAMPLE_OPTIONS,
      )
      .map(([[lon, lat], north, east]) => ({
        lat: Math.min(89.9, Math.max(-89.9, lat + north)),
        lon: normalizeSignedDeg(lon + east),
      }))
      // The band ends at the geometric horizon, and the local circumstances include refraction.
      .filter((point) => computeCircumstances(model, point)?.maximum.sunAltitudeDeg > 0.5);
    const isCentral = (point) => computeCircumstances(model, point).eclipseType !== 'partial';

    expect(points.length).toBeGreaterThan(0);
    expect(listMismatches(points, [createBandRing(bandOutline)], isCentral, 0.02)).toEqual([]);
  },
);

it.each(ECLIPSES)('draws the partial zone of $id where the eclipse is visible', ({ id, model }) => {
  const points = fc.sample(
    fc.record({ lat: createRange(-85, 85), lon: createRange(-179.99, 179.99) }),
    SAMPLE_OPTIONS,
  );
  const isVisible = (point) => computeCircumstances(model, point) !== null;

  expect(listMismatches(points, readEclipsePath(id).partialZones[0].flat(), isVisible, 0.5)).toEqual([]);
});

it('closes an outline that circles a pole over that pole', () => {
  const ring = createBandRing([
    [0, 80],
    [120, 70],
    [240, 80],
    [360, 80],
  ]);

  expect([84, 60].map((lat) => isCovered({ lat, lon: -100 }, [ring]))).toEqual([true, false]);
});

describe('createNearestPointFinder', () => {
  it('finds the nearest point across the antimeridian', () => {
    const nearest = createNearestPointFinder([
      [179.5, 0],
      [180.5, 0],
    ])({ lat: 1, lon: -179.9 });

    expect(measureGeodesic(nearest, { lat: 0, lon: -179.9 }).distanceM).toBeLessThan(10);
  });

  it('returns null for an eclipse without a central line', () => {
    expect(createNearestPointFinder([])({ lat: 0, lon: 0 })).toBeNull();
  });
});
