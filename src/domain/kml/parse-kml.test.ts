import fc from 'fast-check';

import { buildKml, buildPlacemark, readKmlFixture } from '../../../test/builders/kml';
import expectedByFile from '../../../test/fixtures/kml/expected.json';
import { KmlError, MAX_KML_BYTES } from './kml-error';
import { createKmlParseJob, parseKmlFile } from './parse-kml';

const parseText = (text, encoding = 'utf8') => parseKmlFile(Buffer.from(text, encoding));
const parsePlacemark = (...args) => parseText(buildKml(buildPlacemark(...args))).placemarks[0];
const matchErrorCode = (code, fields = {}) => expect.objectContaining({ code, ...fields });

const samples = Object.entries(expectedByFile);

describe('the sample files', () => {
  it.each(samples.filter(([, { locations }]) => locations))('reads %s', (fileName, { locations }) => {
    expect(parseKmlFile(readKmlFixture(fileName)).placemarks).toMatchObject(locations);
  });

  it.each(samples.filter(([, { error }]) => error))('refuses %s', (fileName, { error }) => {
    expect(() => parseKmlFile(readKmlFixture(fileName))).toThrow(matchErrorCode(error));
  });

  it.each(['tpe_style_three_points_utf8_bom.kml', 'organic_maps_backup.kmz'])(
    'refuses every truncation of %s',
    (fileName) => {
      const bytes = readKmlFixture(fileName);
      for (let length = 0; length < bytes.length - 2; length++) {
        expect(() => parseKmlFile(bytes.subarray(0, length))).toThrow(matchErrorCode('unsupportedFile'));
      }
    },
  );

  it('gives valid placemarks or a KmlError for any damaged file', () => {
    const edits = fc.array(fc.tuple(fc.nat(), fc.nat(255)), { minLength: 1, maxLength: 4 });
    const property = fc.property(
      fc.constantFrom(...Object.keys(expectedByFile)),
      edits,
      (fileName, changes) => {
        const bytes = readKmlFixture(fileName);
        for (const [index, value] of changes) bytes[index % bytes.length] = value;
        try {
          return parseKmlFile(bytes).placemarks.every(
            ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180,
          );
        } catch (error) {
          return error instanceof KmlError;
        }
      },
    );
    fc.assert(property, { seed: 1, numRuns: 1500 });
  });
});

describe('parseKmlFile', () => {
  it('counts the placemarks that have no point', () => {
    expect(parseKmlFile(readKmlFixture('google_my_maps_layers.kmz')).skippedCount).toBe(3);
  });

  it.each(['', '7.9', 'east,north', '7.9,91', '181,46.6', '7,9,46,6', '7,9,46,6,0', '0x10,5', '7.9,46.6abc'])(
    'skips the coordinates "%s"',
    (coordinates) => {
      const kml = buildKml(buildPlacemark('Invalid', coordinates), buildPlacemark('Valid'));
      expect(parseText(kml)).toMatchObject({ placemarks: [{ name: 'Valid' }], skippedCount: 1 });
    },
  );

  it('reports that a file has only addresses', () => {
    expect(() => parseText(buildKml('<Placemark><address>1 Example Road</address></Placemark>'))).toThrow(
      matchErrorCode('noPoints', { noPointsReason: 'addresses' }),
    );
  });

  it('accepts an undeclared namespace prefix', () => {
    const kml = `<kml><Document xsi:schemaLocation="kml.xsd">${buildPlacemark('Ridge')}</Document></kml>`;
    expect(parseText(kml).placemarks).toHaveLength(1);
  });

  it('accepts a blank line before the XML declaration', () => {
    expect(parseText(`\n<?xml version="1.0"?>${buildKml(buildPlacemark('Ridge'))}`).placemarks).toHaveLength(
      1,
    );
  });

  it('refuses a declared entity instead of expanding it', () => {
    const kml = `<!DOCTYPE kml [<!ENTITY spot "Ridge">]>${buildKml(buildPlacemark('&spot;'))}`;
    expect(() => parseText(kml)).toThrow(matchErrorCode('unsupportedFile'));
  });

  it('refuses bytes that are invalid in the file’s encoding', () => {
    expect(() => parseText(buildKml(buildPlacemark('Föhre')), 'latin1')).toThrow(
      matchErrorCode('unsupportedFile'),
    );
  });

  it.each([
    ['windows-1251', '\xcb\xb8\xe4', 'Лёд'],
    ['Shift_JIS', '\x8c\x8e', '月'],
  ])('decodes a file that declares %s', (encoding, encodedName, name) => {
    const kml = `<?xml version="1.0" encoding="${encoding}"?>${buildKml(buildPlacemark(encodedName))}`;
    expect(parseText(kml, 'latin1').placemarks[0].name).toBe(name);
  });

  it.each(['\r\n', '\r'])('reads the line end %j as a line feed', (lineEnd) => {
    expect(parsePlacemark('Ridge', '1,2', `<description>a${lineEnd}b</description>`).notes).toBe('a\nb');
  });

  it('reads a no-break space in a name as a space', () => {
    expect(parsePlacemark('Lone\u00a0rowan').name).toBe('Lone rowan');
  });

  it('cuts a name at 80 code points', () => {
    expect(parsePlacemark('🌄'.repeat(81))).toMatchObject({ name: '🌄'.repeat(80), isNameShortened: true });
  });

  it('cuts notes at 10,000 code points', () => {
    expect(parsePlacemark('Ridge', '1,2', `<description>${'🌄'.repeat(10_001)}</description>`)).toMatchObject(
      {
        notes: '🌄'.repeat(10_000),
        areNotesShortened: true,
      },
    );
  });

  it.each([
    ['<![CDATA[<img src="a.jpg"><br><br>Bring the <b>14 mm</b>&nbsp;lens]]>', 'Bring the 14 mm lens'],
    [
      '<![CDATA[<table><tr><td>Azimuth</td><td>110°</td></tr><tr><td>Dawn</td></tr></table>]]>',
      'Azimuth 110°\nDawn',
    ],
    ['<![CDATA[<a href="https://tides.test/">Tides</a><style>a{}</style>]]>', 'Tides (https://tides.test/)'],
    ['Icy &lt; 8 am\nbring &lt;crampons&gt;', 'Icy < 8 am\nbring <crampons>'],
    ['First<br/>second', 'First\nsecond'],
  ])('converts the description %j to plain text', (description, notes) => {
    expect(parsePlacemark('Ridge', '1,2', `<description>${description}</description>`).notes).toBe(notes);
  });

  it('refuses more than 25 MB before its first step', () => {
    expect(() => createKmlParseJob(new Uint8Array(MAX_KML_BYTES + 1)).next()).toThrow(
      matchErrorCode('fileTooLarge'),
    );
  });
});
