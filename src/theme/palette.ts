export const STANDARD_PALETTE = {
  screen: '#0a0a0a',
  surface: '#171717',
  raised: '#262626',
  outline: '#525252',
  input: '#000000',
  primary: '#ffffff',
  secondary: '#a3a3a3',
  accent: '#4ade80',
  accentFill: '#166534',
  danger: '#f87171',
  dangerFill: '#991b1b',
  warning: '#fbbf24',
  sun: '#fbbf24',
  sunrise: '#fde047',
  sunset: '#fb923c',
  moon: '#bae6fd',
  moonrise: '#7dd3fc',
  moonset: '#60a5fa',
  galacticCenter: '#c4b5fd',
  primaryPin: '#ef4444',
  secondaryPin: '#8b8b8b',
  bandDay: '#2b5a86',
  bandGolden: '#b4741c',
  bandCivil: '#2f4fb0',
  bandNautical: '#23306e',
  bandAstronomical: '#171c42',
  bandNight: '#07080f',
  dotGolden: '#f59e0b',
  dotCivil: '#60a5fa',
  dotNautical: '#6366f1',
  dotAstronomical: '#5b55c4',
  skyNight: '#080a1c',
  skyDay: '#1d3a5c',
  milkyWayArm: '#8f86c9',
  milkyWayCore: '#ffe6d6',
  constellation: '#93c5fd',
  glowDark: '#0b1033',
  glowRural: '#1d4f91',
  glowSuburban: '#2f9e77',
  glowUrban: '#f0a02e',
  glowCity: '#fff1d6',
};

export type ColorToken = keyof typeof STANDARD_PALETTE;
export type Palette = Record<ColorToken, string>;

export const parseHexColor = (hexColor: string): [red: number, green: number, blue: number] => [
  parseInt(hexColor.slice(1, 3), 16),
  parseInt(hexColor.slice(3, 5), 16),
  parseInt(hexColor.slice(5, 7), 16),
];

/** Lifts mid-tones, which keeps secondary text legible. */
const FOREGROUND_GAIN = 1.5;

/** Keeps large areas dim, and below any line or text that is drawn on them. */
const AREA_GAIN = 0.62;

/** Maps a color to a red whose level is its brightness times `gain`. */
const toRed = (hexColor: string, gain: number): string => {
  const [red, green, blue] = parseHexColor(hexColor);
  const brightness = (Math.max(red, green, blue) + 0.3 * red + 0.59 * green + 0.11 * blue) / 510;
  const level = Math.round(255 * Math.min(1, brightness * gain));
  const toHex = (channel: number): string => Math.round(channel).toString(16).padStart(2, '0');
  return `#${toHex(level)}${toHex(level * 0.2 * brightness)}${toHex(level * 0.15 * brightness)}`;
};

/** Maps a color of an illustration to red. */
export const toNightVisionColor = (hexColor: string): string => toRed(hexColor, AREA_GAIN);

export const NIGHT_VISION_PALETTE: Palette = {
  ...(Object.fromEntries(
    Object.entries(STANDARD_PALETTE).map(([token, hexColor]) => [
      token,
      toRed(hexColor, token.startsWith('band') ? AREA_GAIN : FOREGROUND_GAIN),
    ]),
  ) as Palette),
  // Fills carry text, so they stay dark.
  accentFill: '#3d0303',
  dangerFill: '#3d0303',
  raised: '#2b0101',
  surface: '#170000',
  screen: '#080000',
  outline: '#520303',
  primaryPin: '#a80c08',
  skyNight: '#0d0000',
  skyDay: '#330000',
  // The curve would give the two brightest bands the same red.
  glowDark: '#140000',
  glowRural: '#4d0000',
  glowSuburban: '#850000',
  glowUrban: '#bf0000',
};

/** Tailwind reads `accentFill` as `--color-accent-fill`, in classes such as `bg-accent-fill`. */
export const getColorVariableName = (token: string): string =>
  `--color-${token.replace(/[A-Z]/g, (letter) => `-${letter.toLowerCase()}`)}`;
