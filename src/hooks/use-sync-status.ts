import { useAccountStore } from '@/stores/account.store';
import { useConnectivityStore } from '@/stores/connectivity.store';
import { useLocationsStore } from '@/stores/locations.store';
import { useSyncStore } from '@/stores/sync.store';

import { useHasUnsyncedChanges } from './use-has-unsynced-changes';

export type SyncStatus = 'local' | 'expired' | 'offline' | 'failed' | 'syncing' | 'conflict' | 'synced';

/** Returns the overall sync status. A routine poll with nothing to upload does not show as syncing. */
export const useSyncStatus = (): SyncStatus => {
  const { account, token } = useAccountStore();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const hasFailed = useSyncStore((state) => state.hasFailed || state.rejectedIds.length > 0);
  const hasUnsyncedChanges = useHasUnsyncedChanges();
  const hasConflict = useLocationsStore((state) =>
    state.locations.some(({ syncState }) => syncState === 'conflict'),
  );

  if (!account) return 'local';
  if (!token) return 'expired';
  if (!isOnline) return 'offline';
  if (hasFailed) return 'failed';
  if (hasUnsyncedChanges || account.syncedAtMs === null) return 'syncing';
  return hasConflict ? 'conflict' : 'synced';
};
