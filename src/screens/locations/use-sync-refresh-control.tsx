import type { ReactElement } from 'react';
import { RefreshControl, type RefreshControlProps } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { useRefreshLocations } from '@/hooks/use-refresh-locations';
import { useAccountStore } from '@/stores/account.store';

/** Returns the pull-to-refresh control, or undefined when there is no account to sync with. */
export const useSyncRefreshControl = (): ReactElement<RefreshControlProps> | undefined => {
  const palette = usePalette();
  const hasAccount = useAccountStore((state) => state.account !== null);
  const { isRefreshing, startRefresh } = useRefreshLocations();
  if (!hasAccount) return undefined;
  return (
    <RefreshControl
      refreshing={isRefreshing}
      onRefresh={startRefresh}
      tintColor={palette.accent}
      colors={[palette.accent]}
      progressBackgroundColor={palette.raised}
    />
  );
};
