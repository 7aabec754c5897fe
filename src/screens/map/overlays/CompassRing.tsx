import type { ReactElement } from 'react';
import { View } from 'react-native';
import Svg, { Ellipse, G, Path, Text as SvgText } from 'react-native-svg';

import { useCamera } from '@/components/map/camera-context';
import type { BodyPlan } from '@/domain/astronomy/day-plan';
import { toRadians } from '@/domain/math/angles';
import type { Body, TimedPosition } from '@/domain/types';
import { toSvgPath } from '@/helpers/svg-path';
import { useBodyPosition } from '@/hooks/use-body-position';
import { useDayPlan } from '@/hooks/use-day-plan';
import { useNorthOffsetDeg } from '@/hooks/use-declination';
import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import { FONT_FAMILIES } from '@/theme/typography';

import { BELOW_HORIZON_OPACITY } from './azimuth-lines';
import { PinAnchor } from './PinAnchor';
import { computeRingRadiusPx, projectOntoRing, type RingView } from './ring-geometry';

const MARGIN_PX = 22;
const MARKER_SIZE_PX = 26;
const TICK_AZIMUTHS_DEG = Array.from({ length: 36 }, (_, index) => index * 10);

const getTicksPath = (view: RingView, northOffsetDeg: number): string =>
  TICK_AZIMUTHS_DEG.map((azimuthDeg) => {
    const direction = { azimuthDeg: azimuthDeg + northOffsetDeg, altitudeDeg: 0 };
    const innerRadiusPx = view.radiusPx - (azimuthDeg % 90 === 0 ? 10 : 5);
    return toSvgPath([
      projectOntoRing(direction, view),
      projectOntoRing(direction, { ...view, radiusPx: innerRadiusPx }),
    ]);
  }).join('');

/** Returns the parts of the day's path that are above the horizon, from each rise to the next set. */
const getArcPath = ({ path, rises, sets }: BodyPlan, view: RingView): string => {
  const arcs: TimedPosition[][] = [[]];
  const positions = [...path.filter(({ altitudeDeg }) => altitudeDeg > 0), ...rises, ...sets];
  for (const position of positions.sort((a, b) => a.timeMs - b.timeMs)) {
    arcs.at(-1)!.push(position);
    if (sets.includes(position)) arcs.push([]);
  }
  return arcs.map((arc) => toSvgPath(arc.map((position) => projectOntoRing(position, view)))).join('');
};

interface BodyMarkerProps {
  body: Body;
  view: RingView;
}

const BodyMarker = ({ body, view }: BodyMarkerProps): ReactElement => {
  const color = usePalette()[body];
  const { azimuthDeg, altitudeDeg, isUp } = useBodyPosition(body);
  const { x, y } = projectOntoRing({ azimuthDeg, altitudeDeg: Math.max(0, altitudeDeg) }, view);
  return (
    <View
      className="absolute items-center justify-center rounded-full"
      style={{
        width: MARKER_SIZE_PX,
        height: MARKER_SIZE_PX,
        backgroundColor: isUp ? `${color}40` : 'transparent',
        opacity: isUp ? 1 : BELOW_HORIZON_OPACITY + 0.2,
        transform: [{ translateX: x }, { translateY: y }],
      }}
    >
      <View
        className="h-4 w-4 rounded-full border-2"
        style={{ borderColor: color, backgroundColor: isUp ? color : 'transparent' }}
      />
    </View>
  );
};

interface CompassRingProps {
  bodies: Body[];
}

/** The horizon around the pin, with the sun's arc and each body where it stands: the zenith is the center. */
export const CompassRing = ({ bodies }: CompassRingProps): ReactElement => {
  const palette = usePalette();
  const northOffsetDeg = useNorthOffsetDeg();
  const view: RingView = {
    radiusPx: useCamera((state) => computeRingRadiusPx(state.viewport)),
    bearingDeg: useCamera((state) => state.camera.bearingDeg),
    pitchDeg: useCamera((state) => state.camera.pitchDeg),
  };
  const size = 2 * (view.radiusPx + MARGIN_PX);
  const north = projectOntoRing(
    { azimuthDeg: northOffsetDeg ?? 0, altitudeDeg: 0 },
    { ...view, radiusPx: view.radiusPx + 11 },
  );
  const ticksPath = getTicksPath(view, northOffsetDeg ?? 0);
  const ellipse = { rx: view.radiusPx, ry: view.radiusPx * Math.cos(toRadians(view.pitchDeg)) };

  return (
    <PinAnchor>
      <View
        aria-hidden
        pointerEvents="none"
        className="items-center justify-center"
        style={{ width: size, height: size }}
      >
        <Svg width={size} height={size} viewBox={`${-size / 2} ${-size / 2} ${size} ${size}`}>
          <Ellipse {...ellipse} fill={palette.screen} fillOpacity={0.14} />
          {/* A dark casing keeps the ring visible on a light map. */}
          {[
            { stroke: palette.screen, strokeOpacity: 0.35, strokeWidth: 3 },
            { stroke: palette.primary, strokeOpacity: 0.7, strokeWidth: 1 },
          ].map((strokeProps) => (
            <G key={strokeProps.strokeWidth} fill="none" {...strokeProps}>
              <Ellipse {...ellipse} />
              <Path d={ticksPath} />
            </G>
          ))}
          <Path
            d={getArcPath(useDayPlan().sun, view)}
            fill="none"
            stroke={palette.sun}
            strokeOpacity={0.8}
            strokeWidth={1.5}
          />
          {[palette.screen, 'none'].map((stroke) => (
            <SvgText
              key={stroke}
              x={north.x}
              y={north.y + 4}
              textAnchor="middle"
              fontSize={11}
              fontFamily={FONT_FAMILIES.semibold}
              fill={palette.primary}
              stroke={stroke}
              strokeWidth={3}
              strokeOpacity={0.5}
            >
              {t(northOffsetDeg === null ? 'map.north' : 'map.magneticNorth')}
            </SvgText>
          ))}
        </Svg>
        {bodies.map((body) => (
          <BodyMarker key={body} body={body} view={view} />
        ))}
      </View>
    </PinAnchor>
  );
};
