import { findNearestTown } from '@/domain/places/nearest-town';
import type { Units } from '@/domain/settings';
import type { Coordinates } from '@/domain/types';
import { t } from '@/i18n';

import { describeOffset } from './describe-offset';

/** Describes typed coordinates so that swapped or mistyped numbers stand out: "Near Interlaken · 12.4 km NE". */
export const describeSurroundings = (pin: Coordinates, coordinates: Coordinates, units: Units): string => {
  const offset = describeOffset(pin, coordinates, units);
  const town = findNearestTown(coordinates);
  return town ? `${t('map.nearTown', { name: town.name })} · ${offset}` : offset;
};
