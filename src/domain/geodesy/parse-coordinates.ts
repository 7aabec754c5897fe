import type { Coordinates } from '../types';
import { coordinatesSchema } from './coordinates';
import { findLinkCoordinatesText, isLink } from './map-link';

const MAX_TEXT_LENGTH = 120;

type Axis = keyof Coordinates;

interface Angle {
  valueDeg: number;
  /** Null when neither a hemisphere nor a label names the axis. */
  axis: Axis | null;
}

const FRACTION = String.raw`(?:[.,]\d+)?`;
const SECONDS = String.raw`(?:(?: ?' ?|[ :])(\d{1,2}${FRACTION})(?: ?")?| ?')?`;
const MINUTES = String.raw`(?:(?: ?° ?|[ :])(\d{1,2}${FRACTION})${SECONDS}| ?°)?`;
const ANGLE = new RegExp(
  String.raw`^(?:(lat|lon) )?(?:([nsew]) ?)?(?:([+-]) ?)?(\d{1,3}${FRACTION})${MINUTES}(?: ?([nsew]))?$`,
);

const normalizeText = (text: string): string =>
  text
    .replace(/[º˚]/g, '°')
    .replace(/[′’‘´`ʼ]/g, "'")
    .replace(/[″”“]|''/g, '"')
    .replace(/[−–—‐‑]/g, '-')
    .normalize('NFKC')
    .toLowerCase()
    .replace(/[\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '')
    .replace(/"?\blat(?:itude)?\b"?\s*[:=]?/g, ' lat ')
    .replace(/"?\b(?:lng|lon(?:g(?:itude)?)?)\b"?\s*[:=]?/g, ' lon ')
    .replace(/\b(north|south|east|west)\b/g, (word) => word.charAt(0))
    .replace(/deg(?:rees)?\b/g, '°')
    .replace(/[()[\]{}\s]+/g, ' ')
    .replace(/^[ @]+|[ .,;]+$/g, '')
    .replace(/^"([^"]*)"$/, '$1');

const parseAngle = (text: string): Angle | null => {
  const match = ANGLE.exec(text);
  if (!match) return null;
  const [, label, prefix, sign, degreesText, minutesText, secondsText, suffix] = match;
  const hemisphere = prefix ?? suffix;
  if (prefix && suffix) return null;

  const fields = [degreesText, minutesText, secondsText].filter((field) => field !== undefined);
  const [degrees = 0, minutes = 0, seconds = 0] = fields.map((field) => Number(field.replace(',', '.')));
  const hasEarlyFraction = fields.slice(0, -1).some((field) => /[.,]/.test(field));
  if (hasEarlyFraction || minutes >= 60 || seconds > 60) return null;

  const magnitudeDeg = degrees + minutes / 60 + seconds / 3600;
  const labelAxis = (label as Axis | undefined) ?? null;
  if (!hemisphere) return { valueDeg: sign === '-' ? 0 - magnitudeDeg : magnitudeDeg, axis: labelAxis };

  const axis = 'ns'.includes(hemisphere) ? 'lat' : 'lon';
  const isNegative = 'sw'.includes(hemisphere);
  const isContradictory = (sign && (sign === '-') !== isNegative) || (labelAxis && labelAxis !== axis);
  return isContradictory ? null : { valueDeg: isNegative ? 0 - magnitudeDeg : magnitudeDeg, axis };
};

/** Both angles name their axis, or neither does and the latitude is first. "N 38 44" is a single angle. */
const combineAngles = (first: Angle, second: Angle): Coordinates | null => {
  if (first.axis === 'lon' && second.axis === 'lat') return { lat: second.valueDeg, lon: first.valueDeg };
  const isInOrder = first.axis === 'lat' && second.axis === 'lon';
  return isInOrder || (!first.axis && !second.axis) ? { lat: first.valueDeg, lon: second.valueDeg } : null;
};

/** Returns the reading of `text` for each position at which it divides into two angles. */
const listReadings = (text: string): Coordinates[] => {
  const readings: Coordinates[] = [];
  const usesDecimalPoint = /\d\.\d/.test(text);
  for (let index = 1; index < text.length; index++) {
    if (/^[\d.]{2}$/.test(text.slice(index - 1, index + 1))) continue;
    const parts = [text.slice(0, index), text.slice(index).replace(/^ ?[,;/|]? ?/, '')];
    if (usesDecimalPoint && parts.some((part) => part.includes(','))) continue;
    const [first, second] = parts.map(parseAngle);
    const reading = first && second && combineAngles(first, second);
    if (reading) readings.push(reading);
  }
  return readings;
};

/**
 * Reads decimal degrees, degrees with minutes and seconds, geo URIs and map links.
 * Returns null for text that is not a position on Earth, or that can be read in two ways.
 */
export const parseCoordinates = (text: string): Coordinates | null => {
  const candidate = (isLink(text) ? findLinkCoordinatesText(text) : text)?.trim();
  if (!candidate || candidate.length > MAX_TEXT_LENGTH) return null;
  const [reading, ...others] = listReadings(normalizeText(candidate));
  if (!reading || others.some(({ lat, lon }) => lat !== reading.lat || lon !== reading.lon)) return null;
  return coordinatesSchema.safeParse(reading).data ?? null;
};
