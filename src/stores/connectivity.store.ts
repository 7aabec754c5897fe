import { create } from 'zustand';

interface ConnectivityState {
  isOnline: boolean;
}

export const useConnectivityStore = create<ConnectivityState>(() => ({ isOnline: true }));
