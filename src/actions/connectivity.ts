import type { Unsubscribe } from '@/services/device.service';
import type { Services } from '@/services/services';
import { useConnectivityStore } from '@/stores/connectivity.store';

export const startConnectivity = async ({
  connectivity,
}: Pick<Services, 'connectivity'>): Promise<Unsubscribe> => {
  useConnectivityStore.setState({ isOnline: await connectivity.checkIsOnline() });
  return connectivity.subscribe((isOnline) => useConnectivityStore.setState({ isOnline }));
};
