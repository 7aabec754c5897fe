import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, G, Line, Path, Rect, Text as SvgText } from 'react-native-svg';

import { computePosition } from '@/domain/astronomy/position';
import type { ScreenPoint } from '@/domain/geodesy/map-camera';
import type { HillClearance } from '@/domain/terrain/hill-clearance';
import type { DiscBody } from '@/domain/terrain/upper-limb';
import { HOUR_MS } from '@/domain/time/durations';
import { containsTime, getDurationMs } from '@/domain/time/time-range';
import { formatAngle, formatCompassPoint } from '@/helpers/format-angle';
import { toSvgPath } from '@/helpers/svg-path';
import { useDayPlan } from '@/hooks/use-day-plan';
import { useElementSize } from '@/hooks/use-element-size';
import { useFormatter } from '@/hooks/use-formatter';
import { useObserver } from '@/hooks/use-observer';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import { FONT_FAMILIES } from '@/theme/typography';

import { CHART_HEIGHT, createSkylineScale } from './skyline-scale';

const LABEL_PROPS = { fontSize: 11, fontFamily: FONT_FAMILIES.medium };
const LABEL_OFFSET = { x: 20, y: 13 };
const BASELINE_OFFSET = 4;

/** Moves a label from its hour mark toward the inside of the arc, so that it stays off the path. */
const getHourLabelPoint = ({ x, y }: ScreenPoint, width: number): ScreenPoint => {
  const angleRad = Math.atan2(CHART_HEIGHT - y, width / 2 - x);
  return {
    x: x + LABEL_OFFSET.x * Math.cos(angleRad),
    y: y + LABEL_OFFSET.y * Math.sin(angleRad) + BASELINE_OFFSET,
  };
};

interface SkylineChartProps {
  body: DiscBody;
  clearance: HillClearance;
}

/** The body's path over the horizon profile, with hour marks. The part behind the terrain is dimmed. */
export const SkylineChart = ({ body, clearance }: SkylineChartProps): ReactElement => {
  const palette = usePalette();
  const observer = useObserver();
  const { formatHour } = useFormatter();
  const {
    range,
    [body]: { path },
  } = useDayPlan();
  const [{ width }, handleLayout] = useElementSize({ width: 358, height: CHART_HEIGHT });
  const { toPoint, toPolylines, skyline, altitudeTicksDeg, azimuthTicksDeg } = createSkylineScale(
    clearance.horizonProfile,
    path,
    width,
  );

  const hourMarks = Array.from({ length: Math.ceil(getDurationMs(range) / HOUR_MS) }, (_, hourIndex) => {
    const timeMs = range.startMs + hourIndex * HOUR_MS;
    const isVisible = clearance.visiblePeriods.some((period) => containsTime(period, timeMs));
    return { timeMs, isVisible, ...toPoint(computePosition(body, observer, timeMs)) };
  });
  const skylinePath = toSvgPath(skyline);

  return (
    <View accessible role="img" aria-label={t('terrain.clearance.chart')} onLayout={handleLayout}>
      <Svg width={width} height={CHART_HEIGHT}>
        <Rect width={width} height={CHART_HEIGHT} fill={palette.bandAstronomical} fillOpacity={0.7} />
        {altitudeTicksDeg.map((altitudeDeg) => {
          const { y } = toPoint({ azimuthDeg: 0, altitudeDeg });
          return (
            <Line
              key={altitudeDeg}
              x2={width}
              y1={y}
              y2={y}
              stroke={palette.outline}
              strokeOpacity={0.7}
              strokeDasharray="3 4"
            />
          );
        })}
        <Path
          d={toPolylines(path).map(toSvgPath).join('')}
          fill="none"
          stroke={palette[body]}
          strokeWidth={1.6}
        />
        {hourMarks.map(({ timeMs, x, y }) => (
          <Circle key={timeMs} cx={x} cy={y} r={2.8} fill={palette[body]} />
        ))}
        <Path d={`${skylinePath}V${CHART_HEIGHT}H0Z`} fill={palette.raised} fillOpacity={0.88} />
        <Path
          d={skylinePath}
          fill="none"
          stroke={palette.secondary}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
        {clearance.crossings.map((crossing) => {
          const { x, y } = toPoint(crossing);
          return (
            <Circle
              key={crossing.timeMs}
              cx={x}
              cy={y}
              r={4.5}
              fill={palette[body]}
              stroke={palette.primary}
              strokeWidth={1.4}
            />
          );
        })}
        <G fill={palette.primary}>
          {hourMarks
            .filter(({ isVisible, y }) => isVisible && y > 0)
            .map((mark) => (
              <SvgText
                key={mark.timeMs}
                {...LABEL_PROPS}
                {...getHourLabelPoint(mark, width)}
                textAnchor="middle"
              >
                {formatHour(mark.timeMs).replace(' ', '')}
              </SvgText>
            ))}
        </G>
        <G fill={palette.secondary}>
          {altitudeTicksDeg.slice(1).map((altitudeDeg) => (
            <SvgText
              key={altitudeDeg}
              {...LABEL_PROPS}
              x={5}
              y={toPoint({ azimuthDeg: 0, altitudeDeg }).y - 4}
            >
              {formatAngle(altitudeDeg, 0)}
            </SvgText>
          ))}
          {azimuthTicksDeg.map((azimuthDeg) => (
            <SvgText
              key={`azimuth-${azimuthDeg}`}
              {...LABEL_PROPS}
              x={toPoint({ azimuthDeg, altitudeDeg: 0 }).x}
              y={CHART_HEIGHT - 7}
              textAnchor="middle"
            >
              {formatCompassPoint(azimuthDeg)}
            </SvgText>
          ))}
        </G>
      </Svg>
    </View>
  );
};
