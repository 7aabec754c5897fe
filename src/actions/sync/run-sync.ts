import type { Location } from '@/domain/locations/location';
import type { RunOutcome } from '@/domain/sync/sync-scheduler';
import type { Services } from '@/services/services';
import { useAccountStore } from '@/stores/account.store';
import { useSyncStore } from '@/stores/sync.store';

import { callWithSession } from '../session';
import { exchangeLocations } from './exchange-locations';

export type SyncServices = Pick<
  Services,
  'server' | 'secretStorage' | 'syncRepository' | 'accountRepository' | 'createUuid'
>;

const isCurrentAccount = (accountId: string): boolean => useAccountStore.getState().account?.id === accountId;

const loadBacklog = async ({ syncRepository }: SyncServices, accountId: string): Promise<void> => {
  const backlog = await syncRepository.readBacklog(accountId);
  if (isCurrentAccount(accountId)) useSyncStore.setState(backlog);
};

const recordSyncTime = async ({ accountRepository }: SyncServices, accountId: string): Promise<void> => {
  const syncedAtMs = Date.now();
  await accountRepository.writeSyncTime(accountId, syncedAtMs);
  useAccountStore.setState(({ account }) =>
    account?.id === accountId ? { account: { ...account, syncedAtMs } } : {},
  );
};

/** Runs one exchange for the current account and publishes its status. It never rejects. */
export const runSync = async (
  services: SyncServices,
  signal: AbortSignal,
  onChange: (accountId: string, changed: Location[]) => void,
): Promise<RunOutcome> => {
  const { account, token } = useAccountStore.getState();
  if (!account || !token || useSyncStore.getState().pauseCount > 0) return 'skipped';
  const accountId = account.id;
  const publishChanges = (changed: Location[]): Promise<void> => {
    onChange(accountId, changed);
    return loadBacklog(services, accountId);
  };

  try {
    await callWithSession(services, async (session) => {
      await loadBacklog(services, accountId);
      await exchangeLocations(services, {
        accountId,
        session: { ...session, signal },
        onChange: publishChanges,
      });
    });
    await recordSyncTime(services, accountId);
    useSyncStore.setState({ hasFailed: false });
    return 'succeeded';
  } catch {
    if (!signal.aborted) useSyncStore.setState({ hasFailed: true });
    return 'failed';
  }
};
