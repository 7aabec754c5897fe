import 'maplibre-gl/dist/maplibre-gl.css';

import type { WebRenderer, WebRendererLoader } from '@/services/web-renderer';

/** maplibre-gl needs no token, and has the part of mapbox-gl's API that the web map uses. */
export const loadSampleRenderer: WebRendererLoader | null = async () => {
  const renderer: unknown = (await import('maplibre-gl')).default;
  return renderer as WebRenderer;
};
