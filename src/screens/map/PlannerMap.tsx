import { memo, type ReactElement } from 'react';

import { movePin } from '@/actions/pin';
import { BaseMap } from '@/components/map/BaseMap';
import { PrimaryPin } from '@/components/map/PrimaryPin';
import type { Insets } from '@/domain/geodesy/map-camera';
import type { Coordinates } from '@/domain/types';
import { useServices } from '@/hooks/use-services';
import { mainCameraStore } from '@/stores/camera.store';

import { PlanOverlays } from './overlays/PlanOverlays';

interface PlannerMapProps {
  insets: Insets;
}

/** Each overlay subscribes to its own state, so moving the pin or the time never re-renders the map itself. */
export const PlannerMap = memo(function PlannerMap({ insets }: PlannerMapProps): ReactElement {
  const { device } = useServices();
  const dropPin = (coordinates: Coordinates): void => {
    device.playSelectionHaptic();
    movePin(coordinates);
  };

  return (
    <BaseMap styleId="streets" cameraStore={mainCameraStore} insets={insets} onLongPress={dropPin}>
      <PlanOverlays />
      <PrimaryPin />
    </BaseMap>
  );
});
