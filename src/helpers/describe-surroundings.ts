import { findNearestTown } from '@/domain/places/nearest-town';
import type { Units } from '@/domain/settings';
import type { Coordinates } from '@/domain/types';
import { t } from '@/i18n';

import { describeOffset } from './describe-offset';

/** Names the nearest town and the offset from the pin, which reveal swapped or mistyped coordinates. */
export const describeSurroundings = (pin: Coordinates, coordinates: Coordinates, units: Units): string => {
  const offset = describeOffset(pin, coordinates, units, 'distanceFromPin');
  const town = findNearestTown(coordinates);
  return town ? `${t('map.nearTown', { name: town.name })} · ${offset}` : offset;
};
