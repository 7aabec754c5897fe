import { FlashList } from '@shopify/flash-list';
import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { openNewLocationEditor } from '@/actions/location-navigation';
import { Icon } from '@/components/controls/Icon';
import { IconButton } from '@/components/controls/IconButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { NO_SCROLL_ANCHORING } from '@/components/layout/list-style';
import type { Location } from '@/domain/locations/location';
import { t } from '@/i18n';

import { LocationListHeader } from './LocationListHeader';
import { LocationMenu } from './LocationMenu';
import { LocationRow } from './LocationRow';
import { useListedLocations } from './use-listed-locations';
import { useSyncRefreshControl } from './use-sync-refresh-control';

/** The last row scrolls clear of the floating button. */
const CONTENT_STYLE = { paddingHorizontal: 16, paddingBottom: 88 };

const getLocationId = (location: Location): string => location.id;

export const LocationList = (): ReactElement => {
  const [query, setQuery] = useState('');
  const [menuLocation, setMenuLocation] = useState<Location | null>(null);
  const { matches, origin } = useListedLocations(query);
  const refreshControl = useSyncRefreshControl();

  return (
    <View className="flex-1">
      <FlashList
        data={matches}
        refreshControl={refreshControl}
        keyExtractor={getLocationId}
        renderItem={({ item }) => (
          <LocationRow location={item} origin={origin} onOpenMenu={setMenuLocation} />
        )}
        ListHeaderComponent={<LocationListHeader query={query} onChangeQuery={setQuery} matches={matches} />}
        ListEmptyComponent={
          <EmptyState
            illustration={<Icon name="map-search-outline" size={48} />}
            title={t('locations.noMatch.title')}
            message={t('locations.noMatch.message')}
          />
        }
        contentContainerStyle={CONTENT_STYLE}
        maintainVisibleContentPosition={NO_SCROLL_ANCHORING}
        keyboardShouldPersistTaps="handled"
      />
      <View className="absolute bottom-4 right-4">
        <IconButton
          variant="primary"
          icon="bookmark-plus-outline"
          label={t('locations.savePin')}
          onPress={openNewLocationEditor}
        />
      </View>
      {menuLocation && <LocationMenu location={menuLocation} onClose={() => setMenuLocation(null)} />}
    </View>
  );
};
