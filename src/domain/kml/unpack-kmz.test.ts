import { strToU8, zipSync } from 'fflate';

import { buildKml, buildPlacemark, readKmlFixture } from '../../../test/builders/kml';
import { MAX_KML_BYTES } from './kml-error';
import { parseKmlFile } from './parse-kml';

const DOCUMENT = strToU8(buildKml(buildPlacemark('Ridge')));
const UNPACKED_SIZE_OFFSET = 24;

const matchErrorCode = (code) => expect.objectContaining({ code });

/** Overwrites the unpacked size of the archive's last entry. */
const declareUnpackedSize = (archive, size) => {
  const bytes = Buffer.from(archive);
  bytes.writeUInt32LE(size, bytes.lastIndexOf('PK\x01\x02') + UNPACKED_SIZE_OFFSET);
  return bytes;
};

describe('a KMZ file', () => {
  it('is refused when its KML entries together exceed 25 MB', () => {
    const archive = declareUnpackedSize(zipSync({ 'a.kml': DOCUMENT, 'b.kml': DOCUMENT }), MAX_KML_BYTES);
    expect(() => parseKmlFile(archive)).toThrow(matchErrorCode('fileTooLarge'));
  });

  it('is refused when an entry unpacks to more than it declares', () => {
    const archive = declareUnpackedSize(zipSync({ 'doc.kml': DOCUMENT }), 10);
    expect(() => parseKmlFile(archive)).toThrow(matchErrorCode('unsupportedFile'));
  });

  it('is refused when a digit of a coordinate is damaged', () => {
    const archive = Buffer.from(zipSync({ 'doc.kml': DOCUMENT }, { level: 0 }));
    archive.write('5', archive.indexOf('46.6'));
    expect(() => parseKmlFile(archive)).toThrow(matchErrorCode('unsupportedFile'));
  });

  it('is refused when it has no KML entry', () => {
    expect(() => parseKmlFile(zipSync({ 'photo.jpg': DOCUMENT }))).toThrow(matchErrorCode('unsupportedFile'));
  });

  it('is read without unpacking its photos', () => {
    const archive = declareUnpackedSize(zipSync({ 'doc.kml': DOCUMENT, 'photo.jpg': DOCUMENT }), 2 ** 31);
    expect(parseKmlFile(archive).placemarks).toHaveLength(1);
  });

  it('is read without the metadata entries of macOS', () => {
    const archive = zipSync({ 'Doc.KML': DOCUMENT, '__MACOSX/._Doc.KML': new Uint8Array(8) });
    expect(parseKmlFile(archive).placemarks).toHaveLength(1);
  });

  it.each(['zip64.kmz', 'data_descriptor.kmz'])('is read in the form of %s', (fileName) => {
    expect(parseKmlFile(readKmlFixture(fileName)).placemarks).toMatchObject([{ name: 'Ridge', lat: 46.6 }]);
  });
});
