import { MarkerView } from '@rnmapbox/maps';
import type { ReactElement } from 'react';

import { toLonLat } from '@/domain/geodesy/coordinates';

import { type AnchoredOverlayProps, CENTER_ANCHOR } from './map-props';

export const AnchoredOverlay = ({
  coordinates,
  anchor = CENTER_ANCHOR,
  interaction,
  children,
}: AnchoredOverlayProps): ReactElement => (
  <MarkerView
    coordinate={toLonLat(coordinates)}
    anchor={anchor}
    allowOverlap
    allowOverlapWithPuck
    isSelected={interaction === 'drag'}
    stopGesturePropagation={interaction === 'drag'}
    pointerEvents={interaction === 'none' ? 'none' : 'auto'}
  >
    {children}
  </MarkerView>
);
