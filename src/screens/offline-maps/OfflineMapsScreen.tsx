import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { t } from '@/i18n';
import { useOfflineRegionsStore } from '@/stores/offline-regions.store';

import { RegionCard } from './RegionCard';

export const OfflineMapsScreen = (): ReactElement => {
  const regions = useOfflineRegionsStore((state) => state.regions);
  const addButton = (
    <ActionButton icon="download" label={t('offline.add')} onPress={() => router.push('/offline-maps/new')} />
  );
  return (
    <Screen kind="pushed" title={t('offline.title')}>
      <ScreenScrollView>
        {regions.map((region) => (
          <RegionCard key={region.id} region={region} />
        ))}
        {regions.length > 0 ? (
          addButton
        ) : (
          <EmptyState title={t('offline.empty.title')} message={t('offline.empty.message')}>
            {addButton}
          </EmptyState>
        )}
      </ScreenScrollView>
    </Screen>
  );
};
