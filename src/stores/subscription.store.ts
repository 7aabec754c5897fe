import { create } from 'zustand';

import type { Subscription } from '@/domain/forecast/protocol';

export type BillingNotice = 'cancelled' | 'failed' | 'unavailable' | 'nothingToRestore' | 'restoreFailed';

interface SubscriptionState {
  /** Null until the status has been read. */
  subscription: Subscription | null;
  hasStatusFailed: boolean;
  pendingAction: 'purchase' | 'restore' | null;
  /** How the last purchase or restore ended, when it did not unlock the forecast. */
  notice: BillingNotice | null;
}

export const useSubscriptionStore = create<SubscriptionState>(() => ({
  subscription: null,
  hasStatusFailed: false,
  pendingAction: null,
  notice: null,
}));
