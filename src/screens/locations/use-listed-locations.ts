import { useFocusEffect } from 'expo-router';
import { useCallback, useDeferredValue, useMemo, useState } from 'react';

import type { Location } from '@/domain/locations/location';
import { filterLocations, sortLocations } from '@/domain/locations/query-locations';
import type { Coordinates } from '@/domain/types';
import { useSearchPreparation } from '@/hooks/use-search-preparation';
import { useLocationsStore } from '@/stores/locations.store';
import { usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';

interface ListedLocations {
  matches: Location[];
  /** The pin, from which distances are measured. */
  origin: Coordinates;
}

/** Returns the locations that match `query`, in the chosen order. */
export const useListedLocations = (query: string): ListedLocations => {
  useSearchPreparation();
  const locations = useLocationsStore((state) => state.locations);
  const sortOrder = useSettingsStore((state) => state.locationSortOrder);
  const deferredQuery = useDeferredValue(query);

  // The pin is read on focus, so that dragging it on the map does not sort the list on every frame.
  const [origin, setOrigin] = useState(() => usePinStore.getState().primary);
  useFocusEffect(useCallback(() => setOrigin(usePinStore.getState().primary), []));

  const sorted = useMemo(() => sortLocations(locations, sortOrder, origin), [locations, sortOrder, origin]);
  const matches = useMemo(() => filterLocations(sorted, deferredQuery), [sorted, deferredQuery]);
  return { matches, origin };
};
