import { useAccountStore } from '@/stores/account.store';
import { useConnectivityStore } from '@/stores/connectivity.store';
import { useLocationsStore } from '@/stores/locations.store';
import { useSyncStore } from '@/stores/sync.store';

export type SyncStatus = 'local' | 'expired' | 'offline' | 'failed' | 'syncing' | 'conflict' | 'synced';

/** Sums up sync in one word. A routine poll with nothing to upload does not show as syncing. */
export const useSyncStatus = (): SyncStatus => {
  const { account, token } = useAccountStore();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const { hasFailed, pendingCount, rejectedIds } = useSyncStore();
  const hasPending = useLocationsStore((state) =>
    state.locations.some(({ syncState }) => syncState === 'pending'),
  );
  const hasConflict = useLocationsStore((state) =>
    state.locations.some(({ syncState }) => syncState === 'conflict'),
  );

  if (!account) return 'local';
  if (!token) return 'expired';
  if (!isOnline) return 'offline';
  if (hasFailed || rejectedIds.length > 0) return 'failed';
  if (hasPending || pendingCount > 0 || account.syncedAtMs === null) return 'syncing';
  return hasConflict ? 'conflict' : 'synced';
};
