import { normalizeDeg } from '@/domain/math/angles';
import type { Coordinates } from '@/domain/types';
import { t } from '@/i18n';

import { formatNumber } from './format-number';

const COMPASS_POINTS = t('common.compassPoints').split(' ');
const MAGNETIC_SUFFIX = t('common.magneticSuffix');

export const formatAngle = (angleDeg: number, fractionDigits = 1): string =>
  `${formatNumber(angleDeg, fractionDigits)}°`;

/** Formats with an explicit sign: "+34.0°". */
export const formatAltitude = (altitudeDeg: number, fractionDigits = 1): string => {
  const text = formatAngle(altitudeDeg, fractionDigits);
  return text.startsWith('−') ? text : `+${text}`;
};

/** Formats a true azimuth. With a declination the result is a magnetic bearing, marked "M". */
export const formatAzimuth = (
  trueAzimuthDeg: number,
  declinationDeg: number | null,
  fractionDigits = 1,
): string => {
  const roundedDeg = Number(normalizeDeg(trueAzimuthDeg - (declinationDeg ?? 0)).toFixed(fractionDigits));
  return `${formatAngle(roundedDeg % 360, fractionDigits)}${declinationDeg === null ? '' : MAGNETIC_SUFFIX}`;
};

export const formatCompassPoint = (azimuthDeg: number): string =>
  COMPASS_POINTS[Math.round(normalizeDeg(azimuthDeg) / 22.5) % COMPASS_POINTS.length]!;

/** Six decimals resolve 0.1 m. */
export const PRECISE_COORDINATE_DIGIT_COUNT = 6;

/** Formats as plain decimal degrees, which other map apps accept when pasted. */
export const formatCoordinates = ({ lat, lon }: Coordinates, fractionDigits = 4): string =>
  `${lat.toFixed(fractionDigits)}, ${lon.toFixed(fractionDigits)}`;
