import { findNearestTown } from '@/domain/places/nearest-town';
import type { Coordinates } from '@/domain/types';
import { t } from '@/i18n';

import { formatCoordinates } from './format-angle';

const IN_TOWN_DISTANCE_M = 3000;

/** Names a position after the nearest bundled town, or by its coordinates. */
export const describeCoordinates = (coordinates: Coordinates): string => {
  const town = findNearestTown(coordinates);
  if (!town) return formatCoordinates(coordinates);
  return town.distanceM <= IN_TOWN_DISTANCE_M ? town.name : t('map.nearTown', { name: town.name });
};
