import { strFromU8 } from 'fflate';

/** Offsets follow PKWARE's APPNOTE.TXT, sections 4.3.7, 4.3.12, 4.3.14 to 4.3.16 and 4.5.3. */
const LOCAL_HEADER_SIGNATURE = 0x04034b50;
const DIRECTORY_END_SIGNATURE = 0x06054b50;
const ZIP64_LOCATOR_SIGNATURE = 0x07064b50;
const ZIP64_EXTRA_FIELD_ID = 1;
const ZIP64_PLACEHOLDER = 0xffffffff;
const DIRECTORY_END_LENGTH = 22;
const ZIP64_LOCATOR_LENGTH = 20;
const MAX_COMMENT_LENGTH = 0xffff;

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  unpackedSize: number;
  crc32: number;
  packedBytes: Uint8Array;
}

const createView = (bytes: Uint8Array): DataView =>
  new DataView(bytes.buffer, bytes.byteOffset, bytes.byteLength);

const readUint64 = (view: DataView, offset: number): number =>
  view.getUint32(offset, true) + view.getUint32(offset + 4, true) * 2 ** 32;

export const isZipArchive = (bytes: Uint8Array): boolean =>
  bytes.length >= 4 && createView(bytes).getUint32(0, true) === LOCAL_HEADER_SIGNATURE;

const findDirectory = (view: DataView): { offset: number; entryCount: number } => {
  const lastOffset = view.byteLength - DIRECTORY_END_LENGTH;
  for (let end = lastOffset; end >= Math.max(0, lastOffset - MAX_COMMENT_LENGTH); end--) {
    if (view.getUint32(end, true) !== DIRECTORY_END_SIGNATURE) continue;
    const locator = end - ZIP64_LOCATOR_LENGTH;
    if (view.getUint32(locator, true) !== ZIP64_LOCATOR_SIGNATURE) {
      return { offset: view.getUint32(end + 16, true), entryCount: view.getUint16(end + 10, true) };
    }
    const zip64End = readUint64(view, locator + 8);
    return { offset: readUint64(view, zip64End + 48), entryCount: readUint64(view, zip64End + 32) };
  }
  throw new Error('The ZIP archive has no central directory.');
};

/** Returns a reader of 32-bit fields. A placeholder takes the next value of the ZIP64 extra field. */
const createFieldReader = (view: DataView, extraOffset: number): ((offset: number) => number) => {
  let zip64ValueIndex = 0;
  return (offset) => {
    const value = view.getUint32(offset, true);
    if (value !== ZIP64_PLACEHOLDER) return value;
    let field = extraOffset;
    while (view.getUint16(field, true) !== ZIP64_EXTRA_FIELD_ID) field += 4 + view.getUint16(field + 2, true);
    return readUint64(view, field + 4 + 8 * zip64ValueIndex++);
  };
};

/**
 * Lists the entries without unpacking any. Throws on a damaged directory.
 * fflate's own readers either unpack an entry in one blocking call or scan every byte of the photos.
 */
export const listZipEntries = (bytes: Uint8Array): ZipEntry[] => {
  const view = createView(bytes);
  const directory = findDirectory(view);
  const entries: ZipEntry[] = [];
  let record = directory.offset;
  while (entries.length < directory.entryCount) {
    const extraOffset = record + 46 + view.getUint16(record + 28, true);
    const readField = createFieldReader(view, extraOffset);
    const unpackedSize = readField(record + 24);
    const packedSize = readField(record + 20);
    const header = readField(record + 42);
    const dataOffset = header + 30 + view.getUint16(header + 26, true) + view.getUint16(header + 28, true);
    entries.push({
      name: strFromU8(bytes.subarray(record + 46, extraOffset), true),
      isCompressed: view.getUint16(record + 10, true) !== 0,
      unpackedSize,
      crc32: view.getInt32(record + 16, true),
      packedBytes: bytes.subarray(dataOffset, dataOffset + packedSize),
    });
    record = extraOffset + view.getUint16(record + 30, true) + view.getUint16(record + 32, true);
  }
  return entries;
};
