export type KmlErrorCode = 'unsupportedFile' | 'noPoints' | 'fileTooLarge';

/** What a file without points holds instead. */
export type NoPointsReason = 'addresses' | 'networkLink' | 'otherContent';

/** The limit for a KML file, and for the sum of a KMZ's unpacked KML entries. */
export const MAX_KML_BYTES = 25 * 1024 * 1024;

export class KmlError extends Error {
  readonly code: KmlErrorCode;
  readonly noPointsReason: NoPointsReason | undefined;

  constructor(code: KmlErrorCode, message: string, noPointsReason?: NoPointsReason) {
    super(message);
    this.name = 'KmlError';
    this.code = code;
    this.noPointsReason = noPointsReason;
  }
}

export const assertKmlSize = (byteCount: number): void => {
  if (byteCount > MAX_KML_BYTES) {
    throw new KmlError('fileTooLarge', `KML size ${byteCount} exceeds ${MAX_KML_BYTES} bytes.`);
  }
};
