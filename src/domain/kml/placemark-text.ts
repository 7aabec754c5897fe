import { z } from 'zod';

import { convertDescriptionToText, convertTextToDescription } from './description';

/**
 * XML cannot hold control characters, and HTML collapses white space. When `name` and `description`
 * would lose something, the export adds the exact text as JSON, in an ExtendedData item of this name.
 */
export const EXACT_TEXT_DATA_NAME = 'ridgelightText';

const placemarkTextSchema = z.object({ name: z.string(), notes: z.string() });

export type PlacemarkText = z.infer<typeof placemarkTextSchema>;

/** The text content of a Placemark's elements. */
export interface PlacemarkElements {
  name: string;
  description: string;
  exactTextJson?: string;
}

/** Characters that XML 1.0 forbids, and the carriage return, which parsers rewrite. */
const NON_XML_CHARACTERS = /[^\t\n\x20-\uFFFD]/g;

const toStandardElements = ({ name, notes }: PlacemarkText): PlacemarkElements => ({
  name: name.replace(NON_XML_CHARACTERS, ' '),
  description: convertTextToDescription(notes).replace(NON_XML_CHARACTERS, ' '),
});

const fromStandardElements = ({ name, description }: PlacemarkElements): PlacemarkText => ({
  // A no-break space would make a duplicate look like another name.
  name: name.replace(/\u00a0/g, ' ').trim(),
  notes: convertDescriptionToText(description),
});

const isSameText = (first: PlacemarkText, second: PlacemarkText): boolean =>
  first.name === second.name && first.notes === second.notes;

const parseExactText = (json: string): PlacemarkText | null => {
  try {
    return placemarkTextSchema.parse(JSON.parse(json));
  } catch {
    return null;
  }
};

export const encodePlacemarkText = ({ name, notes }: PlacemarkText): PlacemarkElements => {
  const elements = toStandardElements({ name, notes });
  if (isSameText(fromStandardElements(elements), { name, notes })) return elements;
  const exactTextJson = JSON.stringify({ name, notes }).replace(
    NON_XML_CHARACTERS,
    (character) => `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`,
  );
  return { ...elements, exactTextJson };
};

/** Ignores the exact text once another app has edited the name or the description. */
export const decodePlacemarkText = (elements: PlacemarkElements): PlacemarkText => {
  const text = fromStandardElements(elements);
  const exactText = elements.exactTextJson ? parseExactText(elements.exactTextJson) : null;
  return exactText && isSameText(fromStandardElements(toStandardElements(exactText)), text)
    ? exactText
    : text;
};
