import { useLocationsStore } from '@/stores/locations.store';
import { useSyncStore } from '@/stores/sync.store';

/** The backlog includes deleted rows but is read only during a sync. The list has the edits made since. */
export const useHasUnsyncedChanges = (): boolean => {
  const hasBacklog = useSyncStore((state) => state.pendingCount > 0);
  const hasPendingRow = useLocationsStore((state) =>
    state.locations.some(({ syncState }) => syncState === 'pending'),
  );
  return hasBacklog || hasPendingRow;
};
