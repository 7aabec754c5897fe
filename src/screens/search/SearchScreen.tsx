import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { openSavedSearchResult, openSearchResult } from '@/actions/recent-searches';
import { SearchField } from '@/components/forms/SearchField';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { isLink } from '@/domain/geodesy/map-link';
import { parseCoordinates } from '@/domain/geodesy/parse-coordinates';
import { t } from '@/i18n';

import { CoordinatesResult } from './CoordinatesResult';
import { CurrentPinSection } from './CurrentPinSection';
import { NoResults } from './NoResults';
import { PlaceResults } from './PlaceResults';
import { RecentSearchResults } from './RecentSearchResults';
import { SavedLocationResults } from './SavedLocationResults';
import { useLocalResults } from './use-local-results';
import { usePlaceSearch } from './use-place-search';

export const SearchScreen = (): ReactElement => {
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  const { coordinates, locations, recentSearches } = useLocalResults(query);
  const hasLocalResults = coordinates !== null || locations.length + recentSearches.length > 0;
  // Coordinates and links stay on the device.
  const search = usePlaceSearch(coordinates || isLink(query) ? '' : query);
  const showsPlaces =
    search.places.length > 0 || search.status === 'loading' || search.status === 'unavailable';

  const openFirstResult = (): void => {
    const typed = parseCoordinates(text);
    if (typed) return openSearchResult({ ...typed, name: null });
    if (locations[0]) return openSavedSearchResult(locations[0]);
    const result = recentSearches[0] ?? (search.status === 'loaded' ? search.places[0] : undefined);
    if (query && result) openSearchResult(result);
  };

  return (
    <Screen kind="pushed" title={t('placeSearch.title')}>
      <View className="px-4 pb-3">
        <SearchField
          autoFocus
          label={t('placeSearch.fieldLabel')}
          value={text}
          onChangeText={setText}
          onSubmit={openFirstResult}
        />
      </View>
      <ScreenScrollView>
        {coordinates && <CoordinatesResult coordinates={coordinates} />}
        {locations.length > 0 && <SavedLocationResults locations={locations} />}
        {recentSearches.length > 0 && <RecentSearchResults searches={recentSearches} canClear={!query} />}
        {showsPlaces && <PlaceResults search={search} />}
        {query !== '' && !hasLocalResults && !showsPlaces && <NoResults query={query} />}
        {query === '' && <CurrentPinSection />}
      </ScreenScrollView>
    </Screen>
  );
};
