import { type ReactElement, useId } from 'react';
import Svg, { Circle, Defs, G, LinearGradient, Path, Rect, Stop, Text } from 'react-native-svg';

import { computeLightCondition, type LightCondition } from '@/domain/astronomy/light';
import { computePath } from '@/domain/astronomy/position';
import { toRadians } from '@/domain/math/angles';
import { MINUTE_MS } from '@/domain/time/durations';
import { toSvgPath } from '@/helpers/svg-path';
import { useColorFilter } from '@/hooks/use-color-filter';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import { FONT_FAMILIES } from '@/theme/typography';

import { computeDiscRadiusPx, projectPositions, type SkyLayerProps } from './shot-layer';

const SKY_COLORS: Record<LightCondition, [top: string, bottom: string]> = {
  day: ['#2b5f9e', '#8fb4d9'],
  goldenHour: ['#35508f', '#d19283'],
  twilight: ['#141c45', '#575391'],
  night: ['#0d1430', '#2a355e'],
};

const STEP_CHOICES_MINUTES = [1, 2, 3, 5, 10, 15, 30, 60];
const STEP_COUNT = 3;
const MIN_STEP_PX = 40;
const LABEL_FONT_SIZE = 11;
const SKY_ROTATION_RAD_PER_MINUTE = toRadians(0.25);

/** The sky's color, and outlines of the disc over the next minutes. */
export const ShotSky = (props: SkyLayerProps): ReactElement => {
  const { camera, body, observer, timeMs } = props;
  const palette = usePalette();
  const filterColor = useColorFilter();
  const gradientId = useId();
  const [topColor, bottomColor] = SKY_COLORS[computeLightCondition(observer, timeMs)];

  const radiusPx = computeDiscRadiusPx(props);
  const minStepMinutes =
    Math.max(MIN_STEP_PX, 2.4 * radiusPx) / (camera.focalLengthPx * SKY_ROTATION_RAD_PER_MINUTE);
  const stepMinutes = STEP_CHOICES_MINUTES.find((minutes) => minutes >= minStepMinutes) ?? 60;
  const range = { startMs: timeMs, endMs: timeMs + STEP_COUNT * stepMinutes * MINUTE_MS };
  const points = projectPositions(camera, computePath(body, observer, range, STEP_COUNT + 1));
  const markers = points
    .map((point, index) => ({ ...point, minutes: index * stepMinutes }))
    .filter(({ y, minutes }) => minutes > 0 && y > LABEL_FONT_SIZE);

  return (
    <Svg width={camera.width} height={camera.height}>
      <Defs>
        <LinearGradient id={gradientId} x1={0} y1={0} x2={0} y2={1}>
          <Stop offset={0} stopColor={filterColor(topColor)} />
          <Stop offset={0.85} stopColor={filterColor(bottomColor)} />
        </LinearGradient>
      </Defs>
      <Rect width={camera.width} height={camera.height} fill={`url(#${gradientId})`} />
      <Path
        d={toSvgPath(points)}
        fill="none"
        stroke={palette.primary}
        strokeOpacity={0.3}
        strokeDasharray="1 4"
      />
      {markers.map(({ x, y, minutes }) => (
        <G key={minutes}>
          <Circle
            cx={x}
            cy={y}
            r={Math.max(2, radiusPx)}
            fill="none"
            stroke={palette.primary}
            strokeOpacity={0.55}
            strokeDasharray="3 3"
          />
          <Text
            x={x + radiusPx + 6}
            y={y + 4}
            fill={palette.primary}
            fontFamily={FONT_FAMILIES.medium}
            fontSize={LABEL_FONT_SIZE}
          >
            {t('shot.minutesLater', { minutes })}
          </Text>
        </G>
      ))}
    </Svg>
  );
};
