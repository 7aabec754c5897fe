import { open } from 'node:fs/promises';

import { coordinatesSchema } from '@/domain/geodesy/coordinates';

import { normalizeAlternateNames, type Place } from './place-table';

const FIELD_COUNT = 19;

const parseGeonamesLine = (line: string): Place | null => {
  const fields = line.split('\t');
  const coordinates = coordinatesSchema.safeParse({ lat: Number(fields[4]), lon: Number(fields[5]) }).data;
  if (fields.length !== FIELD_COUNT || !coordinates) return null;
  return {
    ...coordinates,
    name: fields[1]!,
    alternateNames: normalizeAlternateNames(fields[1]!, fields[3]!.split(',')),
    countryCode: fields[8]!,
    regionCode: fields[10]!,
    population: Number(fields[14]),
  };
};

/** Reads a file in the tab-separated format of the GeoNames "geoname" table. */
export const readGeonamesFile = async (filePath: string): Promise<Place[]> => {
  const places: Place[] = [];
  let lineNumber = 0;
  for await (const line of (await open(filePath)).readLines()) {
    lineNumber += 1;
    if (!line) continue;
    const place = parseGeonamesLine(line);
    if (!place) {
      throw new Error(`Line ${lineNumber} of ${filePath} is not a GeoNames record of ${FIELD_COUNT} fields.`);
    }
    places.push(place);
  }
  return places;
};
