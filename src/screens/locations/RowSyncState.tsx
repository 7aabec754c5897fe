import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { ColorDot } from '@/components/controls/ColorDot';
import type { Location, SyncState } from '@/domain/locations/location';
import { t } from '@/i18n';
import { useSyncStore } from '@/stores/sync.store';
import type { ColorToken } from '@/theme/palette';

const DOT_COLORS: Record<SyncState | 'rejected', ColorToken> = {
  local: 'secondary',
  pending: 'moonset',
  synced: 'accent',
  conflict: 'warning',
  rejected: 'danger',
};

interface RowSyncStateProps {
  location: Location;
}

export const RowSyncState = ({ location: { id, syncState } }: RowSyncStateProps): ReactElement => {
  const state = useSyncStore(({ rejectedIds }) => (rejectedIds.includes(id) ? 'rejected' : syncState));
  return (
    <View className="flex-row items-center gap-1.5">
      <ColorDot color={DOT_COLORS[state]} />
      <AppText variant="caption" color="secondary">
        {t(`sync.row.${state}`)}
      </AppText>
    </View>
  );
};
