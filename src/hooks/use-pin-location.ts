import type { Location } from '@/domain/locations/location';
import { findLocationAt } from '@/domain/locations/query-locations';
import { memoizeLast } from '@/helpers/memoize-last';
import { useLocationsStore } from '@/stores/locations.store';
import { usePinStore } from '@/stores/pin.store';

const getLocationAt = memoizeLast(findLocationAt);

/** Returns the saved location that the pin is on, or null. */
export const usePinLocation = (): Location | null => {
  const locations = useLocationsStore((state) => state.locations);
  const selectedLocationId = useLocationsStore((state) => state.selectedLocationId);
  return usePinStore((state) => getLocationAt(locations, state.primary, selectedLocationId));
};
