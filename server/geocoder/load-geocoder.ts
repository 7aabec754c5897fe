import { readFile } from 'node:fs/promises';
import path from 'node:path';
import { brotliDecompressSync } from 'node:zlib';

import { createGeocoder, type Geocoder } from './geocoder';
import { readGeonamesFile } from './geonames-file';
import { fromColumns, type PlaceTable } from './place-table';

const BUNDLED_TABLE_PATH = path.join(__dirname, '../data/places.json.br');

/** Indexes the bundled table, and the places of `geonamesFilePath` when it is given. */
export const loadGeocoder = async (geonamesFilePath?: string): Promise<Geocoder> => {
  const table: PlaceTable = JSON.parse(brotliDecompressSync(await readFile(BUNDLED_TABLE_PATH)).toString());
  const extraPlaces = geonamesFilePath ? await readGeonamesFile(geonamesFilePath) : [];
  return createGeocoder(fromColumns(table.columns).concat(extraPlaces), table.regionNames);
};
