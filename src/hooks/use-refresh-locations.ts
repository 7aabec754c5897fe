import { useState } from 'react';

import { refreshLocations } from '@/actions/sync/sync';

import { useServices } from './use-services';

/** A sync that the user starts, with its progress. */
export const useRefreshLocations = (): { isRefreshing: boolean; startRefresh: () => void } => {
  const services = useServices();
  const [isRefreshing, setIsRefreshing] = useState(false);
  const startRefresh = (): void => {
    setIsRefreshing(true);
    void refreshLocations(services).then(() => setIsRefreshing(false));
  };
  return { isRefreshing, startRefresh };
};
