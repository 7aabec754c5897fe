import type { StyleSpecification } from 'mapbox-gl';

import type { AppConfig } from './app-config';
import { identifyToTileServer, initializeMapRenderer } from './map-renderer';
import type { WebRendererLoader } from './web-renderer';

/** A style URL, or a style document. */
export type MapStyle = string | StyleSpecification;

export type BaseStyleId = 'streets' | 'satellite' | 'hybrid' | 'light' | 'outdoors' | 'dark';

export interface MapService {
  /** Null when there is no tile provider, as with a missing token. */
  styleUrls: Record<BaseStyleId, string> | null;
  /** Null without a Mapbox token. */
  hillshadeUrl: string | null;
  openStreetMapTileUrl: string;
  /** Null on a phone, and on the web without a token, where the outline's renderer draws every style. */
  loadWebRenderer: WebRendererLoader | null;
}

const MAPBOX_STYLE_URLS: Record<BaseStyleId, string> = {
  streets: 'mapbox://styles/mapbox/streets-v12',
  satellite: 'mapbox://styles/mapbox/satellite-v9',
  hybrid: 'mapbox://styles/mapbox/satellite-streets-v12',
  light: 'mapbox://styles/mapbox/light-v11',
  outdoors: 'mapbox://styles/mapbox/outdoors-v12',
  dark: 'mapbox://styles/mapbox/dark-v11',
};

const MAPBOX_HILLSHADE_URL = 'mapbox://mapbox.mapbox-terrain-dem-v1';

export const createMapService = ({
  mapboxToken,
  openStreetMapTileUrl,
}: Pick<AppConfig, 'mapboxToken' | 'openStreetMapTileUrl'>): MapService => {
  const loadWebRenderer = initializeMapRenderer(mapboxToken);
  identifyToTileServer(openStreetMapTileUrl);
  return {
    styleUrls: mapboxToken ? MAPBOX_STYLE_URLS : null,
    hillshadeUrl: mapboxToken ? MAPBOX_HILLSHADE_URL : null,
    openStreetMapTileUrl,
    loadWebRenderer,
  };
};
