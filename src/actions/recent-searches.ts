import { z } from 'zod';

import { coordinatesSchema } from '@/domain/geodesy/coordinates';
import type { Location } from '@/domain/locations/location';
import type { Unsubscribe } from '@/services/device.service';
import type { Services } from '@/services/services';
import { type RecentSearch, useRecentSearchesStore } from '@/stores/recent-searches.store';

import { goToLocation } from './location-navigation';
import { goBack } from './navigation';
import { persistPreference } from './persist-preference';
import { goToPlace } from './pin';

const RECENT_SEARCHES_KEY = 'recentSearches';
const MAX_RECENT_SEARCH_COUNT = 10;

const storedSearchesSchema = z.array(coordinatesSchema.extend({ name: z.string().nullable() }));

const addRecentSearch = ({ name, lat, lon }: RecentSearch): void =>
  useRecentSearchesStore.setState(({ recentSearches }) => {
    const others = recentSearches.filter((search) => search.lat !== lat || search.lon !== lon);
    return { recentSearches: [{ name, lat, lon }, ...others].slice(0, MAX_RECENT_SEARCH_COUNT) };
  });

export const clearRecentSearches = (): void => useRecentSearchesStore.setState({ recentSearches: [] });

/** Records the result as a recent search, moves the pin there, and returns to the screen that opened Search. */
export const openSearchResult = (result: RecentSearch): void => {
  addRecentSearch(result);
  goToPlace(result, result.name);
  goBack();
};

export const openSavedSearchResult = (location: Location): void => {
  addRecentSearch(location);
  goToLocation(location);
  goBack();
};

export const startRecentSearches = async (
  services: Pick<Services, 'preferenceRepository' | 'device'>,
): Promise<Unsubscribe> => {
  const stored = await services.preferenceRepository.readPreference(RECENT_SEARCHES_KEY);
  useRecentSearchesStore.setState({ recentSearches: storedSearchesSchema.safeParse(stored).data ?? [] });
  return persistPreference(
    services,
    RECENT_SEARCHES_KEY,
    useRecentSearchesStore,
    (state) => state.recentSearches,
  );
};
