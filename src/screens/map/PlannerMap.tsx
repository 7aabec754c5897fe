import { memo, type ReactElement } from 'react';

import { selectNearestTrackPoint } from '@/actions/find';
import { movePin } from '@/actions/pin';
import { setSecondaryPin } from '@/actions/secondary-pin';
import { BaseMap } from '@/components/map/BaseMap';
import { useCamera } from '@/components/map/camera-context';
import { PrimaryPin } from '@/components/map/PrimaryPin';
import { getClearArea, type Insets } from '@/domain/geodesy/map-camera';
import type { Coordinates } from '@/domain/types';
import { useMapType } from '@/hooks/use-map-type';
import { useServices } from '@/hooks/use-services';
import { mainCameraStore } from '@/stores/camera.store';
import { type MapPanelId, useMapViewStore } from '@/stores/map-view.store';
import { useSettingsStore } from '@/stores/settings.store';

import { useShowsPlanOverlays } from './layout/use-panel-state';
import { SubjectOverlay } from './line-of-sight/SubjectOverlay';
import { LightPollutionOverlay } from './night/LightPollutionOverlay';
import { useShowsLightPollution } from './night/use-shows-light-pollution';
import { MyPositionDot } from './overlays/MyPositionDot';
import { OfflineRegionOutlines } from './overlays/OfflineRegionOutlines';
import { PlanOverlays } from './overlays/PlanOverlays';
import { SavedLocationMarkers } from './saved-locations/SavedLocationMarkers';
import { SunlightOverlay } from './sunlight/SunlightOverlay';
import { ObserverTrackOverlay } from './where-to-stand/ObserverTrackOverlay';

/** What a tap on the map does while a panel is open. */
const PRESS_HANDLERS: Partial<Record<MapPanelId, (coordinates: Coordinates) => void>> = {
  lineOfSight: setSecondaryPin,
  whereToStand: selectNearestTrackPoint,
};

/** On a lower map the bar would lie under the controls or cover the pins. */
const MIN_HEIGHT_FOR_SCALE_BAR_PX = 244;

interface PlannerMapProps {
  insets: Insets;
}

/** Each overlay subscribes to its own state, so moving the pin or the time never re-renders the map itself. */
export const PlannerMap = memo(function PlannerMap({ insets }: PlannerMapProps): ReactElement {
  const { device } = useServices();
  const mapType = useMapType();
  const isNightMode = useSettingsStore((state) => state.isNightMode);
  const showsLightPollution = useShowsLightPollution();
  const showsPlanOverlays = useShowsPlanOverlays();
  const showsScaleBar = useCamera(
    ({ viewport }) => getClearArea(viewport).height >= MIN_HEIGHT_FOR_SCALE_BAR_PX,
  );
  const panelId = useMapViewStore((state) => state.panelId);
  const dropPin = (coordinates: Coordinates): void => {
    device.playSelectionHaptic();
    movePin(coordinates);
  };

  return (
    <BaseMap
      mapType={mapType}
      isNightMode={isNightMode}
      showsStatus={false}
      showsScaleBar={showsScaleBar}
      cameraStore={mainCameraStore}
      insets={insets}
      onPress={panelId ? PRESS_HANDLERS[panelId] : undefined}
      onLongPress={dropPin}
    >
      {mapType === 'offline' && <OfflineRegionOutlines />}
      <MyPositionDot />
      {showsLightPollution && <LightPollutionOverlay />}
      <SunlightOverlay />
      {showsPlanOverlays && <PlanOverlays />}
      <SavedLocationMarkers />
      <ObserverTrackOverlay />
      <SubjectOverlay />
      <PrimaryPin />
    </BaseMap>
  );
});
