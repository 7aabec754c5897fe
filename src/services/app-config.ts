import { getDefaultServerUrl } from './default-server-url';

export interface AppConfig {
  mapboxToken: string | null;
  openStreetMapTileUrl: string;
  serverUrl: string | null;
}

/** Expo inlines EXPO_PUBLIC_ variables at build time. */
export const readAppConfig = (): AppConfig => ({
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null,
  openStreetMapTileUrl:
    process.env.EXPO_PUBLIC_OSM_TILE_URL || 'https://tile.openstreetmap.org/{z}/{x}/{y}.png',
  serverUrl: process.env.EXPO_PUBLIC_SERVER_URL || getDefaultServerUrl(),
});
