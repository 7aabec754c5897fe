import { setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';

import type { WebRendererLoader } from './web-renderer';

/** Configures the native SDK. The token must be set before a map mounts, and before the telemetry call. */
export const initializeMapRenderer = (mapboxToken: string | null): WebRendererLoader | null => {
  void setAccessToken(mapboxToken ?? '');
  setTelemetryEnabled(false);
  return null;
};
