import { interpolateLinear } from '@/domain/math/numbers';
import { parseHexColor } from '@/theme/palette';

/** Evenly spaced from score 0 to 100. Brightness rises with the score, so the scale reads without color vision. */
export const SCORE_COLOR_STOPS = ['#334166', '#7c4ab8', '#e0508a', '#fb8b3c', '#fde047'];

export const computeScoreRgb = (score: number, colorStops: string[]): number[] => {
  const position = (score / 100) * (colorStops.length - 1);
  const upper = parseHexColor(colorStops[Math.ceil(position)]!);
  return parseHexColor(colorStops[Math.floor(position)]!).map((channel, index) =>
    Math.round(interpolateLinear(channel, upper[index]!, position % 1)),
  );
};
