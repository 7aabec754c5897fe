import type { ReactElement } from 'react';

import { openSearchResult } from '@/actions/recent-searches';
import { Card } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/controls/Section';
import type { Coordinates } from '@/domain/types';
import { describeSurroundings } from '@/helpers/describe-surroundings';
import { formatCoordinates, PRECISE_COORDINATE_DIGIT_COUNT } from '@/helpers/format-angle';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';

interface CoordinatesResultProps {
  coordinates: Coordinates;
}

export const CoordinatesResult = ({ coordinates }: CoordinatesResultProps): ReactElement => {
  const pin = usePinStore((state) => state.primary);
  const units = useSettingsStore((state) => state.units);
  return (
    <Section title={t('placeSearch.coordinates')}>
      <Card>
        <ListRow
          hasChevron
          title={formatCoordinates(coordinates, PRECISE_COORDINATE_DIGIT_COUNT)}
          detail={describeSurroundings(pin, coordinates, units)}
          leading={<Icon name="crosshairs" color="accent" />}
          onPress={() => openSearchResult({ ...coordinates, name: null })}
        />
      </Card>
    </Section>
  );
};
