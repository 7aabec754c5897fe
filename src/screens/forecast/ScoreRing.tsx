import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';

import { AppText } from '@/components/controls/AppText';
import { MISSING_VALUE } from '@/helpers/format-number';
import { useColorFilter } from '@/hooks/use-color-filter';
import { usePalette } from '@/hooks/use-palette';

import { computeScoreRgb, SCORE_COLOR_STOPS } from './score-colors';

const RADIUS = 45;
const CIRCUMFERENCE = 2 * Math.PI * RADIUS;

interface ScoreRingProps {
  score: number | null;
  size: number;
}

export const ScoreRing = ({ score, size }: ScoreRingProps): ReactElement => {
  const palette = usePalette();
  const color = `rgb(${computeScoreRgb(score ?? 0, SCORE_COLOR_STOPS.map(useColorFilter())).join()})`;
  return (
    <View className="items-center justify-center" style={{ width: size, height: size }}>
      <View className="absolute -rotate-90">
        <Svg width={size} height={size} viewBox="-50 -50 100 100">
          <Circle r={RADIUS} fill="none" stroke={palette.outline} strokeOpacity={0.4} strokeWidth={9} />
          {score ? (
            <Circle
              r={RADIUS}
              fill="none"
              stroke={color}
              strokeWidth={9}
              strokeLinecap="round"
              strokeDasharray={[(CIRCUMFERENCE * score) / 100, CIRCUMFERENCE]}
            />
          ) : null}
        </Svg>
      </View>
      <AppText variant={size > 50 ? 'value' : 'caption'} allowFontScaling={false}>
        {score ?? MISSING_VALUE}
      </AppText>
    </View>
  );
};
