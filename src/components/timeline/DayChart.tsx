import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { toSvgPath } from '@/helpers/svg-path';
import { useFormatter } from '@/hooks/use-formatter';
import { usePalette } from '@/hooks/use-palette';
import { usePinStore } from '@/stores/pin.store';
import { FONT_FAMILIES } from '@/theme/typography';

import { LightBands } from './LightBands';
import { CHART_HEIGHT, getAltitudeY, getHourTicksMs, getTimeX, HORIZON_Y } from './timeline-scale';
import type { TimelineSource } from './timeline-source';

const MIN_WIDTH_FOR_THREE_HOUR_TICKS = 280;

interface DayChartProps {
  source: TimelineSource;
  width: number;
}

/** The parts of the timeline that do not move with the selected time: bands, curves and hour labels. */
export const DayChart = ({ source: { bodies, plan, night }, width }: DayChartProps): ReactElement => {
  const palette = usePalette();
  const { formatHour } = useFormatter();
  const timeZoneId = usePinStore((state) => state.timeZoneId);
  const getX = (timeMs: number): number => getTimeX(timeMs, plan.range, width);

  return (
    <View aria-hidden>
      <View className="overflow-hidden rounded-control">
        <Svg width={width} height={CHART_HEIGHT}>
          <LightBands lightPeriods={plan.lightPeriods} range={plan.range} width={width} />
          <Rect
            y={HORIZON_Y}
            width={width}
            height={CHART_HEIGHT - HORIZON_Y}
            fill={palette.input}
            opacity={0.38}
          />
          {night?.moonFreeRanges.map(({ startMs, endMs }) => {
            const span = { x: getX(startMs), width: getX(endMs) - getX(startMs) };
            return (
              <G key={startMs} testID="moon-free-window">
                <Rect {...span} height={HORIZON_Y} fill={palette.galacticCenter} opacity={0.16} />
                <Rect {...span} height={3} fill={palette.accent} />
              </G>
            );
          })}
          <Line
            x2={width}
            y1={HORIZON_Y}
            y2={HORIZON_Y}
            stroke={palette.primary}
            strokeOpacity={0.45}
            strokeDasharray="3 4"
          />
          {[...bodies].reverse().map((body) => (
            <Path
              key={body}
              d={toSvgPath(
                plan[body].path.map(({ timeMs, altitudeDeg }) => ({
                  x: getX(timeMs),
                  y: getAltitudeY(altitudeDeg),
                })),
              )}
              fill="none"
              stroke={palette[body]}
              strokeWidth={2}
              strokeLinejoin="round"
            />
          ))}
        </Svg>
      </View>
      <Svg width={width} height={20}>
        {getHourTicksMs(plan.range, timeZoneId, width < MIN_WIDTH_FOR_THREE_HOUR_TICKS ? 6 : 3).map(
          (timeMs) => (
            <SvgText
              key={timeMs}
              x={getX(timeMs)}
              y={16}
              textAnchor="middle"
              fontSize={11}
              fontFamily={FONT_FAMILIES.medium}
              fill={palette.secondary}
            >
              {formatHour(timeMs).replace(' ', '')}
            </SvgText>
          ),
        )}
      </Svg>
    </View>
  );
};
