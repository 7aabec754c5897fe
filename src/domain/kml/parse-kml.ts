import { getBOMEncoding, isomorphicDecode, TextDecoder } from '@exodus/bytes/encoding.js';

import { type Job, runToCompletion } from '../jobs/job';
import { createDocumentParser, type KmlContent } from './document-parser';
import { assertKmlSize, KmlError, type NoPointsReason } from './kml-error';
import { unpackKmz } from './unpack-kmz';
import { isZipArchive } from './zip-directory';

export type ParsedKml = Pick<KmlContent, 'placemarks' | 'skippedCount'>;

const CHUNK_BYTES = 2048;
const MAX_DECLARATION_BYTES = 200;

/** XML 1.0, section 4.3.3: the byte order mark decides, then the declaration, and the default is UTF-8. */
const getEncoding = (bytes: Uint8Array): string =>
  getBOMEncoding(bytes) ??
  /^\s*<\?xml[^>]*encoding\s*=\s*["']([\w.-]+)/.exec(
    isomorphicDecode(bytes.subarray(0, MAX_DECLARATION_BYTES)),
  )?.[1] ??
  'utf-8';

function* parseDocuments(bytes: Uint8Array): Job<KmlContent> {
  if (!isZipArchive(bytes)) assertKmlSize(bytes.length);
  const documents = isZipArchive(bytes) ? yield* unpackKmz(bytes) : [bytes];
  const totalByteCount = documents.reduce((sum, document) => sum + document.length, 0);
  const content: KmlContent = { placemarks: [], skippedCount: 0, hasAddress: false, hasNetworkLink: false };
  let parsedByteCount = 0;

  for (const document of documents) {
    const decoder = new TextDecoder(getEncoding(document), { fatal: true });
    const parser = createDocumentParser(content);
    for (let offset = 0; offset < document.length; offset += CHUNK_BYTES) {
      const chunk = document.subarray(offset, offset + CHUNK_BYTES);
      const text = decoder.decode(chunk, { stream: true });
      // Hand-edited files often have a blank line before the XML declaration.
      parser.write(offset === 0 ? text.trimStart() : text);
      parsedByteCount += chunk.length;
      yield parsedByteCount / totalByteCount;
    }
    parser.write(decoder.decode()).close();
  }
  return content;
}

const getNoPointsReason = ({ hasAddress, hasNetworkLink }: KmlContent): NoPointsReason => {
  if (hasAddress) return 'addresses';
  return hasNetworkLink ? 'networkLink' : 'otherContent';
};

/** Reads the first Point of each Placemark in a KML or KMZ file. Yields the fraction read. Throws KmlError. */
export function* createKmlParseJob(bytes: Uint8Array): Job<ParsedKml> {
  let content: KmlContent;
  try {
    content = yield* parseDocuments(bytes);
  } catch (error) {
    throw error instanceof KmlError ? error : new KmlError('unsupportedFile', String(error));
  }
  if (content.placemarks.length === 0) {
    throw new KmlError('noPoints', 'No Placemark has a valid Point.', getNoPointsReason(content));
  }
  return { placemarks: content.placemarks, skippedCount: content.skippedCount };
}

export const parseKmlFile = (bytes: Uint8Array): ParsedKml => runToCompletion(createKmlParseJob(bytes));
