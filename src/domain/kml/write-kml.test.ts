import fc from 'fast-check';
import { SaxesParser } from 'saxes';

import { buildDraft } from '../../../test/builders/location';
import { runToCompletion } from '../jobs/job';
import { locationDraftSchema } from '../locations/location';
import { parseKmlFile } from './parse-kml';
import { createKmlWriteJob } from './write-kml';

const writeKml = (...drafts) => runToCompletion(createKmlWriteJob('Spots', drafts));
const readPlacemarks = (kml) => parseKmlFile(Buffer.from(kml)).placemarks;

const MARKUP = [
  '<',
  '>',
  '&',
  '"',
  ']]>',
  '<br>',
  '&amp;',
  '</name>',
  '\\u0001',
  '\r',
  '\n',
  '\t',
  ' ',
  '\u0001',
  '\uffff',
  '\u0085',
  '\u00a0',
  '\u2028',
];
const textArbitrary = fc
  .array(fc.oneof(fc.constantFrom(...MARKUP), fc.string({ unit: 'binary', maxLength: 3 })))
  .map((parts) => parts.join(''));
const createDegreesArbitrary = (limit) => fc.double({ min: -limit, max: limit, noNaN: true });
const draftArbitrary = fc
  .record({
    name: textArbitrary,
    notes: textArbitrary,
    lat: createDegreesArbitrary(90),
    lon: createDegreesArbitrary(180),
  })
  .map((fields) => locationDraftSchema.safeParse(buildDraft(fields)).data)
  .filter(Boolean);

describe('createKmlWriteJob', () => {
  it('keeps any name, notes and position through an export and an import', () => {
    const property = fc.property(draftArbitrary, (draft) => {
      expect(readPlacemarks(writeKml(draft))).toMatchObject([
        {
          name: draft.name,
          notes: draft.notes,
          lat: expect.closeTo(draft.lat, 14),
          lon: expect.closeTo(draft.lon, 14),
        },
      ]);
    });
    fc.assert(property, { seed: 1, numRuns: 1000 });
  });

  it('writes KML 2.2 elements in the order of the schema', () => {
    const parser = new SaxesParser({ xmlns: true });
    const elements = [];
    parser.on('opentag', ({ uri, local }) => elements.push(`${uri} ${local}`));

    parser.write(writeKml(buildDraft({ notes: 'Two  spaces\nand a line' }))).close();

    expect(elements).toEqual(
      'kml Document name Placemark name description ExtendedData Data value Point coordinates'
        .split(' ')
        .map((name) => `http://www.opengis.net/kml/2.2 ${name}`),
    );
  });

  it('writes notes so that other apps show markup as text', () => {
    expect(writeKml(buildDraft({ notes: '<b>\nDawn' }))).toContain(
      '<description>&amp;lt;b&amp;gt;&lt;br&gt;Dawn</description>',
    );
  });

  it('lets a description that another app edited replace the exported notes', () => {
    const editedKml = writeKml(buildDraft({ notes: 'Two  spaces\nand a line' })).replace(
      '<description>Two',
      '<description>Three',
    );
    expect(readPlacemarks(editedKml)[0].notes).toBe('Three spaces\nand a line');
  });
});
