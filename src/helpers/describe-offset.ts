import { measureGeodesic } from '@/domain/geodesy/geodesic';
import type { Units } from '@/domain/settings';
import type { Coordinates } from '@/domain/types';
import { t } from '@/i18n';

import { formatCompassPoint } from './format-angle';
import { formatDistance } from './format-length';

const AT_PIN_DISTANCE_M = 2;

/** Describes where `place` lies from the pin: "12.4 km NE". */
export const describeOffset = (
  pin: Coordinates,
  place: Coordinates,
  units: Units,
  messageKey: 'distance' | 'distanceFromPin' = 'distance',
): string => {
  const { distanceM, bearingDeg } = measureGeodesic(pin, place);
  if (distanceM <= AT_PIN_DISTANCE_M) return t('locations.atPin');
  return t(`locations.${messageKey}`, {
    distance: formatDistance(distanceM, units),
    direction: formatCompassPoint(bearingDeg),
  });
};
