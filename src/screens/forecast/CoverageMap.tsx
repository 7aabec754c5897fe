import { type ReactElement, useMemo } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Path } from 'react-native-svg';

import { getLandRings } from '@/domain/forecast/coverage';
import { FORECAST_REGION_BOUNDS, type ForecastRegionId } from '@/domain/forecast/regions';
import type { ScreenPoint } from '@/domain/geodesy/map-camera';
import { toMercator } from '@/domain/geodesy/web-mercator';
import type { PlanarPoint } from '@/domain/math/polygon';
import type { Coordinates } from '@/domain/types';
import { toSvgPath } from '@/helpers/svg-path';
import { usePalette } from '@/hooks/use-palette';

const WORLD_SIZE_PX = 1000;
const MIN_EDGE_LENGTH_PX = 1.2;

const projectCoordinates = (coordinates: Coordinates): ScreenPoint => {
  const { x, y } = toMercator(coordinates);
  return { x: x * WORLD_SIZE_PX, y: y * WORLD_SIZE_PX };
};

/** Drops each vertex that is less than a pixel from the last one kept, and the islets that this leaves empty. */
const getRingPath = (ring: PlanarPoint[]): string => {
  const points: ScreenPoint[] = [];
  for (const [lon, lat] of ring) {
    const point = projectCoordinates({ lat, lon });
    const previous = points.at(-1);
    if (!previous || Math.hypot(point.x - previous.x, point.y - previous.y) >= MIN_EDGE_LENGTH_PX)
      points.push(point);
  }
  return points.length > 2 ? `${toSvgPath(points)}Z` : '';
};

interface CoverageMapProps {
  regionId: ForecastRegionId;
  /** The pin, when it is in this region. */
  pin: Coordinates | null;
}

export const CoverageMap = ({ regionId, pin }: CoverageMapProps): ReactElement => {
  const palette = usePalette();
  const landPath = useMemo(() => getLandRings(regionId, 'covered').map(getRingPath).join(''), [regionId]);
  const [west, south, east, north] = FORECAST_REGION_BOUNDS[regionId];
  const topLeft = projectCoordinates({ lat: north, lon: west });
  const bottomRight = projectCoordinates({ lat: south, lon: east });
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
            cx={projectCoordinates(pin).x}
            cy={projectCoordinates(pin).y}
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
