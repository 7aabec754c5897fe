import type { ReactElement } from 'react';
import { View } from 'react-native';

import { PinShape } from '@/components/drawings/PinShape';
import { AnchoredOverlay } from '@/components/map/AnchoredOverlay';
import { BaseMap } from '@/components/map/BaseMap';
import { BOTTOM_ANCHOR, NO_INSETS } from '@/components/map/map-props';
import type { OfflineStyleType } from '@/domain/offline/offline-region';
import type { CameraStore } from '@/stores/camera.store';
import { usePinStore } from '@/stores/pin.store';

import { STYLE_MAP_TYPES } from './style-map-types';

interface RegionMapProps {
  cameraStore: CameraStore;
  styleType: OfflineStyleType;
}

/** The region is everything that this map shows. The pin is drawn for reference, and cannot be dragged. */
export const RegionMap = ({ cameraStore, styleType }: RegionMapProps): ReactElement => {
  const pin = usePinStore((state) => state.primary);
  return (
    <View className="min-h-40 flex-1 rounded-card border-2 border-accent p-0.5">
      <View className="flex-1 overflow-hidden rounded-control">
        <BaseMap mapType={STYLE_MAP_TYPES[styleType]} cameraStore={cameraStore} insets={NO_INSETS}>
          <AnchoredOverlay coordinates={pin} anchor={BOTTOM_ANCHOR} interaction="none">
            <PinShape color="primaryPin" />
          </AnchoredOverlay>
        </BaseMap>
      </View>
    </View>
  );
};
