import type { ReactElement } from 'react';

import { openConflict } from '@/actions/sync/conflicts';
import { ListCard } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { describeSyncAge } from '@/helpers/describe-sync-age';
import { formatNumber } from '@/helpers/format-number';
import { t } from '@/i18n';
import { useLocationsStore } from '@/stores/locations.store';
import { useSyncStore } from '@/stores/sync.store';
import { useTimeStore } from '@/stores/time.store';

interface SyncSummaryProps {
  syncedAtMs: number | null;
}

export const SyncSummary = ({ syncedAtMs }: SyncSummaryProps): ReactElement => {
  const locations = useLocationsStore((state) => state.locations);
  const { pendingCount, rejectedIds } = useSyncStore();
  const age = useTimeStore((state) => describeSyncAge(syncedAtMs, state.nowMs));
  const conflicts = locations.filter(({ syncState }) => syncState === 'conflict');
  const waitingCount = pendingCount - rejectedIds.length;

  return (
    <ListCard>
      <ListRow
        title={t('sync.locations')}
        leading={<Icon name="bookmark-outline" />}
        value={formatNumber(locations.length)}
      />
      <ListRow title={t('sync.lastSynced')} leading={<Icon name="clock-outline" />} value={age} />
      {waitingCount > 0 && (
        <ListRow
          title={t('sync.waiting')}
          leading={<Icon name="cloud-upload-outline" />}
          value={formatNumber(waitingCount)}
        />
      )}
      {rejectedIds.length > 0 && (
        <ListRow
          title={t('sync.rejected')}
          detail={t('sync.rejectedDetail')}
          leading={<Icon name="alert-circle-outline" color="danger" />}
          value={formatNumber(rejectedIds.length)}
        />
      )}
      {conflicts.length > 0 && (
        <ListRow
          hasChevron
          title={t('sync.conflicts')}
          leading={<Icon name="source-branch" color="warning" />}
          value={formatNumber(conflicts.length)}
          onPress={() => openConflict(conflicts[0]!)}
        />
      )}
    </ListCard>
  );
};
