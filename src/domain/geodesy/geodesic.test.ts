import { measureGeodesic, sampleGeodesic } from './geodesic';

describe('measureGeodesic', () => {
  it('measures one degree of the equator', () => {
    expect(measureGeodesic({ lat: 0, lon: 1 }, { lat: 0, lon: 0 })).toEqual({
      distanceM: expect.closeTo(111_319.49, 1),
      bearingDeg: 270,
    });
  });
});

describe('sampleGeodesic', () => {
  it('continues past the antimeridian without wrapping', () => {
    expect(sampleGeodesic({ lat: 0, lon: 179.5 }, 90, [111_319.49])[0].lon).toBeCloseTo(180.5);
  });
});
