import { createMapService } from '@/services/map.service';

/** The real service over the mock of Mapbox's native module. */
export const createFakeMap = (mapboxToken = 'pk.test') =>
  createMapService({ mapboxToken, openStreetMapTileUrl: 'https://tiles.test/{z}/{x}/{y}.png' });
