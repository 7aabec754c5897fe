import { useEffect, useMemo } from 'react';

import { storeLocationElevation } from '@/actions/locations';
import type { Location } from '@/domain/locations/location';
import { createElevationQuery } from '@/domain/terrain/point-elevation';
import type { Coordinates } from '@/domain/types';

import { useServices } from './use-services';
import { useTerrainQuery } from './use-terrain-query';

/** Returns the ground's elevation, or null while it is unknown. Memoize `point`. */
export const useElevationM = (point: Coordinates | null): number | null =>
  useTerrainQuery(useMemo(() => point && (() => createElevationQuery(point)), [point])).value;

/** Returns an opened location's elevation. When the location has none, it is looked up and stored. */
export const useLocationElevationLookup = (location: Location | null): number | null => {
  const services = useServices();
  const incompleteLocation = location?.elevationM === null ? location : null;
  const elevationM = useElevationM(incompleteLocation);
  useEffect(() => {
    if (incompleteLocation && elevationM !== null)
      void storeLocationElevation(services, incompleteLocation, elevationM);
  }, [services, incompleteLocation, elevationM]);
  return location?.elevationM ?? elevationM;
};
