import type { ReactElement } from 'react';

import { type SyncStatus, useSyncStatus } from '@/hooks/use-sync-status';
import { t } from '@/i18n';
import type { ColorToken } from '@/theme/palette';

import { Chip } from '../controls/Chip';

const DOT_COLORS: Record<SyncStatus, ColorToken> = {
  local: 'secondary',
  expired: 'warning',
  offline: 'secondary',
  failed: 'danger',
  syncing: 'moonset',
  conflict: 'warning',
  synced: 'accent',
};

interface SyncStatusChipProps {
  onPress?: () => void;
}

export const SyncStatusChip = ({ onPress }: SyncStatusChipProps): ReactElement => {
  const status = useSyncStatus();
  const label = t(`sync.status.${status}`);
  return (
    <Chip
      variant={onPress ? 'floating' : 'raised'}
      dotColor={DOT_COLORS[status]}
      label={label}
      accessibilityLabel={t('sync.statusLabel', { status: label })}
      onPress={onPress}
    />
  );
};
