import { buf as computeCrc32 } from 'crc-32';
import { Inflate } from 'fflate';

import type { Job } from '../jobs/job';
import { assertKmlSize } from './kml-error';
import { listZipEntries, type ZipEntry } from './zip-directory';

const PACKED_CHUNK_BYTES = 1024;

/** macOS adds a "._" metadata entry for each file that it archives. */
const isKmlEntry = ({ name }: ZipEntry): boolean => /\.kml$/i.test(name) && !/(^|\/)\._[^/]*$/.test(name);

function* unpackEntry({ name, isCompressed, unpackedSize, crc32, packedBytes }: ZipEntry): Job<Uint8Array> {
  const output = new Uint8Array(unpackedSize);
  let outputLength = 0;
  let actualCrc32 = 0;
  const appendOutput = (chunk: Uint8Array): void => {
    // Throws a RangeError as soon as the entry outgrows the size that it declared.
    output.set(chunk, outputLength);
    outputLength += chunk.length;
    actualCrc32 = computeCrc32(chunk, actualCrc32);
  };

  const inflater = new Inflate(appendOutput);
  for (let offset = 0; offset < packedBytes.length; offset += PACKED_CHUNK_BYTES) {
    const chunk = packedBytes.subarray(offset, offset + PACKED_CHUNK_BYTES);
    if (isCompressed) inflater.push(chunk, offset + chunk.length === packedBytes.length);
    else appendOutput(chunk);
    yield 0;
  }
  if (outputLength !== unpackedSize || actualCrc32 !== crc32) {
    throw new Error(`ZIP entry "${name}" does not match its size or CRC-32.`);
  }
  return output;
}

/** Returns every KML entry, and unpacks nothing else. Its progress is always 0. */
export function* unpackKmz(bytes: Uint8Array): Job<Uint8Array[]> {
  const entries = listZipEntries(bytes).filter(isKmlEntry);
  if (entries.length === 0) throw new Error('The ZIP archive has no KML entry.');
  assertKmlSize(entries.reduce((sum, entry) => sum + entry.unpackedSize, 0));

  const documents: Uint8Array[] = [];
  for (const entry of entries) documents.push(yield* unpackEntry(entry));
  return documents;
}
