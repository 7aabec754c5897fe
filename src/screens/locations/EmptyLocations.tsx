import type { ReactElement } from 'react';
import { View } from 'react-native';

import { importPickedKml } from '@/actions/import-kml';
import { openNewLocationEditor } from '@/actions/location-navigation';
import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { ScreenScrollView } from '@/components/layout/Screen';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

import { useIsImporting } from './use-is-importing';
import { useSyncRefreshControl } from './use-sync-refresh-control';

export const EmptyLocations = (): ReactElement => {
  const services = useServices();
  const refreshControl = useSyncRefreshControl();
  const isImporting = useIsImporting();
  const isWide = useIsWideLayout();
  return (
    <ScreenScrollView refreshControl={refreshControl}>
      <EmptyState title={t('locations.empty.title')} message={t('locations.empty.message')}>
        <View className={`gap-3 ${isWide ? 'flex-row flex-wrap justify-center' : 'flex-col'}`}>
          <ActionButton
            icon="bookmark-plus-outline"
            label={t('locations.savePin')}
            onPress={openNewLocationEditor}
          />
          <ActionButton
            icon="tray-arrow-down"
            variant="secondary"
            label={t('kml.import.action')}
            isDisabled={isImporting}
            onPress={() => void importPickedKml(services)}
          />
        </View>
      </EmptyState>
    </ScreenScrollView>
  );
};
