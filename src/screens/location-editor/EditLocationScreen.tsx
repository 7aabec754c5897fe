import { router, useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { deleteLocation, updateLocation } from '@/actions/locations';
import { pauseSync } from '@/actions/sync/sync';
import { ActionButton } from '@/components/controls/ActionButton';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { getLocation } from '@/stores/locations.store';

import { LocationEditor } from './LocationEditor';

export const EditLocationScreen = (): ReactElement => {
  const services = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  // Read once, so that a deletion on another device does not close the editor and lose what was typed.
  const [location] = useState(() => getLocation(id));
  // A version that arrived now would be overwritten on save. Held back, it becomes a conflict copy.
  useEffect(pauseSync, []);

  if (!location) {
    return (
      <Screen kind="pushed" title={t('locations.editor.editTitle')}>
        <ScreenScrollView>
          <EmptyState
            title={t('locations.editor.missing.title')}
            message={t('locations.editor.missing.message')}
          >
            <ActionButton
              label={t('locations.editor.missing.action')}
              onPress={() => router.dismissTo('/locations')}
            />
          </EmptyState>
        </ScreenScrollView>
      </Screen>
    );
  }

  return (
    <LocationEditor
      title={t('locations.editor.editTitle')}
      initialDraft={location}
      onSave={async (draft) => (await updateLocation(services, location, draft)) !== null}
      onDelete={() => deleteLocation(services, location)}
    />
  );
};
