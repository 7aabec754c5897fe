// Usage: generate-moon-texture.ts MOSAIC, where MOSAIC is clementine.jpg from Debian's marble-qt-data.
import sharp from 'sharp';

import { clamp } from '@/domain/math/numbers';

import { writeAsset } from './asset-files';

const DISC_SIZE_PX = 320;

/** Projects the near side of an equirectangular mosaic orthographically, north up. */
const generateMoonTexture = async (mosaicPath: string | undefined): Promise<void> => {
  if (!mosaicPath) throw new Error('The MOSAIC argument is required.');
  const { data: mosaic, info } = await sharp(mosaicPath)
    .resize(1280)
    .median(3)
    .greyscale()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const pixels = new Uint8Array(DISC_SIZE_PX * DISC_SIZE_PX * 2);
  const radiusPx = DISC_SIZE_PX / 2;

  for (let index = 0; index < DISC_SIZE_PX * DISC_SIZE_PX; index++) {
    const x = ((index % DISC_SIZE_PX) + 0.5) / radiusPx - 1;
    const y = 1 - (Math.floor(index / DISC_SIZE_PX) + 0.5) / radiusPx;
    const z = Math.sqrt(Math.max(0, 1 - x * x - y * y));
    const column = Math.floor((0.5 + Math.atan2(x, z) / (2 * Math.PI)) * info.width);
    const row = Math.floor((0.5 - Math.asin(y) / Math.PI) * info.height);
    pixels[index * 2] = clamp(44 + 0.98 * mosaic[row * info.width + column]!, 0, 245);
    pixels[index * 2 + 1] = 255 * clamp((1 - Math.hypot(x, y)) * radiusPx, 0, 1);
  }
  const disc = sharp(pixels, { raw: { width: DISC_SIZE_PX, height: DISC_SIZE_PX, channels: 2 } });
  writeAsset('assets/images/moon.png', await disc.png({ palette: true }).toBuffer());
};

void generateMoonTexture(process.argv[2]);
