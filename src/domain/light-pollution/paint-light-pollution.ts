import { fromMercator, toMercator } from '../geodesy/web-mercator';
import type { Job } from '../jobs/job';
import { interpolateLinear } from '../math/numbers';
import type { BoundingBox } from '../types';
import { NORTH_LIMIT_DEG, SOUTH_LIMIT_DEG } from './raster-format';
import { createBrightnessSampler, findSkyBand, type SkyBandId } from './sky-brightness';

export interface LightPollutionImage {
  width: number;
  height: number;
  bounds: BoundingBox;
  pixels: Uint8Array;
}

export type BandColors = Record<SkyBandId, [red: number, green: number, blue: number, alpha: number]>;

const IMAGE_SIZE_PX = 320;

/** In a wider view one pixel spans several detail cells. */
const MAX_DETAIL_SPAN_DEG = 40;

/** Paints the bands inside `bounds`, with rows evenly spaced in Web Mercator. Pixels beyond the raster are clear. */
export function* paintLightPollution(
  bounds: BoundingBox,
  colors: BandColors,
): Job<LightPollutionImage, void> {
  const [west, south, east, north] = bounds;
  const sampleMagnitude = createBrightnessSampler(east - west > MAX_DETAIL_SPAN_DEG ? 'overview' : 'detail');
  const northY = toMercator({ lat: north, lon: 0 }).y;
  const southY = toMercator({ lat: south, lon: 0 }).y;
  const pixels = new Uint8Array(IMAGE_SIZE_PX ** 2 * 4);

  for (let row = 0; row < IMAGE_SIZE_PX; row++) {
    const { lat } = fromMercator({ x: 0, y: interpolateLinear(northY, southY, (row + 0.5) / IMAGE_SIZE_PX) });
    if (lat > NORTH_LIMIT_DEG || lat < SOUTH_LIMIT_DEG) continue;
    for (let column = 0; column < IMAGE_SIZE_PX; column++) {
      const lon = interpolateLinear(west, east, (column + 0.5) / IMAGE_SIZE_PX);
      pixels.set(colors[findSkyBand(sampleMagnitude(lat, lon))], (row * IMAGE_SIZE_PX + column) * 4);
    }
    yield;
  }
  return { width: IMAGE_SIZE_PX, height: IMAGE_SIZE_PX, bounds, pixels };
}
