import type { Location } from '@/domain/locations/location';
import { createSyncScheduler, type SyncScheduler } from '@/domain/sync/sync-scheduler';
import { t } from '@/i18n';
import type { Unsubscribe } from '@/services/device.service';
import type { Services } from '@/services/services';
import { useAccountStore } from '@/stores/account.store';
import { useConnectivityStore } from '@/stores/connectivity.store';
import { mergeLocations, useLocationsStore } from '@/stores/locations.store';
import { useSyncStore } from '@/stores/sync.store';

import { openAccount } from '../session';
import { hideToast, showToast } from '../toast';
import { runSync, type SyncServices } from './run-sync';

/** Edits in quick succession upload together. */
const EDIT_DELAY_MS = 500;

let activeScheduler: SyncScheduler | null = null;

/** Syncs at launch, at sign-in, after edits, on foreground and on reconnect. */
export const startSync = (services: SyncServices & Pick<Services, 'device'>): Unsubscribe => {
  let isMergingRemoteChanges = false;

  const mergeRemoteChanges = (accountId: string, changed: Location[]): void => {
    if (accountId !== useLocationsStore.getState().ownerAccountId) return;
    isMergingRemoteChanges = true;
    mergeLocations(changed);
    isMergingRemoteChanges = false;
  };

  const scheduler = createSyncScheduler((signal) => runSync(services, signal, mergeRemoteChanges));
  const restartSync = (): void => {
    scheduler.cancel();
    void scheduler.runNow();
  };

  const subscriptions = [
    useAccountStore.subscribe((state, previous) => {
      if (state.token === previous.token) return;
      useSyncStore.setState({ hasFailed: false, pendingCount: 0, rejectedIds: [] });
      restartSync();
    }),
    useSyncStore.subscribe((state, previous) => state.pauseCount !== previous.pauseCount && restartSync()),
    useLocationsStore.subscribe(() => !isMergingRemoteChanges && scheduler.runAfter(EDIT_DELAY_MS)),
    useConnectivityStore.subscribe(
      (state, previous) => state.isOnline && !previous.isOnline && restartSync(),
    ),
    // Leaving the foreground also syncs, because the timer of a last edit would not fire.
    services.device.subscribeToForeground(() => void scheduler.runNow()),
  ];
  activeScheduler = scheduler;
  void scheduler.runNow();

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    scheduler.cancel();
    activeScheduler = null;
  };
};

/** Resolves when a sync has ended with any outcome, or when `signal` aborts. Offline, it resolves at once. */
export const syncIfOnline = async (signal: AbortSignal): Promise<void> => {
  if (!useConnectivityStore.getState().isOnline) return;
  const abortPromise = new Promise((resolve) => signal.addEventListener('abort', resolve));
  await Promise.race([activeScheduler?.runNow(), abortPromise]);
};

/** A sync that the user asked for. It also retries rejected rows, and reports a failure. */
export const refreshLocations = async ({
  syncRepository,
}: Pick<Services, 'syncRepository'>): Promise<void> => {
  const { account } = useAccountStore.getState();
  if (!account) return;
  const outcome = await syncRepository.clearRejections(account.id).then(
    () => activeScheduler?.runNow(),
    () => 'failed',
  );
  const current = useAccountStore.getState();
  if (current.account && !current.token) {
    // The toast for the refused token would cover the sign-in form.
    hideToast();
    openAccount();
  } else if (outcome === 'failed') {
    showToast({ kind: 'error', title: t('sync.failure.title'), message: t('sync.failure.message') });
  }
};

/** Aborts the current sync, and runs none until the returned function is called. */
export const pauseSync = (): Unsubscribe => {
  useSyncStore.setState(({ pauseCount }) => ({ pauseCount: pauseCount + 1 }));
  return () => useSyncStore.setState(({ pauseCount }) => ({ pauseCount: pauseCount - 1 }));
};
