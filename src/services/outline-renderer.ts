import 'maplibre-gl/dist/maplibre-gl.css';

import type { WebRenderer, WebRendererLoader } from './web-renderer';

/**
 * mapbox-gl draws nothing without a valid token. maplibre-gl needs none, and has the part of its API that the
 * web map uses. Only web code imports this module.
 */
export const loadOutlineRenderer: WebRendererLoader = async () => {
  const renderer: unknown = (await import('maplibre-gl')).default;
  return renderer as WebRenderer;
};
