import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Line, Path } from 'react-native-svg';

import { computePath } from '@/domain/astronomy/position';
import type { ShootingNight } from '@/domain/search/milky-way-search';
import { HOUR_MS } from '@/domain/time/durations';
import { getLocalNightRange } from '@/domain/time/local-day';
import { getMidpointMs } from '@/domain/time/time-range';
import type { TimeRange } from '@/domain/types';
import { toSvgPath } from '@/helpers/svg-path';
import { useObserver } from '@/hooks/use-observer';
import { usePalette } from '@/hooks/use-palette';
import { usePinStore } from '@/stores/pin.store';

const WIDTH = 72;
const HEIGHT = 34;
const HORIZON_Y = 30;
const HALF_SPAN_MS = 7 * HOUR_MS;
const POINT_COUNT = 17;
/** A lower peak is not stretched to fill the chart. */
const MIN_PEAK_DEG = 20;

interface NightChartProps {
  night: ShootingNight;
}

/** The galactic center's altitude around midnight, filled during the night's windows. */
export const NightChart = ({ night }: NightChartProps): ReactElement => {
  const palette = usePalette();
  const observer = useObserver();
  const timeZoneId = usePinStore((state) => state.timeZoneId);
  const midnightMs = getMidpointMs(getLocalNightRange(night.isoDate, timeZoneId));
  const span = { startMs: midnightMs - HALF_SPAN_MS, endMs: midnightMs + HALF_SPAN_MS };
  const path = computePath('galacticCenter', observer, span, POINT_COUNT);
  const peakDeg = Math.max(MIN_PEAK_DEG, ...path.map(({ altitudeDeg }) => altitudeDeg));

  const toX = (timeMs: number): number => ((timeMs - span.startMs) / (2 * HALF_SPAN_MS)) * WIDTH;
  const drawCurve = (range: TimeRange): string =>
    toSvgPath(
      computePath('galacticCenter', observer, range, POINT_COUNT).map(({ timeMs, altitudeDeg }) => ({
        x: toX(timeMs),
        y: HORIZON_Y - (altitudeDeg / peakDeg) * (HORIZON_Y - 2),
      })),
    );

  return (
    <View aria-hidden>
      <Svg width={WIDTH} height={HEIGHT}>
        <Line x2={WIDTH} y1={HORIZON_Y} y2={HORIZON_Y} stroke={palette.outline} strokeDasharray="2 3" />
        {night.windows.map((window) => (
          <Path
            key={window.startMs}
            d={`${drawCurve(window)}V${HORIZON_Y}H${toX(window.startMs)}Z`}
            fill={palette.galacticCenter}
            fillOpacity={0.45}
          />
        ))}
        <Path d={drawCurve(span)} fill="none" stroke={palette.galacticCenter} strokeWidth={1.2} />
      </Svg>
    </View>
  );
};
