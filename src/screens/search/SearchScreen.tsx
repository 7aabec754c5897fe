import { type ReactElement, useDeferredValue, useState } from 'react';
import { View } from 'react-native';

import { openSearchResult } from '@/actions/recent-searches';
import { SearchField } from '@/components/forms/SearchField';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { parseCoordinates } from '@/domain/geodesy/parse-coordinates';
import { t } from '@/i18n';

import { CoordinatesResult } from './CoordinatesResult';
import { CurrentPinSection } from './CurrentPinSection';
import { NoResults } from './NoResults';
import { RecentSearchResults } from './RecentSearchResults';
import { SavedLocationResults } from './SavedLocationResults';
import { useLocalResults } from './use-local-results';

export const SearchScreen = (): ReactElement => {
  const [text, setText] = useState('');
  const query = useDeferredValue(text).trim();
  const { coordinates, locations, recentSearches } = useLocalResults(query);
  const hasLocalResults = coordinates !== null || locations.length + recentSearches.length > 0;

  const openTypedCoordinates = (): void => {
    const typed = parseCoordinates(text);
    if (typed) openSearchResult({ ...typed, name: null });
  };

  return (
    <Screen kind="pushed" title={t('placeSearch.title')}>
      <View className="px-4 pb-3">
        <SearchField
          autoFocus
          label={t('placeSearch.fieldLabel')}
          value={text}
          onChangeText={setText}
          onSubmit={openTypedCoordinates}
        />
      </View>
      <ScreenScrollView>
        {coordinates && <CoordinatesResult coordinates={coordinates} />}
        {locations.length > 0 && <SavedLocationResults locations={locations} />}
        {recentSearches.length > 0 && <RecentSearchResults searches={recentSearches} canClear={!query} />}
        {query !== '' && !hasLocalResults && <NoResults query={query} />}
        {query === '' && <CurrentPinSection />}
      </ScreenScrollView>
    </Screen>
  );
};
