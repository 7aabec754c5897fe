import { create } from 'zustand';

import type { SyncBacklog } from '@/storage/sync.repository';

export interface SyncStoreState extends SyncBacklog {
  hasFailed: boolean;
  /** Sync does not run while this is above zero. */
  pauseCount: number;
}

export const useSyncStore = create<SyncStoreState>(() => ({
  hasFailed: false,
  pauseCount: 0,
  pendingCount: 0,
  rejectedIds: [],
}));
