import type { ReactElement } from 'react';

import { openSearchResult } from '@/actions/recent-searches';
import { AppText } from '@/components/controls/AppText';
import { ListCard } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { IconButton } from '@/components/controls/IconButton';
import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/controls/Section';
import { Spinner } from '@/components/controls/Spinner';
import type { PlaceResult } from '@/domain/places/place-search';
import { formatCoordinates } from '@/helpers/format-angle';
import { t } from '@/i18n';

import { useDescribeOffset } from './use-describe-offset';
import type { PlaceSearch } from './use-place-search';

const describeArea = (place: PlaceResult): string =>
  [place.region, place.country].filter(Boolean).join(', ') || formatCoordinates(place);

interface PlaceResultsProps {
  search: PlaceSearch;
}

export const PlaceResults = ({ search: { status, places, retry } }: PlaceResultsProps): ReactElement => {
  const describeOffset = useDescribeOffset();
  return (
    <Section title={t('placeSearch.places.title')}>
      <ListCard>
        {status === 'unavailable' && (
          <ListRow
            title={t('placeSearch.places.unavailable')}
            detail={t('placeSearch.places.unavailableDetail')}
            leading={<Icon name="cloud-off-outline" color="warning" />}
            accessory={retry && <IconButton icon="refresh" label={t('common.retry')} onPress={retry} />}
          />
        )}
        {status === 'loading' && places.length === 0 && (
          <ListRow title={t('placeSearch.places.searching')} leading={<Spinner />} />
        )}
        {places.map((place) => (
          <ListRow
            key={`${place.name} ${place.lat} ${place.lon}`}
            title={place.name}
            detail={describeArea(place)}
            leading={<Icon name="map-marker-outline" />}
            value={
              <AppText variant="caption" color="secondary" maxFontSizeMultiplier={1.3}>
                {describeOffset(place)}
              </AppText>
            }
            onPress={() => openSearchResult(place)}
          />
        ))}
      </ListCard>
    </Section>
  );
};
