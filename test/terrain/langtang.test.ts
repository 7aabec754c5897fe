// Compares the engine with a ray march over the full-resolution grid that uses no tiles, zooms or sweeps.
import { toMercator } from '@/domain/geodesy/web-mercator';
import { runToCompletion } from '@/domain/jobs/job';
import { createHillClearanceQuery } from '@/domain/terrain/hill-clearance';
import { computeSunlightMask } from '@/domain/terrain/sunlight';
import { createSunlightGridsQuery } from '@/domain/terrain/sunlight-grids';
import { getTileKey, toPixelPoint } from '@/domain/terrain/tiles';
import { createUpperLimbTracker } from '@/domain/terrain/upper-limb';
import { MINUTE_MS } from '@/domain/time/durations';
import { getLocalDayRange } from '@/domain/time/local-day';

import { readLangtangGrid, sampleElevationTile, sampleGrid } from '../../dev/sample-map/langtang-grid';
import { GRID_HEIGHT, GRID_WIDTH, LANGTANG_TILES } from '../../dev/sample-map/sample-data';
import { runQueryOnTiles } from '../support/terrain';

const EFFECTIVE_RADIUS_M = 6_378_000 / 0.87;
const MARCH_STEP_M = 5;
/** Reaches the horizon over the flat ground west of the grid. */
const MARCH_LENGTH_M = 300_000;
const RADIANS = Math.PI / 180;

let grid;
beforeAll(async () => (grid = await readLangtangGrid()));

const tiles = new Map();
const getTile = (address) => {
  const key = getTileKey(address);
  if (!tiles.has(key)) tiles.set(key, sampleElevationTile(grid, address, 256));
  return tiles.get(key);
};

const marchHorizonDeg = (point, heightM, azimuthDeg) => {
  const { x, y } = toMercator(point);
  const column = (x * 2 ** 13 - LANGTANG_TILES.x) * 256 - 0.5;
  const row = (y * 2 ** 13 - LANGTANG_TILES.y) * 256 - 0.5;
  const cellSizeM = (40_075_017 * Math.cos(point.lat * RADIANS)) / 2 ** 21;
  const eyeM = sampleGrid(grid, column, row) + heightM;
  const [eastward, northward] = [Math.sin(azimuthDeg * RADIANS), Math.cos(azimuthDeg * RADIANS)];
  let maxSlope = -Infinity;
  for (let distanceM = 50; distanceM < MARCH_LENGTH_M; distanceM += MARCH_STEP_M) {
    const sampleColumn = column + (eastward * distanceM) / cellSizeM;
    const sampleRow = row - (northward * distanceM) / cellSizeM;
    const isInside =
      sampleColumn >= 0 && sampleColumn < GRID_WIDTH && sampleRow >= 0 && sampleRow < GRID_HEIGHT;
    if (!isInside && maxSlope > 0) break;
    const elevationM = isInside ? sampleGrid(grid, sampleColumn, sampleRow) : 0;
    maxSlope = Math.max(maxSlope, (elevationM - eyeM) / distanceM - distanceM / (2 * EFFECTIVE_RADIUS_M));
  }
  return Math.atan(maxSlope) / RADIANS;
};

const SITES = [
  ['Laurebina', 28.0925, 85.3799],
  ['Gosainkunda', 28.083, 85.415],
  ['Syabru Bensi', 28.162, 85.338],
  ['Kyanjin Gompa', 28.212, 85.567],
];
const DAYS = [
  ['sun', '2027-05-19'],
  ['sun', '2027-12-21'],
  ['moon', '2027-03-22'],
];

describe.each(SITES)('at %s', (_name, lat, lon) => {
  it.each(DAYS)('the %s crosses the skyline within 60 s of the ray march on %s', (body, isoDate) => {
    const observer = { lat, lon, heightAboveGroundM: 2, refraction: true };
    const query = createHillClearanceQuery(body, observer, getLocalDayRange(isoDate, 'Asia/Kathmandu'));
    const { crossings } = runQueryOnTiles(query, getTile);
    const getLimb = createUpperLimbTracker(body, observer);
    const isVisible = (timeMs) =>
      getLimb(timeMs).altitudeDeg > marchHorizonDeg(observer, 2, getLimb(timeMs).azimuthDeg);

    expect(crossings.length).toBeGreaterThanOrEqual(2);
    expect(
      crossings.map(({ timeMs }) => [isVisible(timeMs - MINUTE_MS), isVisible(timeMs + MINUTE_MS)]),
    ).toEqual(crossings.map(({ kind }) => [kind === 'disappears', kind === 'appears']));
  });
});

it.each([
  [73, 10],
  [130, 20],
  [280, 15],
])(
  'the sweep agrees with the ray march at 95%% of points for a sun at %d°, %d° high',
  (azimuthDeg, altitudeDeg) => {
    const grids = runQueryOnTiles(createSunlightGridsQuery([85.35, 28.05, 85.41, 28.15], true), getTile);
    const { levels, width } = runToCompletion(computeSunlightMask(grids, { azimuthDeg, altitudeDeg }));
    const { zoom, left, top } = grids.grids.at(-1);
    const points = Array.from({ length: 400 }, (_, index) => ({
      lat: 28.052 + Math.floor(index / 20) * 0.005,
      lon: 85.351 + (index % 20) * 0.003,
    }));
    const matches = points.filter((point) => {
      const { x, y } = toPixelPoint(point, zoom);
      const isLit = levels[Math.round(y - top) * width + Math.round(x - left)] > 127;
      return isLit === marchHorizonDeg(point, 0, azimuthDeg) < altitudeDeg;
    });
    expect(matches.length / points.length).toBeGreaterThanOrEqual(0.95);
  },
);
