import { type ReactElement, useMemo } from 'react';

import { createFeatureCollection } from '@/components/map/geodesic-line';
import { VectorOverlay } from '@/components/map/VectorOverlay';
import type { Body } from '@/domain/types';
import { useBodyPosition } from '@/hooks/use-body-position';
import { usePalette } from '@/hooks/use-palette';
import { usePinStore } from '@/stores/pin.store';

import { BELOW_HORIZON_OPACITY, createAzimuthLayers, createAzimuthLine } from './azimuth-lines';

interface BodyLineProps {
  body: Body;
  lineStyle?: 'solid' | 'dashed';
}

/** The direction of a body at the selected time. */
export const BodyLine = ({ body, lineStyle = 'dashed' }: BodyLineProps): ReactElement => {
  const id = `${body}-line`;
  const palette = usePalette();
  const pin = usePinStore((state) => state.primary);
  const { azimuthDeg, isUp } = useBodyPosition(body);
  const line = createAzimuthLine(pin, azimuthDeg, palette[body], isUp ? 1 : BELOW_HORIZON_OPACITY);
  const layers = useMemo(() => createAzimuthLayers(id, palette, lineStyle), [id, palette, lineStyle]);
  return <VectorOverlay id={id} data={createFeatureCollection([line])} layers={layers} />;
};
