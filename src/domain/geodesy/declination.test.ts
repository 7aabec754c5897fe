import { computeDeclinationDeg } from './declination';

describe('computeDeclinationDeg', () => {
  // NOAA NCEI test values for WMM2025.
  it.each([
    [80, 0, 1.28],
    [-80, -120, 68.78],
  ])('matches NOAA at %d, %d', (lat, lon, expectedDeg) => {
    expect(Math.abs(computeDeclinationDeg({ lat, lon }, Date.UTC(2025, 0, 1)) - expectedDeg)).toBeLessThan(
      0.02,
    );
  });
});
