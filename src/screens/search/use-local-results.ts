import { useMemo } from 'react';

import { parseCoordinates } from '@/domain/geodesy/parse-coordinates';
import type { Location } from '@/domain/locations/location';
import { filterLocations, sortLocations } from '@/domain/locations/query-locations';
import { createQueryMatcher, foldText } from '@/domain/text/fold-text';
import type { Coordinates } from '@/domain/types';
import { formatCoordinates } from '@/helpers/format-angle';
import { useSearchPreparation } from '@/hooks/use-search-preparation';
import { useLocationsStore } from '@/stores/locations.store';
import { usePinStore } from '@/stores/pin.store';
import { type RecentSearch, useRecentSearchesStore } from '@/stores/recent-searches.store';

export interface LocalResults {
  coordinates: Coordinates | null;
  /** Nearest to the pin first. Empty until something is typed. */
  locations: Location[];
  recentSearches: RecentSearch[];
}

/** Returns what `query` finds without a network. */
export const useLocalResults = (query: string): LocalResults => {
  useSearchPreparation();
  const savedLocations = useLocationsStore((state) => state.locations);
  const allRecentSearches = useRecentSearchesStore((state) => state.recentSearches);
  const pin = usePinStore((state) => state.primary);
  const hasQuery = query.trim() !== '';
  const nearestFirst = useMemo(
    () => (hasQuery ? sortLocations(savedLocations, 'distance', pin) : []),
    [hasQuery, savedLocations, pin],
  );

  return useMemo(() => {
    const locations = filterLocations(nearestFirst, query);
    const matchesQuery = createQueryMatcher(query);
    const recentSearches = allRecentSearches.filter(
      (search) =>
        matchesQuery(foldText(search.name ?? formatCoordinates(search))) &&
        !locations.some(({ lat, lon }) => lat === search.lat && lon === search.lon),
    );
    return { coordinates: parseCoordinates(query), locations, recentSearches };
  }, [nearestFirst, allRecentSearches, query]);
};
