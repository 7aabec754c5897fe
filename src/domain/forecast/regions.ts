import type { BoundingBox } from '../types';

export const FORECAST_REGION_IDS = ['northAmerica', 'europe'] as const;
export type ForecastRegionId = (typeof FORECAST_REGION_IDS)[number];

/** Southern Canada ends at 55°N, and Europe at 60°E. */
export const FORECAST_REGION_BOUNDS: Record<ForecastRegionId, BoundingBox> = {
  northAmerica: [-134, 24, -52, 55],
  europe: [-25, 34, 60, 71.5],
};

/** Both regions, and the light's path beyond their edges. */
export const CLOUD_GRID_BOUNDS: BoundingBox = [-145, 17.5, 77.5, 77.5];
