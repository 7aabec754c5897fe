import type { RgbaImage } from './rgba-image';

/** Turns pixels into a URI for RasterOverlay. Screens use it through useOverlayImage, which releases old URIs. */
export interface OverlayImageService {
  /** Resolves to a file:// URI on a phone, and a blob: URL on the web. */
  createUri: (image: RgbaImage) => Promise<string>;
  releaseUri: (uri: string) => void;
}
