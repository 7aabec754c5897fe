import type { ReactElement } from 'react';
import Svg, {
  Circle,
  Defs,
  Ellipse,
  LinearGradient,
  Path,
  RadialGradient,
  Rect,
  Stop,
} from 'react-native-svg';

import { useColorFilter } from '@/hooks/use-color-filter';

const SKY_COLORS = ['#1e2550', '#6d3b8e', '#dd5578', '#fb9a43'];

const CLOUDS = [
  { cx: 80, cy: 42, rx: 110, ry: 9, color: '#f58aa8' },
  { cx: 290, cy: 28, rx: 100, ry: 7, color: '#d977b5' },
  { cx: 200, cy: 58, rx: 130, ry: 7, color: '#ffa17e' },
  { cx: 330, cy: 74, rx: 90, ry: 6, color: '#ffc078' },
  { cx: 110, cy: 82, rx: 95, ry: 5, color: '#ffcf8a' },
];

/** High cloud lit from below. It fills its parent. */
export const SunsetIllustration = (): ReactElement => {
  const filter = useColorFilter();
  return (
    <Svg width="100%" height="100%" viewBox="0 0 360 170" preserveAspectRatio="xMidYMid slice">
      <Defs>
        <LinearGradient id="sunset-sky" x1={0} y1={0} x2={0} y2={0.72}>
          {SKY_COLORS.map((color, index) => (
            <Stop key={color} offset={index / (SKY_COLORS.length - 1)} stopColor={filter(color)} />
          ))}
        </LinearGradient>
        {[...CLOUDS.map(({ color }) => color), '#fff1b8'].map((color, index) => (
          <RadialGradient key={color} id={`sunset-glow-${index}`}>
            <Stop offset={0.25} stopColor={filter(color)} stopOpacity={0.9} />
            <Stop offset={1} stopColor={filter(color)} stopOpacity={0} />
          </RadialGradient>
        ))}
      </Defs>
      <Rect width={360} height={170} fill="url(#sunset-sky)" />
      <Circle cx={246} cy={116} r={44} fill={`url(#sunset-glow-${CLOUDS.length})`} />
      {CLOUDS.map(({ color, ...shape }, index) => (
        <Ellipse key={color} {...shape} fill={`url(#sunset-glow-${index})`} />
      ))}
      <Path d="M0 112l38-16 30 12 44-24 42 26 30-8 58 20 44-14 34 8 40-20v74H0Z" fill={filter('#4a2650')} />
      <Path d="M0 128l52-12 56 16 50-12 70 16 62-12 70 10v36H0Z" fill={filter('#171717')} />
    </Svg>
  );
};
