import { createLocalSurface, runQueryOnSurface } from '../../../test/support/terrain';
import { computeDestination } from '../geodesy/geodesic';
import { createLineOfSightQuery } from './line-of-sight';
import { createElevationQuery } from './point-elevation';
import { TerrainCoverageError } from './tiles';

const ORIGIN = { lat: 47, lon: 8 };
const seaLevel = () => 0;
const wall = createLocalSurface(ORIGIN, (eastM) => (eastM > 950 && eastM < 1050 ? 100 : 0));

const analyzeEastward = (
  surface,
  distanceM,
  { observerM = 0, subjectM = 0, refraction = true, origin = ORIGIN } = {},
) =>
  runQueryOnSurface(
    createLineOfSightQuery(
      { ...origin, heightAboveGroundM: observerM, refraction },
      { ...computeDestination(origin, 90, distanceM), heightAboveGroundM: subjectM },
    ),
    surface,
  );

it('interpolates the elevation between cells', () => {
  const slope = createLocalSurface(ORIGIN, (eastM, northM) => 500 + 0.5 * eastM + 0.25 * northM);
  expect(runQueryOnSurface(createElevationQuery(ORIGIN), slope)).toBeCloseTo(500, 1);
});

it('rejects a point beyond the tiles', () => {
  expect(() => createElevationQuery({ lat: -89, lon: 0 })).toThrow(TerrainCoverageError);
});

it('locates a wall that blocks the view', () => {
  const { obstruction } = analyzeEastward(wall, 2000);
  expect(Math.abs(obstruction.distanceM - 1000)).toBeLessThan(50);
  expect(obstruction.elevationM).toBeCloseTo(100);
});

it.each([
  [190, false],
  [225, true],
])('with a 100 m wall halfway, a subject of %d m is visible: %s', (subjectM, isVisible) => {
  expect(analyzeEastward(wall, 2000, { subjectM }).obstruction === null).toBe(isVisible);
});

it('gives the angle of a tower’s top', () => {
  expect(analyzeEastward(seaLevel, 100, { subjectM: 100 }).top.altitudeDeg).toBeCloseTo(45, 2);
});

// Half the central angle of 50 km on the 6,389.6 km prime vertical at 47°, less 13% with refraction.
it.each([
  [false, -0.2242],
  [true, -0.195],
])('lowers a point 50 km away on a smooth Earth (refraction %s)', (refraction, expectedDeg) => {
  expect(analyzeEastward(seaLevel, 50_000, { refraction }).top.altitudeDeg).toBeCloseTo(expectedDeg, 3);
});

// Two 100 m towers see each other up to 71.5 km apart, and up to 76.7 km with refraction.
it.each([
  [70_000, false, true],
  [74_000, false, false],
  [74_000, true, true],
  [79_000, true, false],
])('towers %d m apart with refraction %s are intervisible: %s', (distanceM, refraction, isVisible) => {
  const { obstruction } = analyzeEastward(seaLevel, distanceM, { observerM: 100, subjectM: 100, refraction });
  expect(obstruction === null).toBe(isVisible);
});

it('crosses the antimeridian', () => {
  const origin = { lat: -17, lon: 179.99 };
  const { samples } = analyzeEastward((_lat, lon) => (lon > 0 ? 10 : 20), 3000, { origin });
  expect([samples[0].elevationM, samples.at(-1).elevationM]).toEqual([10, 20]);
});

it('is clear when both pins are on one spot', () => {
  expect(analyzeEastward(seaLevel, 0).obstruction).toBeNull();
});
