import { MarkerView } from '@rnmapbox/maps';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { toLonLat } from '@/domain/geodesy/coordinates';

import { type AnchoredOverlayProps, CENTER_ANCHOR } from './map-props';

/**
 * On iOS a marker takes every tap inside its bounds, whatever its pointerEvents. This marker is one point in
 * size, and its content overflows it. In a row, Yoga does not limit an absolute child to the parent's width.
 */
const PassiveMarker = ({
  coordinates,
  anchor = CENTER_ANCHOR,
  children,
}: Omit<AnchoredOverlayProps, 'interaction'>): ReactElement => (
  <MarkerView coordinate={toLonLat(coordinates)} allowOverlap allowOverlapWithPuck pointerEvents="none">
    <View collapsable={false} pointerEvents="none" className="h-px w-px flex-row">
      <View
        className="absolute left-1/2 top-1/2"
        style={{ transform: [{ translateX: `${-100 * anchor.x}%` }, { translateY: `${-100 * anchor.y}%` }] }}
      >
        {children}
      </View>
    </View>
  </MarkerView>
);

/** Do not set stopGesturePropagation: on Android it cancels every gesture handler, the child's own included. */
export const AnchoredOverlay = ({ interaction, ...markerProps }: AnchoredOverlayProps): ReactElement => {
  if (interaction === 'none') return <PassiveMarker {...markerProps} />;
  const { coordinates, anchor = CENTER_ANCHOR, children } = markerProps;
  return (
    <MarkerView
      coordinate={toLonLat(coordinates)}
      anchor={anchor}
      allowOverlap
      allowOverlapWithPuck
      isSelected={interaction === 'drag'}
    >
      {children}
    </MarkerView>
  );
};
