import { type ReactElement, useMemo } from 'react';

import { createFeatureCollection } from '@/components/map/geodesic-line';
import { VectorOverlay } from '@/components/map/VectorOverlay';
import { usePalette } from '@/hooks/use-palette';
import { usePinStore } from '@/stores/pin.store';

import { useHorizonEvents } from '../use-horizon-events';
import { createAzimuthLayers, createAzimuthLine } from './azimuth-lines';

const OVERLAY_ID = 'event-lines';

/** The directions of the day's rises and sets. */
export const EventLines = (): ReactElement => {
  const palette = usePalette();
  const pin = usePinStore((state) => state.primary);
  const azimuthLines = useHorizonEvents().flatMap(({ position, color }) =>
    position
      ? [createAzimuthLine(pin, position.azimuthDeg, { kind: 'event', color: palette[color], opacity: 1 })]
      : [],
  );
  const layers = useMemo(() => createAzimuthLayers(OVERLAY_ID, palette, 'solid'), [palette]);
  return <VectorOverlay id={OVERLAY_ID} data={createFeatureCollection(azimuthLines)} layers={layers} />;
};
