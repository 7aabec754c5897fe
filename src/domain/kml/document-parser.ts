import { SaxesParser, type SaxesTagPlain } from 'saxes';

import { createPlacemark, type Placemark } from './placemark';
import { EXACT_TEXT_DATA_NAME } from './placemark-text';

export interface KmlContent {
  placemarks: Placemark[];
  /** Placemarks without a valid Point. */
  skippedCount: number;
  hasAddress: boolean;
  hasNetworkLink: boolean;
}

type Field = 'name' | 'description' | 'exactTextJson' | 'coordinates';

interface OpenPlacemark {
  depth: number;
  fields: Partial<Record<Field, string>>;
  dataName?: string;
}

const getLocalName = ({ name }: SaxesTagPlain): string => name.slice(name.indexOf(':') + 1);

/**
 * Returns a parser for one KML document, which adds what it reads to `content` and throws on invalid XML.
 * Namespaces are not resolved, because real exports use old ones and undeclared prefixes.
 * saxes never expands an entity declaration: a reference to one is an error.
 */
export const createDocumentParser = (content: KmlContent): SaxesParser => {
  const parser = new SaxesParser();
  const path: string[] = [];
  let placemark: OpenPlacemark | null = null;
  let capture: { field: Field; depth: number; text: string } | null = null;

  const findField = (name: string, { depth, dataName }: OpenPlacemark): Field | null => {
    if ((name === 'name' || name === 'description') && path.length === depth + 1) return name;
    if (name === 'coordinates' && path[path.length - 2] === 'Point') return name;
    return name === 'value' && dataName === EXACT_TEXT_DATA_NAME ? 'exactTextJson' : null;
  };

  const finishPlacemark = ({ fields }: OpenPlacemark): void => {
    const { name = '', description = '', exactTextJson, coordinates = '' } = fields;
    const result = createPlacemark({ name, description, exactTextJson }, coordinates);
    if (result) content.placemarks.push(result);
    else content.skippedCount++;
  };

  const appendText = (text: string): void => {
    if (capture) capture.text += text;
  };
  parser.on('text', appendText);
  parser.on('cdata', appendText);

  parser.on('opentag', (tag) => {
    const name = getLocalName(tag);
    if (path.length === 0 && name !== 'kml') throw new Error(`The root element is <${tag.name}>, not <kml>.`);
    path.push(name);
    if (capture) {
      // Some apps write a description's HTML as child elements.
      if (capture.field === 'description') appendText(`<${name}>`);
    } else if (placemark) {
      if (name === 'address') content.hasAddress = true;
      if (name === 'Data') placemark.dataName = tag.attributes.name;
      const field = findField(name, placemark);
      if (field && !(field in placemark.fields)) capture = { field, depth: path.length, text: '' };
    } else if (name === 'Placemark') {
      placemark = { depth: path.length, fields: {} };
    } else if (name === 'NetworkLink') {
      content.hasNetworkLink = true;
    }
  });

  parser.on('closetag', (tag) => {
    if (placemark && capture?.depth === path.length) {
      placemark.fields[capture.field] = capture.text;
      capture = null;
    } else if (capture?.field === 'description' && !tag.isSelfClosing) {
      appendText(`</${getLocalName(tag)}>`);
    } else if (placemark?.depth === path.length) {
      finishPlacemark(placemark);
      placemark = null;
    }
    path.pop();
  });

  return parser;
};
