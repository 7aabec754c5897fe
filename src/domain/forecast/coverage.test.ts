import { findForecastRegion } from './coverage';

describe('findForecastRegion', () => {
  it.each([
    ['Moab', 38.57, -109.55, 'northAmerica'],
    ['Key West', 24.55, -81.8, 'northAmerica'],
    ['the Golden Gate', 37.82, -122.48, 'northAmerica'],
    ['Banff', 51.18, -115.57, 'northAmerica'],
    ['Reine', 67.93, 13.09, 'europe'],
    ['Reykjavík', 64.15, -21.94, 'europe'],
    ['Tarifa', 36.01, -5.6, 'europe'],
    ['Moscow', 55.75, 37.62, 'europe'],
    ['Anchorage', 61.22, -149.9, null],
    ['the southern tip of Alaska', 54.85, -132.2, null],
    ['Honolulu', 21.31, -157.86, null],
    ['Tijuana', 32.48, -117, null],
    ['Monterrey', 25.69, -100.32, null],
    ['Tangier', 35.78, -5.81, null],
    ['Yellowknife', 62.45, -114.37, null],
    ['the Bay of Biscay', 45.5, -5, null],
  ])('assigns %s to the right region', (_name, lat, lon, expected) => {
    expect(findForecastRegion({ lat, lon })).toBe(expected);
  });
});
