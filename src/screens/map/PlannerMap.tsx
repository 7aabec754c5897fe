import { memo, type ReactElement } from 'react';

import { movePin } from '@/actions/pin';
import { BaseMap } from '@/components/map/BaseMap';
import { PrimaryPin } from '@/components/map/PrimaryPin';
import type { Insets } from '@/domain/geodesy/map-camera';
import type { Coordinates } from '@/domain/types';
import { useMapType } from '@/hooks/use-map-type';
import { useServices } from '@/hooks/use-services';
import { mainCameraStore } from '@/stores/camera.store';

import { MyPositionDot } from './overlays/MyPositionDot';
import { OfflineRegionOutlines } from './overlays/OfflineRegionOutlines';
import { PlanOverlays } from './overlays/PlanOverlays';
import { SavedLocationMarkers } from './saved-locations/SavedLocationMarkers';

interface PlannerMapProps {
  insets: Insets;
}

/** Each overlay subscribes to its own state, so moving the pin or the time never re-renders the map itself. */
export const PlannerMap = memo(function PlannerMap({ insets }: PlannerMapProps): ReactElement {
  const { device } = useServices();
  const mapType = useMapType();
  const dropPin = (coordinates: Coordinates): void => {
    device.playSelectionHaptic();
    movePin(coordinates);
  };

  return (
    <BaseMap
      mapType={mapType}
      showsStatus={false}
      cameraStore={mainCameraStore}
      insets={insets}
      onLongPress={dropPin}
    >
      {mapType === 'offline' && <OfflineRegionOutlines />}
      <MyPositionDot />
      <PlanOverlays />
      <SavedLocationMarkers />
      <PrimaryPin />
    </BaseMap>
  );
});
