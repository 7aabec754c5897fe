import { coordinatesSchema } from '../geodesy/coordinates';
import { MAX_NAME_LENGTH, MAX_NOTES_LENGTH } from '../locations/location';
import { removeUnstorableCharacters, truncateCodePoints } from '../text/code-points';
import type { Coordinates } from '../types';
import { decodePlacemarkText, type PlacemarkElements } from './placemark-text';

export interface Placemark extends Coordinates {
  name: string | null;
  notes: string;
  isNameShortened: boolean;
  areNotesShortened: boolean;
}

const NUMBER = String.raw`[+-]?(?:\d+(?:\.\d*)?|\.\d+)(?:e[+-]?\d+)?`;

/** "lon,lat" with an optional altitude. Decimal commas give more fields, and do not match. */
const FIRST_TUPLE = new RegExp(String.raw`^(${NUMBER}) ?, ?(${NUMBER})(?: ?, ?[^ ,]*)?(?:$| [^,])`, 'i');

const parseFirstTuple = (text: string): Coordinates | null => {
  const match = FIRST_TUPLE.exec(text.replace(/\s+/g, ' ').trim());
  return (
    (match && coordinatesSchema.safeParse({ lat: Number(match[2]), lon: Number(match[1]) }).data) ?? null
  );
};

/** Returns null when `coordinatesText` is not a valid position. */
export const createPlacemark = (elements: PlacemarkElements, coordinatesText: string): Placemark | null => {
  const coordinates = parseFirstTuple(coordinatesText);
  if (!coordinates) return null;
  const text = decodePlacemarkText(elements);
  const fullName = removeUnstorableCharacters(text.name).trim();
  const fullNotes = removeUnstorableCharacters(text.notes);
  const name = truncateCodePoints(fullName, MAX_NAME_LENGTH).trim();
  const notes = truncateCodePoints(fullNotes, MAX_NOTES_LENGTH);
  return {
    name: name || null,
    lat: coordinates.lat,
    lon: coordinates.lon,
    notes,
    isNameShortened: name !== fullName,
    areNotesShortened: notes !== fullNotes,
  };
};
