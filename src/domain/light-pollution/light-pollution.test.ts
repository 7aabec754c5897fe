import { toMercator } from '../geodesy/web-mercator';
import { runToCompletion } from '../jobs/job';
import { paintLightPollution } from './paint-light-pollution';
import { estimateSkyMagnitude, findSkyBand, SKY_BANDS } from './sky-brightness';

/** The red channel holds the band's index. */
const COLORS = Object.fromEntries(SKY_BANDS.map(({ id }, index) => [id, [index, 0, 0, 255]]));

const readPixel = (bounds, coordinates) => {
  const [west, south, east, north] = bounds;
  const { width, height, pixels } = runToCompletion(paintLightPollution(bounds, COLORS));
  const [topY, y, bottomY] = [north, coordinates.lat, south].map((lat) => toMercator({ lat, lon: 0 }).y);
  const row = Math.floor(((y - topY) / (bottomY - topY)) * height);
  const column = Math.floor(((coordinates.lon - west) / (east - west)) * width);
  const [bandIndex, , , alpha] = pixels.subarray((row * width + column) * 4);
  return { bandIndex, alpha };
};

describe('estimateSkyMagnitude', () => {
  it.each([
    ['Manhattan', 40.758, -73.985, 17.4],
    // The model's formula gives 17.87 here, which is published as 17.9.
    ['London', 51.507, -0.128, 17.87],
    ['Stonehenge', 51.179, -1.826, 20.9],
    ['Galloway Forest', 55.08, -4.45, 21.9],
    ['Death Valley', 36.5, -117.08, 22],
  ])('is within half a raster step of the model at %s', (_name, lat, lon, expectedMagnitude) => {
    expect(Math.abs(estimateSkyMagnitude({ lat, lon }) - expectedMagnitude)).toBeLessThan(0.05);
  });

  it.each([80, -70])('returns null at the latitude %d°', (lat) => {
    expect(estimateSkyMagnitude({ lat, lon: 0 })).toBeNull();
  });

  it('gives one value on both sides of the antimeridian', () => {
    expect(estimateSkyMagnitude({ lat: -16.5, lon: 180 })).toBe(
      estimateSkyMagnitude({ lat: -16.5, lon: -180 }),
    );
  });
});

describe('findSkyBand', () => {
  it.each([
    [22, 'dark'],
    [21.66, 'dark'],
    [21.64, 'rural'],
    [20, 'suburban'],
    [18.4, 'urban'],
    [17, 'city'],
  ])('puts %d in the band %s', (magnitude, bandId) => {
    expect(findSkyBand(magnitude)).toBe(bandId);
  });
});

describe('paintLightPollution', () => {
  it.each([
    ['Reykjavík', { lat: 64.13, lon: -21.88 }, [-30, 50, -10, 74]],
    ['Singapore', { lat: 1.35, lon: 103.85 }, [95, -8, 115, 14]],
    ['Auckland, across the antimeridian', { lat: -36.87, lon: -185.23 }, [-190, -50, -170, -30]],
    ['Moscow, in a continental view', { lat: 55.75, lon: 37.62 }, [0, 20, 60, 74]],
  ])('paints a bright band at the Web Mercator position of %s', (_name, coordinates, bounds) => {
    expect(readPixel(bounds, coordinates).bandIndex).toBeGreaterThanOrEqual(2);
  });

  it('leaves the area north of the raster clear', () => {
    expect(readPixel([0, 70, 20, 82], { lat: 78, lon: 15 }).alpha).toBe(0);
  });
});
