import { useLocalSearchParams } from 'expo-router';
import { type ReactElement, useEffect, useState } from 'react';

import { goBack } from '@/actions/navigation';
import { type Conflict, loadConflict } from '@/actions/sync/conflicts';
import { pauseSync } from '@/actions/sync/sync';
import { ActionButton } from '@/components/controls/ActionButton';
import { Spinner } from '@/components/controls/Spinner';
import { EmptyState } from '@/components/layout/EmptyState';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

import { ConflictChoices } from './ConflictChoices';

export const ConflictScreen = (): ReactElement => {
  const services = useServices();
  const { id } = useLocalSearchParams<{ id: string }>();
  const [conflict, setConflict] = useState<Conflict | 'loading' | 'gone' | 'unreadable'>('loading');

  // The choice must apply to the versions on screen.
  useEffect(pauseSync, []);
  useEffect(() => {
    loadConflict(services, id).then(
      (loaded) => setConflict(loaded ?? 'gone'),
      () => setConflict('unreadable'),
    );
  }, [services, id]);

  return (
    <Screen kind="pushed" title={t('sync.conflict.title')}>
      <ScreenScrollView>
        {conflict === 'loading' && <Spinner />}
        {(conflict === 'gone' || conflict === 'unreadable') && (
          <EmptyState
            title={t(`sync.conflict.${conflict}.title`)}
            message={t(`sync.conflict.${conflict}.message`)}
          >
            <ActionButton label={t('common.done')} onPress={goBack} />
          </EmptyState>
        )}
        {typeof conflict === 'object' && <ConflictChoices conflict={conflict} />}
      </ScreenScrollView>
    </Screen>
  );
};
