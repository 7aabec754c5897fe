import { addCustomHeader, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import Constants from 'expo-constants';

import type { WebRendererLoader } from './web-renderer';

/** The Android SDK throws on a blank token, even when no Mapbox style or tile is requested. */
const UNSET_TOKEN = 'pk.unset';

/** Configures the native SDK. The token must be set before a map mounts, and before the telemetry call. */
export const initializeMapRenderer = (mapboxToken: string | null): WebRendererLoader | null => {
  void setAccessToken(mapboxToken ?? UNSET_TOKEN);
  setTelemetryEnabled(false);
  return null;
};

/** OpenStreetMap's tile policy requires a User-Agent that names the app. Android matches the whole URL. */
export const identifyToTileServer = (tileUrlTemplate: string): void => {
  const urlPrefix = tileUrlTemplate.split('{')[0]!.replace(/[.?+*()[\]]/g, '\\$&');
  addCustomHeader('User-Agent', `Ridgelight/${Constants.expoConfig?.version} (app.ridgelight)`, {
    urlRegexp: `^${urlPrefix}.*`,
  });
};
