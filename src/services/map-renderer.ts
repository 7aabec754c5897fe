import { addCustomHeader, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import Constants from 'expo-constants';

import type { WebRendererLoader } from './web-renderer';

/** Configures the native SDK. The token must be set before a map mounts, and before the telemetry call. */
export const initializeMapRenderer = (mapboxToken: string | null): WebRendererLoader | null => {
  void setAccessToken(mapboxToken ?? '');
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
