import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { AppText } from '@/components/controls/AppText';
import { useColorFilter } from '@/hooks/use-color-filter';
import { t } from '@/i18n';

import { SCORE_COLOR_STOPS } from './score-colors';

export const ScoreLegend = (): ReactElement => {
  const filter = useColorFilter();
  return (
    <View
      accessible
      role="img"
      aria-label={t('forecast.legend.label')}
      className="min-h-7 flex-row items-center gap-2 rounded-full border border-raised bg-surface/95 px-2.5"
    >
      <AppText variant="caption">{t('forecast.legend.low')}</AppText>
      <Svg width={72} height={8}>
        <Defs>
          <LinearGradient id="score-scale" x1={0} y1={0} x2={1} y2={0}>
            {SCORE_COLOR_STOPS.map((color, index) => (
              <Stop key={color} offset={index / (SCORE_COLOR_STOPS.length - 1)} stopColor={filter(color)} />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width={72} height={8} rx={4} fill="url(#score-scale)" />
      </Svg>
      <AppText variant="caption">{t('forecast.legend.high')}</AppText>
    </View>
  );
};
