import type { ReactElement } from 'react';
import { useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getRegionLand, type Outline } from '@/domain/forecast/coverage';
import { FORECAST_REGION_BOUNDS, type ForecastRegionId } from '@/domain/forecast/regions';
import type { ScreenPoint } from '@/domain/geodesy/map-camera';
import { toMercator } from '@/domain/geodesy/web-mercator';
import type { Coordinates } from '@/domain/types';
import { toSvgPath } from '@/helpers/svg-path';
import { usePalette } from '@/hooks/use-palette';

const WORLD_SIZE = 1000;
const MIN_OUTLINE_SPAN_DEG = 1;
const VERTEX_STRIDE = 4;

const project = (coordinates: Coordinates): ScreenPoint => {
  const { x, y } = toMercator(coordinates);
  return { x: x * WORLD_SIZE, y: y * WORLD_SIZE };
};

/** Drops islets and the close vertices of detailed coasts, which are smaller than a pixel here. */
const getLandPath = (outlines: Outline[]): string =>
  outlines
    .filter(({ bounds: [west, , east] }) => east - west >= MIN_OUTLINE_SPAN_DEG)
    .map(({ ring }) => {
      const isCorner = (index: number): boolean =>
        [ring[index - 1], ring[index + 1]].some(
          (neighbor) =>
            !neighbor || Math.hypot(neighbor[0] - ring[index]![0], neighbor[1] - ring[index]![1]) > 1,
        );
      const vertices = ring.filter((_vertex, index) => index % VERTEX_STRIDE === 0 || isCorner(index));
      return `${toSvgPath(vertices.map(([lon, lat]) => project({ lat, lon })))}Z`;
    })
    .join('');

interface CoverageMapProps {
  regionId: ForecastRegionId;
  /** The pin, when it is in this region. */
  pin: Coordinates | null;
}

export const CoverageMap = ({ regionId, pin }: CoverageMapProps): ReactElement => {
  const palette = usePalette();
  const landPath = useMemo(() => getLandPath(getRegionLand(regionId).covered), [regionId]);
  const [west, south, east, north] = FORECAST_REGION_BOUNDS[regionId];
  const topLeft = project({ lat: north, lon: west });
  const bottomRight = project({ lat: south, lon: east });
  return (
    <View aria-hidden className="h-24 flex-1">
      <Svg
        width="100%"
        height="100%"
        viewBox={[topLeft.x, topLeft.y, bottomRight.x - topLeft.x, bottomRight.y - topLeft.y].join(' ')}
      >
        <Path
          d={landPath}
          fill={palette.accentFill}
          stroke={palette.accent}
          strokeOpacity={0.35}
          strokeWidth={0.6}
        />
        {pin && (
          <Circle
            cx={project(pin).x}
            cy={project(pin).y}
            r={6}
            fill={palette.primaryPin}
            stroke={palette.primary}
            strokeWidth={2}
          />
        )}
      </Svg>
    </View>
  );
};
