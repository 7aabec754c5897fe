import type { AppConfig } from './app-config';
import { identifyToTileServer } from './map-renderer';

/** Tile sources that are composed with a base style or used in its place. */
export interface MapSources {
  /** Null without a Mapbox token. */
  hillshadeUrl: string | null;
  openStreetMapTileUrl: string;
}

export const createMapSources = ({ mapboxToken, openStreetMapTileUrl }: AppConfig): MapSources => {
  identifyToTileServer(openStreetMapTileUrl);
  return {
    hillshadeUrl: mapboxToken ? 'mapbox://mapbox.mapbox-terrain-dem-v1' : null,
    openStreetMapTileUrl,
  };
};
