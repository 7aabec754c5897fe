import type { RgbaImage } from './rgba-image';

const createContext = (width: number, height: number): OffscreenCanvasRenderingContext2D =>
  new OffscreenCanvas(width, height).getContext('2d', { willReadFrequently: true })!;

/** Returns the stored channel values, with no color conversion. */
export const decodePng = async (bytes: Uint8Array<ArrayBuffer>): Promise<RgbaImage> => {
  const bitmap = await createImageBitmap(new Blob([bytes]), {
    colorSpaceConversion: 'none',
    premultiplyAlpha: 'none',
  });
  const { width, height } = bitmap;
  const context = createContext(width, height);
  context.drawImage(bitmap, 0, 0);
  bitmap.close();
  return { width, height, pixels: new Uint8Array(context.getImageData(0, 0, width, height).data.buffer) };
};

export const createPngUri = async ({ width, height, pixels }: RgbaImage): Promise<string> => {
  const context = createContext(width, height);
  context.putImageData(new ImageData(new Uint8ClampedArray(pixels), width, height), 0, 0);
  return URL.createObjectURL(await context.canvas.convertToBlob({ type: 'image/png' }));
};

export const releasePngUri = (uri: string): void => URL.revokeObjectURL(uri);
