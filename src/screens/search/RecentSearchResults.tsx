import type { ReactElement } from 'react';
import { View } from 'react-native';

import { clearRecentSearches, openSearchResult } from '@/actions/recent-searches';
import { ListCard } from '@/components/controls/Card';
import { Chip } from '@/components/controls/Chip';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/controls/Section';
import { formatCoordinates } from '@/helpers/format-angle';
import { t } from '@/i18n';
import type { RecentSearch } from '@/stores/recent-searches.store';

import { useDescribeOffset } from './use-describe-offset';

interface RecentSearchResultsProps {
  searches: RecentSearch[];
  canClear: boolean;
}

export const RecentSearchResults = ({ searches, canClear }: RecentSearchResultsProps): ReactElement => {
  const describeOffset = useDescribeOffset();
  return (
    <Section title={t('placeSearch.recent')}>
      <ListCard>
        {searches.map((search) => (
          <ListRow
            key={`${search.lat} ${search.lon}`}
            hasChevron
            title={search.name ?? formatCoordinates(search)}
            detail={describeOffset(search)}
            leading={<Icon name="history" />}
            onPress={() => openSearchResult(search)}
          />
        ))}
      </ListCard>
      {canClear && (
        <View className="-my-1 flex-row">
          <Chip label={t('placeSearch.clearRecent')} onPress={clearRecentSearches} />
        </View>
      )}
    </Section>
  );
};
