import { containsCoordinates } from './bounding-box';

describe('containsCoordinates', () => {
  it.each([
    [179.5, true],
    [-179.5, true],
    [0, false],
  ])('tests longitude %d against a box across the antimeridian', (lon, expected) => {
    expect(containsCoordinates([179, -1, -179, 1], { lat: 0, lon })).toBe(expected);
  });
});
