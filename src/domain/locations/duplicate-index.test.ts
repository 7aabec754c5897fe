import fc from 'fast-check';

import { computeDestination } from '../geodesy/geodesic';
import { createDuplicateIndex } from './duplicate-index';

const isDuplicate = (first, second) => {
  const index = createDuplicateIndex();
  index.add({ name: 'Ridge', ...first });
  return index.hasDuplicate({ name: 'Ridge', ...second });
};

describe('createDuplicateIndex', () => {
  it.each([
    [9.99, true],
    [10.01, false],
  ])('answers a distance of %d m with %s anywhere on Earth', (distanceM, expected) => {
    const degrees = (limit) =>
      fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
    const property = fc.property(degrees(90), degrees(180), degrees(180), (lat, lon, bearingDeg) => {
      expect(isDuplicate({ lat, lon }, computeDestination({ lat, lon }, bearingDeg, distanceM))).toBe(
        expected,
      );
    });
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('finds a duplicate across the antimeridian', () => {
    expect(isDuplicate({ lat: -16.8, lon: 179.99998 }, { lat: -16.8, lon: -179.99998 })).toBe(true);
  });

  it('keeps another name on the same spot', () => {
    expect(isDuplicate({ lat: 1, lon: 2 }, { lat: 1, lon: 2, name: 'Tarn' })).toBe(false);
  });
});
