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
  ])('at a distance of %d m returns %s anywhere on Earth', (distanceM, expected) => {
    const createDegreesArbitrary = (limit) =>
      fc.integer({ min: -limit * 1000, max: limit * 1000 }).map((value) => value / 1000);
    const property = fc.property(
      createDegreesArbitrary(90),
      createDegreesArbitrary(180),
      createDegreesArbitrary(180),
      (lat, lon, bearingDeg) => {
        expect(isDuplicate({ lat, lon }, computeDestination({ lat, lon }, bearingDeg, distanceM))).toBe(
          expected,
        );
      },
    );
    fc.assert(property, { seed: 1, numRuns: 500 });
  });

  it('finds a duplicate across the antimeridian', () => {
    expect(isDuplicate({ lat: -16.8, lon: 179.99998 }, { lat: -16.8, lon: -179.99998 })).toBe(true);
  });

  it('keeps another name at the same position', () => {
    expect(isDuplicate({ lat: 1, lon: 2 }, { lat: 1, lon: 2, name: 'Tarn' })).toBe(false);
  });
});
