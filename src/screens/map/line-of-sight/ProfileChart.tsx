import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line, Path } from 'react-native-svg';

import type { ScreenPoint } from '@/domain/geodesy/map-camera';
import type { LineOfSight } from '@/domain/terrain/line-of-sight';
import { toSvgPath } from '@/helpers/svg-path';
import { useElementSize } from '@/hooks/use-element-size';
import { usePalette } from '@/hooks/use-palette';

const HEIGHT = 88;
const MARGIN = 6;
const BASE_HEIGHT = 14;
/** Keeps noise on level ground from filling the chart. */
const MIN_ELEVATION_SPAN_M = 20;
const GRID_FRACTIONS = [0.2, 0.45, 0.7];

interface ProfileChartProps {
  lineOfSight: LineOfSight;
  label: string;
}

export const ProfileChart = ({ lineOfSight, label }: ProfileChartProps): ReactElement => {
  const palette = usePalette();
  const [{ width }, handleLayout] = useElementSize({ width: 334, height: HEIGHT });
  const { samples, obstruction, distanceM: lengthM } = lineOfSight;
  const elevationsM = samples.flatMap(({ elevationM, sightElevationM }) => [elevationM, sightElevationM]);
  const lowestM = elevationsM.reduce((a, b) => Math.min(a, b));
  const spanM = Math.max(MIN_ELEVATION_SPAN_M, elevationsM.reduce((a, b) => Math.max(a, b)) - lowestM);
  const toPoint = (distanceM: number, elevationM: number): ScreenPoint => ({
    x: MARGIN + (distanceM / Math.max(1, lengthM)) * (width - 2 * MARGIN),
    y: MARGIN + (1 - (elevationM - lowestM) / spanM) * (HEIGHT - MARGIN - BASE_HEIGHT),
  });
  const ground = samples.map(({ distanceM, elevationM }) => toPoint(distanceM, elevationM));
  const sight = samples.map(({ distanceM, sightElevationM }) => toPoint(distanceM, sightElevationM));
  const groundPath = toSvgPath(ground);

  const renderMarker = ({ x, y }: ScreenPoint, color: string, radius: number): ReactElement => (
    <Circle cx={x} cy={y} r={radius} fill={color} stroke={palette.primary} strokeWidth={1.2} />
  );

  return (
    <View accessible role="img" aria-label={label} onLayout={handleLayout}>
      <Svg width={width} height={HEIGHT}>
        {GRID_FRACTIONS.map((fraction) => (
          <Line
            key={fraction}
            x1={MARGIN}
            x2={width - MARGIN}
            y1={HEIGHT * fraction}
            y2={HEIGHT * fraction}
            stroke={palette.outline}
            strokeOpacity={0.5}
            strokeDasharray="3 4"
          />
        ))}
        <Path d={`${groundPath}V${HEIGHT}H${MARGIN}Z`} fill={palette.outline} fillOpacity={0.5} />
        <Path
          d={groundPath}
          fill="none"
          stroke={palette.secondary}
          strokeWidth={1.2}
          strokeLinejoin="round"
        />
        <Path d={toSvgPath([ground.at(-1)!, sight.at(-1)!])} stroke={palette.secondary} strokeWidth={3} />
        <Path
          d={toSvgPath(sight)}
          fill="none"
          stroke={palette.primary}
          strokeWidth={1.3}
          strokeDasharray="5 4"
        />
        {renderMarker(sight[0]!, palette.primaryPin, 3.5)}
        {renderMarker(sight.at(-1)!, palette.secondaryPin, 3.5)}
        {obstruction &&
          renderMarker(toPoint(obstruction.distanceM, obstruction.elevationM), palette.danger, 5)}
      </Svg>
    </View>
  );
};
