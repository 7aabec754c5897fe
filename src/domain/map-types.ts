import type { MapType } from './settings';

const TOPOGRAPHIC_TYPES: MapType[] = ['terrain', 'cycleTopo'];
const TOPOGRAPHIC_LATITUDES_DEG = { south: -47, north: 60 };

/** Topographic data exists only between 60°N and 47°S. */
export const isMapTypeAvailable = (mapType: MapType, lat: number): boolean =>
  !TOPOGRAPHIC_TYPES.includes(mapType) ||
  (lat >= TOPOGRAPHIC_LATITUDES_DEG.south && lat <= TOPOGRAPHIC_LATITUDES_DEG.north);
