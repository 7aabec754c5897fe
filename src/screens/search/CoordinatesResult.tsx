import type { ReactElement } from 'react';

import { openSearchResult } from '@/actions/recent-searches';
import { Card } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/controls/Section';
import { findNearestTown } from '@/domain/places/nearest-town';
import type { Coordinates } from '@/domain/types';
import { formatCoordinates, PRECISE_COORDINATE_DIGIT_COUNT } from '@/helpers/format-angle';
import { t } from '@/i18n';

import { useDescribeOffset } from './use-describe-offset';

interface CoordinatesResultProps {
  coordinates: Coordinates;
}

/** Shows how the text was read and what is nearby, so that swapped or mistyped numbers stand out. */
export const CoordinatesResult = ({ coordinates }: CoordinatesResultProps): ReactElement => {
  const offset = useDescribeOffset()(coordinates);
  const town = findNearestTown(coordinates);
  return (
    <Section title={t('placeSearch.coordinates')}>
      <Card>
        <ListRow
          hasChevron
          title={formatCoordinates(coordinates, PRECISE_COORDINATE_DIGIT_COUNT)}
          detail={town ? `${t('map.nearTown', { name: town.name })} · ${offset}` : offset}
          leading={<Icon name="crosshairs" color="accent" />}
          onPress={() => openSearchResult({ ...coordinates, name: null })}
        />
      </Card>
    </Section>
  );
};
