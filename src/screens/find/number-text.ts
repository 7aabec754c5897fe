import { normalizeDeg } from '@/domain/math/angles';
import { AZIMUTH_LIMITS_DEG, createNumberSchema } from '@/domain/search/alignment-criteria';
import { parseNumber } from '@/helpers/format-number';

export const toNumberText = (value: number): string => String(Number(value.toFixed(2)));

/** `northOffsetDeg` is the declination when bearings are magnetic, and null when they are true. */
export const toBearingText = (trueAzimuthDeg: number, northOffsetDeg: number | null): string =>
  toNumberText(normalizeDeg(trueAzimuthDeg - (northOffsetDeg ?? 0)));

/** Returns the true azimuth, or null when the text is not a bearing. */
export const parseBearingDeg = (text: string, northOffsetDeg: number | null): number | null => {
  const bearingDeg = createNumberSchema(AZIMUTH_LIMITS_DEG).safeParse(parseNumber(text)).data;
  return bearingDeg === undefined ? null : normalizeDeg(bearingDeg + (northOffsetDeg ?? 0));
};
