import 'mapbox-gl/dist/mapbox-gl.css';

import type { WebRendererLoader } from './web-renderer';

/** mapbox-gl throws without a token, so no token means no renderer. */
export const initializeMapRenderer = (mapboxToken: string | null): WebRendererLoader | null => {
  if (!mapboxToken) return null;
  return async () => {
    const { default: mapboxgl } = await import('mapbox-gl');
    mapboxgl.accessToken = mapboxToken;
    return mapboxgl;
  };
};

/** A browser identifies the site through the Referer header, and does not let a page set its User-Agent. */
export const identifyToTileServer = (_tileUrlTemplate: string): void => undefined;
