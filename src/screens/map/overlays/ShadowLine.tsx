import { type ReactElement, useMemo } from 'react';

import { createFeatureCollection, createGeodesicLine } from '@/components/map/geodesic-line';
import type { OverlayLayer } from '@/components/map/map-props';
import { VectorOverlay } from '@/components/map/VectorOverlay';
import { usePalette } from '@/hooks/use-palette';
import { usePinStore } from '@/stores/pin.store';
import type { Palette } from '@/theme/palette';

import { useShadow } from '../use-shadow';

/** The length tends to infinity at sunrise and sunset. */
const MAX_DRAWN_LENGTH_M = 1_000_000;

const createLayers = (palette: Palette): OverlayLayer[] => [
  {
    id: 'shadow-casing',
    type: 'line',
    paint: { 'line-color': palette.primary, 'line-width': 9, 'line-opacity': 0.25 },
  },
  {
    id: 'shadow',
    type: 'line',
    paint: { 'line-color': palette.input, 'line-width': 7, 'line-opacity': 0.85 },
  },
];

export const ShadowLine = (): ReactElement => {
  const palette = usePalette();
  const pin = usePinStore((state) => state.primary);
  const shadow = useShadow();
  const lines = shadow
    ? [createGeodesicLine(pin, shadow.bearingDeg, Math.min(shadow.lengthM, MAX_DRAWN_LENGTH_M))]
    : [];
  const layers = useMemo(() => createLayers(palette), [palette]);
  return <VectorOverlay id="shadow" data={createFeatureCollection(lines)} layers={layers} />;
};
