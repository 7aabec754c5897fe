import type { ReactElement } from 'react';

import { openSavedSearchResult } from '@/actions/recent-searches';
import { AppText } from '@/components/controls/AppText';
import { ListCard } from '@/components/controls/Card';
import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/controls/Section';
import { LocationIcon } from '@/components/locations/LocationIcon';
import type { Location } from '@/domain/locations/location';
import { formatNumber } from '@/helpers/format-number';
import { t } from '@/i18n';

import { useDescribeOffset } from './use-describe-offset';

const MAX_SHOWN_COUNT = 8;

interface SavedLocationResultsProps {
  locations: Location[];
}

export const SavedLocationResults = ({ locations }: SavedLocationResultsProps): ReactElement => {
  const describeOffset = useDescribeOffset();
  return (
    <Section title={t('placeSearch.savedLocations')}>
      <ListCard>
        {locations.slice(0, MAX_SHOWN_COUNT).map((location) => (
          <ListRow
            key={location.id}
            hasChevron
            title={location.name}
            detail={describeOffset(location)}
            leading={<LocationIcon isHome={location.isHome} />}
            onPress={() => openSavedSearchResult(location)}
          />
        ))}
      </ListCard>
      {locations.length > MAX_SHOWN_COUNT && (
        <AppText variant="caption" color="secondary">
          {t('placeSearch.moreLocations', {
            shownCount: MAX_SHOWN_COUNT,
            total: formatNumber(locations.length),
          })}
        </AppText>
      )}
    </Section>
  );
};
