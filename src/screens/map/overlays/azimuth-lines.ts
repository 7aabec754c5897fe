import type { Feature } from 'geojson';

import { createGeodesicLine } from '@/components/map/geodesic-line';
import type { OverlayLayer } from '@/components/map/map-props';
import type { Body, Coordinates } from '@/domain/types';
import type { Palette } from '@/theme/palette';

const LINE_LENGTH_M = 5_000_000;

export const BELOW_HORIZON_OPACITY = 0.4;

export type LineStyle = 'solid' | 'dashed';

interface AzimuthLineProperties {
  kind: Body | 'event';
  color: string;
  opacity: number;
}

export const createAzimuthLine = (
  origin: Coordinates,
  azimuthDeg: number,
  properties: AzimuthLineProperties,
): Feature => createGeodesicLine(origin, azimuthDeg, LINE_LENGTH_M, properties);

/** A dark casing keeps the colored line legible on a light map. */
export const createAzimuthLayers = (id: string, palette: Palette, lineStyle: LineStyle): OverlayLayer[] => [
  {
    id: `${id}-casing`,
    type: 'line',
    filter: ['has', 'color'],
    paint: {
      'line-color': palette.screen,
      'line-width': lineStyle === 'solid' ? 4.5 : 3.5,
      'line-opacity': ['*', 0.45, ['get', 'opacity']],
    },
  },
  {
    id,
    type: 'line',
    filter: ['has', 'color'],
    paint: {
      'line-color': ['get', 'color'],
      'line-opacity': ['get', 'opacity'],
      ...(lineStyle === 'solid' ? { 'line-width': 2.5 } : { 'line-width': 2, 'line-dasharray': [2.5, 2] }),
    },
  },
];
