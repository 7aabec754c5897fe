import { computeShadowLengthM } from './shadow';

describe('computeShadowLengthM', () => {
  it('equals the object height at 45°', () => {
    expect(computeShadowLengthM(10, 45)).toBeCloseTo(10);
  });

  it.each([0, -1])('returns null at an altitude of %d°', (altitudeDeg) => {
    expect(computeShadowLengthM(10, altitudeDeg)).toBeNull();
  });
});
