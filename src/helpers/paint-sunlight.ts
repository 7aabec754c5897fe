import type { Job } from '@/domain/jobs/job';
import { interpolateLinear } from '@/domain/math/numbers';
import type { SunlightMask } from '@/domain/terrain/sunlight';
import { type Palette, parseHexColor } from '@/theme/palette';

import { memoizeLast } from './memoize-last';

const SHADE_ALPHA = 175;
const SUNLIGHT_ALPHA = 125;

/** Maps each mask level to the four bytes of its pixel. */
const getColorTable = memoizeLast((palette: Palette): Uint32Array => {
  const shade = [...parseHexColor(palette.bandAstronomical), SHADE_ALPHA];
  const sunlight = [...parseHexColor(palette.sun), SUNLIGHT_ALPHA];
  const bytes = Uint8Array.from({ length: 256 * 4 }, (_, index) =>
    interpolateLinear(shade[index % 4]!, sunlight[index % 4]!, Math.floor(index / 4) / 255),
  );
  return new Uint32Array(bytes.buffer);
});

/** Returns the mask as RGBA pixels: gold in sunlight and blue in shade. */
export function* paintSunlight({ width, levels }: SunlightMask, palette: Palette): Job<Uint8Array, void> {
  const colors = getColorTable(palette);
  const pixels = new Uint32Array(levels.length);
  for (let rowStart = 0; rowStart < pixels.length; rowStart += width) {
    for (let index = rowStart; index < rowStart + width; index++) pixels[index] = colors[levels[index]!]!;
    yield;
  }
  return new Uint8Array(pixels.buffer);
}
