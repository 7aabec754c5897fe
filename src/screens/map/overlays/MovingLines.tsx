import type { Feature } from 'geojson';
import { type ReactElement, useMemo } from 'react';

import { createFeatureCollection, createGeodesicLine } from '@/components/map/geodesic-line';
import type { OverlayLayer } from '@/components/map/map-props';
import { VectorOverlay } from '@/components/map/VectorOverlay';
import type { Body } from '@/domain/types';
import { computeBodyPosition } from '@/hooks/use-body-position';
import { useObserver } from '@/hooks/use-observer';
import { usePalette } from '@/hooks/use-palette';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';
import type { Palette } from '@/theme/palette';

import { useShadow } from '../use-shadow';
import {
  BELOW_HORIZON_OPACITY,
  createAzimuthLayers,
  createAzimuthLine,
  type LineStyle,
} from './azimuth-lines';

/** The length tends to infinity at sunrise and sunset. */
const MAX_SHADOW_LENGTH_M = 1_000_000;

const createLayers = (id: string, palette: Palette, lineStyle: LineStyle): OverlayLayer[] => [
  {
    id: `${id}-shadow-casing`,
    type: 'line',
    filter: ['==', ['get', 'kind'], 'shadow'],
    paint: { 'line-color': palette.primary, 'line-width': 9, 'line-opacity': 0.25 },
  },
  {
    id: `${id}-shadow`,
    type: 'line',
    filter: ['==', ['get', 'kind'], 'shadow'],
    paint: { 'line-color': palette.input, 'line-width': 7, 'line-opacity': 0.85 },
  },
  ...createAzimuthLayers(id, palette, lineStyle),
];

interface MovingLinesProps {
  /** Unique on the map. */
  id: string;
  bodies: Body[];
  lineStyle: LineStyle;
}

/**
 * The direction of each body at the selected time, and with the sun's its shadow.
 * They share one overlay, because the map rebuilds an overlay's tiles on every frame of a scrub.
 */
export const MovingLines = ({ id, bodies, lineStyle }: MovingLinesProps): ReactElement => {
  const palette = usePalette();
  const layers = useMemo(() => createLayers(id, palette, lineStyle), [id, palette, lineStyle]);
  const pin = usePinStore((state) => state.primary);
  const observer = useObserver();
  const timeMs = useTimeStore((state) => state.selectedTimeMs);
  const shadow = useShadow();

  const lines = bodies.map((body): Feature => {
    const { azimuthDeg, isUp } = computeBodyPosition(body, observer, timeMs);
    const opacity = isUp ? 1 : BELOW_HORIZON_OPACITY;
    return createAzimuthLine(pin, azimuthDeg, { kind: body, color: palette[body], opacity });
  });
  if (shadow && bodies.includes('sun')) {
    const lengthM = Math.min(shadow.lengthM, MAX_SHADOW_LENGTH_M);
    lines.push(createGeodesicLine(pin, shadow.bearingDeg, lengthM, { kind: 'shadow' }));
  }
  return <VectorOverlay id={id} data={createFeatureCollection(lines)} layers={layers} />;
};
