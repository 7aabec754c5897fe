import type { ReactElement } from 'react';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';

import type { MapType } from '@/domain/settings';
import { useColorFilter } from '@/hooks/use-color-filter';

interface ThumbnailColors {
  land: string;
  forest: string;
  water: string;
  road?: string;
  relief?: string;
  contour?: string;
  trail?: string;
}

const COLORS: Record<MapType, ThumbnailColors> = {
  standard: { land: '#e9e5dc', forest: '#bfdfa8', water: '#8cc8ee', road: '#f6b94d' },
  satellite: { land: '#6b6844', forest: '#27452a', water: '#14344a', relief: '#1a2416' },
  hybrid: { land: '#6b6844', forest: '#27452a', water: '#14344a', relief: '#1a2416', road: '#fde68a' },
  terrain: { land: '#e7e7e4', forest: '#d3d8cf', water: '#b6c6cf', relief: '#4b4f55' },
  cycleTopo: { land: '#eae6cf', forest: '#b5d69b', water: '#7fc0ea', contour: '#a07c4c', trail: '#c2410c' },
  osm: { land: '#f2efe9', forest: '#add19e', water: '#aad3df', road: '#e892a2', trail: '#b4645a' },
  offline: { land: '#3a3f3a', forest: '#31503a', water: '#2b4a63', road: '#a3a3a3' },
};

const CONTOURS =
  'M16 16c4-3 10 0 8 5s-12 1-8-5M11 11c9-7 23 0 19 11S3 24 11 11M5 6c14-11 37 0 31 19S-6 30 5 6M-2 37c18 8 42 4 45-12S34-2 30-4';

interface MapThumbnailProps {
  mapType: MapType;
  size: number;
}

/** One drawn landscape in the colors of each map type. */
export const MapThumbnail = ({ mapType, size }: MapThumbnailProps): ReactElement => {
  const filter = useColorFilter();
  const { land, forest, water, road, relief, contour, trail } = COLORS[mapType];
  return (
    <Svg width={size} height={size} viewBox="0 0 64 64">
      <Rect width={64} height={64} fill={filter(land)} />
      <Path d="M0 0h38c5 12-1 24-12 30S6 36 0 42ZM50 0h14v18c-9 0-15-8-14-18Z" fill={filter(forest)} />
      {relief && (
        <G fill={filter(relief)}>
          <Path d="m19 18 9-16 8 14-4 16-14 6 4-10ZM52 6l12 4v16l-12 4 4-12Z" opacity={0.45} />
          <Path d="m19 18-4 14-15 6v-8ZM8 46l12-2-4 20H4ZM38 2l8 18-6 16-6-4 4-14Z" opacity={0.22} />
        </G>
      )}
      {contour && <Path d={CONTOURS} fill="none" stroke={filter(contour)} strokeWidth={0.7} />}
      <Path d="M64 34c-10-2-12 8-19 11s-13 8-11 19h30Z" fill={filter(water)} />
      {road && (
        <G fill="none" strokeLinecap="round">
          <Path
            d="M14 50l6 14M30 40 22 28M48 26l16 0M0 60l17-4"
            stroke={filter('#ffffff')}
            strokeWidth={1.4}
          />
          <Path d="M0 52c16 0 26-8 36-17S46 12 44 0" stroke={filter(road)} strokeWidth={3} />
        </G>
      )}
      {trail && (
        <Path
          d="M26 64c2-14-14-16-12-28s8-10 6-18"
          fill="none"
          stroke={filter(trail)}
          strokeWidth={1.4}
          strokeDasharray="3 2"
        />
      )}
      {mapType === 'offline' && (
        <G>
          <Circle cx={32} cy={32} r={14} fill={filter('#171717')} />
          <Path
            d="M32 24v11m-5-4 5 5 5-5M26 40h12"
            fill="none"
            stroke={filter('#4ade80')}
            strokeWidth={2}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        </G>
      )}
    </Svg>
  );
};
