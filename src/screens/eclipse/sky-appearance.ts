import { clamp, interpolateLinear } from '@/domain/math/numbers';
import { parseHexColor } from '@/theme/palette';

const SKY_COLORS = { day: '#3f83c9', lowSun: '#a8623c', dark: '#07080f' };

/** The horizon is drawn below this altitude. */
const LOW_SUN_ALTITUDE_DEG = 10;
const TWILIGHT_END_DEG = -8;

/** Perceived brightness follows about the cube root of the light (CIE lightness). */
const BRIGHTNESS_EXPONENT = 1 / 3;

/** The horizon is to scale up to this offset from the sun, and compressed up to the maximum. Both are in view heights. */
const TRUE_SCALE_OFFSET = 0.26;
const MAX_OFFSET = 0.36;

const mixColors = (startColor: string, endColor: string, fraction: number): string => {
  const endChannels = parseHexColor(endColor);
  const channels = parseHexColor(startColor).map((channel, index) =>
    Math.round(interpolateLinear(channel, endChannels[index]!, clamp(fraction, 0, 1))),
  );
  return `#${channels.map((channel) => channel.toString(16).padStart(2, '0')).join('')}`;
};

export const computeSkyColor = (obscurationFraction: number, sunAltitudeDeg: number): string => {
  const clearColor = mixColors(SKY_COLORS.lowSun, SKY_COLORS.day, sunAltitudeDeg / LOW_SUN_ALTITUDE_DEG);
  const daylightFraction = clamp(1 - sunAltitudeDeg / TWILIGHT_END_DEG, 0, 1);
  return mixColors(
    SKY_COLORS.dark,
    clearColor,
    daylightFraction * (1 - obscurationFraction) ** BRIGHTNESS_EXPONENT,
  );
};

export interface HorizonPlacement {
  /** The distance below the sun's center, in view heights. */
  offset: number;
  isToScale: boolean;
}

/** Returns null when the sun is too high for the horizon to matter. */
export const computeHorizonPlacement = (
  sunAltitudeDeg: number,
  viewHeightDeg: number,
): HorizonPlacement | null => {
  if (sunAltitudeDeg > LOW_SUN_ALTITUDE_DEG) return null;
  const trueScaleLimitDeg = TRUE_SCALE_OFFSET * viewHeightDeg;
  if (sunAltitudeDeg <= trueScaleLimitDeg)
    return { offset: Math.max(-0.5, sunAltitudeDeg / viewHeightDeg), isToScale: true };
  const fraction = (sunAltitudeDeg - trueScaleLimitDeg) / (LOW_SUN_ALTITUDE_DEG - trueScaleLimitDeg);
  return { offset: interpolateLinear(TRUE_SCALE_OFFSET, MAX_OFFSET, fraction), isToScale: false };
};
