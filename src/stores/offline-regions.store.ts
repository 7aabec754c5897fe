import { create } from 'zustand';

import type { OfflineRegion } from '@/domain/offline/offline-region';

interface OfflineRegionsState {
  regions: OfflineRegion[];
  /** Progress of the one region that is downloading, 0 to 100. */
  downloadPercent: number;
}

export const useOfflineRegionsStore = create<OfflineRegionsState>(() => ({
  regions: [],
  downloadPercent: 0,
}));

export const setRegions = (update: (regions: OfflineRegion[]) => OfflineRegion[]): void =>
  useOfflineRegionsStore.setState(({ regions }) => ({ regions: update(regions) }));
