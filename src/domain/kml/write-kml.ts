import type { Job } from '../jobs/job';
import type { LocationDraft } from '../locations/location';
import { escapeMarkup } from './description';
import { encodePlacemarkText, EXACT_TEXT_DATA_NAME } from './placemark-text';

export const KML_MIME_TYPE = 'application/vnd.google-earth.kml+xml';
export const KML_TYPE_IDENTIFIER = 'com.google.earth.kml';

type ExportedLocation = Omit<LocationDraft, 'isHome'>;

/** String() uses an exponent below 1e-6, which some KML readers reject. */
const formatDegrees = (valueDeg: number): string =>
  valueDeg !== 0 && Math.abs(valueDeg) < 1e-6 ? valueDeg.toFixed(15) : String(valueDeg);

/** The elements are in the order that the KML 2.2 schema requires. */
const writePlacemark = (location: ExportedLocation): string => {
  const { name, description, exactTextJson } = encodePlacemarkText(location);
  return [
    '    <Placemark>',
    `      <name>${escapeMarkup(name)}</name>`,
    description && `      <description>${escapeMarkup(description)}</description>`,
    exactTextJson &&
      `      <ExtendedData><Data name="${EXACT_TEXT_DATA_NAME}"><value>${escapeMarkup(exactTextJson)}</value></Data></ExtendedData>`,
    `      <Point><coordinates>${formatDegrees(location.lon)},${formatDegrees(location.lat)}</coordinates></Point>`,
    '    </Placemark>',
  ]
    .filter(Boolean)
    .join('\n');
};

/** Returns a KML 2.2 document. Yields the fraction written. */
export function* createKmlWriteJob(documentName: string, locations: ExportedLocation[]): Job<string> {
  const placemarks: string[] = [];
  for (const location of locations) {
    placemarks.push(writePlacemark(location));
    yield placemarks.length / locations.length;
  }
  return [
    '<?xml version="1.0" encoding="UTF-8"?>',
    '<kml xmlns="http://www.opengis.net/kml/2.2">',
    '  <Document>',
    `    <name>${escapeMarkup(documentName)}</name>`,
    placemarks.join('\n'),
    '  </Document>',
    '</kml>\n',
  ].join('\n');
}
