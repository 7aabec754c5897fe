export interface RgbaImage {
  width: number;
  height: number;
  /** Four bytes a pixel, row by row from the top left. Alpha is not premultiplied. */
  pixels: Uint8Array;
}
