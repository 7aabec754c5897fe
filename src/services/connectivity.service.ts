import { addNetworkStateListener, getNetworkStateAsync, type NetworkState } from 'expo-network';

import type { Unsubscribe } from './device.service';

export interface ConnectivityService {
  checkIsOnline: () => Promise<boolean>;
  subscribe: (listener: (isOnline: boolean) => void) => Unsubscribe;
}

/** An unknown state counts as online, so that requests are attempted. */
const isOnline = (state: NetworkState): boolean => state.isConnected !== false;

export const createConnectivityService = (): ConnectivityService => ({
  checkIsOnline: async () => isOnline(await getNetworkStateAsync()),
  subscribe: (listener) => {
    const subscription = addNetworkStateListener((state) => listener(isOnline(state)));
    return () => subscription.remove();
  },
});
