import { type ReactElement, useEffect } from 'react';

import { importIncomingKml } from '@/actions/import-kml';
import { openAccount } from '@/actions/session';
import { Screen } from '@/components/layout/Screen';
import { SyncStatusChip } from '@/components/sync/SyncStatusChip';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { useKmlImportStore } from '@/stores/kml-import.store';
import { useLocationsStore } from '@/stores/locations.store';

import { EmptyLocations } from './EmptyLocations';
import { ImportStatusCard } from './ImportStatusCard';
import { LocationList } from './LocationList';
import { useIsImporting } from './use-is-importing';

export const LocationsScreen = (): ReactElement => {
  const services = useServices();
  const isEmpty = useLocationsStore((state) => state.locations.length === 0);
  const incomingUri = useKmlImportStore((state) => state.incomingUri);
  const isImporting = useIsImporting();

  useEffect(() => {
    if (incomingUri && !isImporting) void importIncomingKml(services);
  }, [services, incomingUri, isImporting]);

  return (
    <Screen
      kind="tab"
      title={t('locations.title')}
      headerAccessory={<SyncStatusChip onPress={openAccount} />}
    >
      <ImportStatusCard />
      {isEmpty ? <EmptyLocations /> : <LocationList />}
    </Screen>
  );
};
