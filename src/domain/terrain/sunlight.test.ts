import { createLocalSurface, runQueryOnSurface } from '../../../test/support/terrain';
import { computeDestination } from '../geodesy/geodesic';
import { runToCompletion } from '../jobs/job';
import { computeSunlightMask } from './sunlight';
import { createSunlightGridsQuery } from './sunlight-grids';
import { toPixelPoint } from './tiles';

const CENTER = { lat: 47, lon: 8 };
/** About 4.5 km square. */
const VIEW = [7.97, 46.98, 8.03, 47.02];

const loadGrids = (getElevationM) =>
  runQueryOnSurface(createSunlightGridsQuery(VIEW, true), createLocalSurface(CENTER, getElevationM));

const isLit = (grids, sunPosition, bearingDeg, distanceM) => {
  const { levels, width } = runToCompletion(computeSunlightMask(grids, sunPosition));
  const { zoom, left, top } = grids.grids.at(-1);
  const { x, y } = toPixelPoint(computeDestination(CENTER, bearingDeg, distanceM), zoom);
  return levels[Math.round(y - top) * width + Math.round(x - left)] > 127;
};

describe('a 1,000 m cone under a sun 30° high', () => {
  const grids = loadGrids((eastM, northM) => Math.max(0, 1000 - 1.5 * Math.sqrt(eastM ** 2 + northM ** 2)));

  it.each([0, 30, 90, 135, 200, 250, 290, 340])(
    'casts a 1,732 m shadow away from azimuth %d',
    (azimuthDeg) => {
      const sunPosition = { azimuthDeg, altitudeDeg: 30 };
      expect(isLit(grids, sunPosition, azimuthDeg + 180, 1550)).toBe(false);
      expect(isLit(grids, sunPosition, azimuthDeg + 180, 1800)).toBe(true);
    },
  );

  it('lights the side that faces the sun', () => {
    expect(isLit(grids, { azimuthDeg: 120, altitudeDeg: 30 }, 120, 400)).toBe(true);
  });

  it('lights the summit, but not the plain, just before sunrise', () => {
    const sunPosition = { azimuthDeg: 90, altitudeDeg: -0.5 };
    expect([isLit(grids, sunPosition, 90, 60), isLit(grids, sunPosition, 90, 1500)]).toEqual([true, false]);
  });

  it('shades everything at night', () => {
    const { levels } = runToCompletion(computeSunlightMask(grids, { azimuthDeg: 10, altitudeDeg: -20 }));
    expect(levels.every((level) => level === 0)).toBe(true);
  });
});

it('casts the shadow of a wall 10 km outside the view', () => {
  const grids = loadGrids((eastM) => (eastM > 12_000 ? 2116 : 0));
  // At 10° the shadow is 12 km long, so it ends at the center.
  const sunPosition = { azimuthDeg: 90, altitudeDeg: 10 };
  expect([isLit(grids, sunPosition, 90, 500), isLit(grids, sunPosition, 270, 500)]).toEqual([false, true]);
});

it('keeps every grid within 512 cells a side', () => {
  const { grids } = runQueryOnSurface(createSunlightGridsQuery([7, 46.9, 9, 47.1], true), () => 0);
  expect(Math.max(...grids.flatMap(({ width, height }) => [width, height]))).toBeLessThanOrEqual(512);
});
