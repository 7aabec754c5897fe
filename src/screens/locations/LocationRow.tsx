import { memo, type ReactElement } from 'react';

import { showLocationOnMap } from '@/actions/location-navigation';
import { Card } from '@/components/controls/Card';
import { IconButton } from '@/components/controls/IconButton';
import { ListRow } from '@/components/controls/ListRow';
import { LocationIcon } from '@/components/locations/LocationIcon';
import type { Location } from '@/domain/locations/location';
import type { Coordinates } from '@/domain/types';
import { describeOffset } from '@/helpers/describe-offset';
import { t } from '@/i18n';
import { useSettingsStore } from '@/stores/settings.store';

import { ConflictPrompt } from './ConflictPrompt';
import { NextSunEventLabel } from './NextSunEventLabel';
import { RowSyncState } from './RowSyncState';

interface LocationRowProps {
  location: Location;
  origin: Coordinates;
  onOpenMenu: (location: Location) => void;
}

export const LocationRow = memo(function LocationRow({
  location,
  origin,
  onOpenMenu,
}: LocationRowProps): ReactElement {
  const units = useSettingsStore((state) => state.units);
  return (
    <Card className="mb-2">
      <ListRow
        title={location.name}
        detail={describeOffset(origin, location, units)}
        badge={<RowSyncState location={location} />}
        leading={<LocationIcon isHome={location.isHome} />}
        value={<NextSunEventLabel coordinates={location} />}
        onPress={() => showLocationOnMap(location)}
        accessory={
          <IconButton
            icon="dots-vertical"
            label={t('locations.moreFor', { name: location.name })}
            color="secondary"
            onPress={() => onOpenMenu(location)}
          />
        }
      />
      {location.syncState === 'conflict' && <ConflictPrompt location={location} />}
    </Card>
  );
});
