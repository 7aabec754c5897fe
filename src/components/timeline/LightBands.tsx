import type { ReactElement } from 'react';
import { G, Rect } from 'react-native-svg';

import type { LightPeriodKind, LightPeriods } from '@/domain/astronomy/light';
import type { TimeRange } from '@/domain/types';
import { usePalette } from '@/hooks/use-palette';
import { useSettingsStore } from '@/stores/settings.store';
import { BAND_COLORS } from '@/theme/astronomy-colors';

import { CHART_HEIGHT, getTimeX } from './timeline-scale';

/** Golden hour is last, because it overlaps civil twilight and day. */
const PAINT_ORDER: LightPeriodKind[] = ['astronomical', 'nautical', 'civil', 'day', 'golden'];

interface LightBandsProps {
  lightPeriods: LightPeriods;
  /** The range that spans `width`. */
  range: TimeRange;
  width: number;
}

/** Draws day, night and the bands that Settings enables. */
export const LightBands = ({ lightPeriods, range, width }: LightBandsProps): ReactElement => {
  const palette = usePalette();
  const enabledBands = useSettingsStore((state) => state.timelineBands);
  const kinds = PAINT_ORDER.filter((kind) => kind === 'day' || enabledBands.some((band) => band === kind));
  return (
    <G>
      <Rect width={width} height={CHART_HEIGHT} fill={palette.bandNight} />
      {kinds.flatMap((kind) =>
        lightPeriods[kind].map(({ startMs, endMs }, index) => (
          <Rect
            key={`${kind}-${index}`}
            testID={`band-${kind}`}
            x={getTimeX(startMs, range, width)}
            width={getTimeX(endMs, range, width) - getTimeX(startMs, range, width) + 0.5}
            height={CHART_HEIGHT}
            fill={palette[BAND_COLORS[kind]]}
          />
        )),
      )}
    </G>
  );
};
