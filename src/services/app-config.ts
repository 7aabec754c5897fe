export interface AppConfig {
  mapboxToken: string | null;
}

/** Expo inlines EXPO_PUBLIC_ variables at build time. */
export const readAppConfig = (): AppConfig => ({
  mapboxToken: process.env.EXPO_PUBLIC_MAPBOX_TOKEN || null,
});
