import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { Insets } from '@/domain/geodesy/map-camera';

import { ControlGroup } from './ControlGroup';
import { MapHints } from './MapHints';
import { ShadowChip } from './ShadowChip';

interface MapControlsProps {
  insets: Insets;
}

/** The controls that float over the map's clear area. */
export const MapControls = ({ insets }: MapControlsProps): ReactElement => (
  <View pointerEvents="box-none" className="absolute" style={insets}>
    <ControlGroup id="status" className="left-3 right-16 top-2 max-w-sm gap-1.5">
      <MapHints />
    </ControlGroup>
    <ControlGroup id="chips" className="bottom-7 left-3 items-start">
      <ShadowChip />
    </ControlGroup>
  </View>
);
