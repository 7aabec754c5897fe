import { mainCameraStore } from '@/stores/camera.store';
import { useMapViewStore } from '@/stores/map-view.store';
import { updateSettings } from '@/stores/settings.store';

/** A raster cell is 5 km wide, so a closer view is all one color. */
const MAX_LIGHT_POLLUTION_ZOOM = 9;
const REGIONAL_ZOOM = 7;

export const setNightMode = (isNightMode: boolean): void => {
  updateSettings({ isNightMode });
  useMapViewStore.setState({ detailsBody: isNightMode ? 'galacticCenter' : 'sun' });
};

export const setLightPollution = (showsLightPollution: boolean): void => {
  updateSettings({ showsLightPollution });
  const { camera, requestCamera } = mainCameraStore.getState();
  if (showsLightPollution && camera.zoom > MAX_LIGHT_POLLUTION_ZOOM) requestCamera({ zoom: REGIONAL_ZOOM });
};
