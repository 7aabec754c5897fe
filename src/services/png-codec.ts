import { AlphaType, ColorType, ImageFormat, Skia } from '@shopify/react-native-skia';
import { randomUUID } from 'expo-crypto';
import { Directory, File, Paths } from 'expo-file-system';

import { memoizeLast } from '@/helpers/memoize-last';

import type { RgbaImage } from './rgba-image';

const PIXEL_FORMAT = { colorType: ColorType.RGBA_8888, alphaType: AlphaType.Unpremul };

/** Empties the directory on first use, since an earlier run may have ended without releasing its files. */
const getImageDirectory = memoizeLast((): Directory => {
  const directory = new Directory(Paths.cache, 'overlay-images');
  if (directory.exists) directory.delete();
  directory.create();
  return directory;
});

/** Returns the stored channel values, with no color conversion. */
export const decodePng = async (bytes: Uint8Array<ArrayBuffer>): Promise<RgbaImage> => {
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(bytes));
  if (!image) throw new Error('bytes is not a decodable image');
  const size = { width: image.width(), height: image.height() };
  const pixels = image.readPixels(0, 0, { ...size, ...PIXEL_FORMAT });
  image.dispose();
  if (!(pixels instanceof Uint8Array)) throw new Error('readPixels returned no 8-bit data');
  return { ...size, pixels };
};

export const createPngUri = async ({ width, height, pixels }: RgbaImage): Promise<string> => {
  const image = Skia.Image.MakeImage(
    { width, height, ...PIXEL_FORMAT },
    Skia.Data.fromBytes(pixels),
    width * 4,
  );
  if (!image)
    throw new Error(`pixels has ${pixels.length} bytes, which is not a ${width}×${height} RGBA image.`);
  const bytes = image.encodeToBytes(ImageFormat.PNG);
  image.dispose();
  // The map caches images by URI, so each one gets a new name.
  const file = new File(getImageDirectory(), `${randomUUID()}.png`);
  file.write(bytes);
  return file.uri;
};

export const releasePngUri = (uri: string): void => {
  const file = new File(uri);
  if (file.exists) file.delete();
};
