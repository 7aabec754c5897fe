import type { Subscription } from '@/domain/forecast/protocol';
import { BillingError } from '@/services/billing.service';
import type { Services } from '@/services/services';
import { useSubscriptionStore } from '@/stores/subscription.store';

type BillingServices = Pick<Services, 'billing'>;

const { setState } = useSubscriptionStore;

/** Increments with each refresh and each completed purchase or restore, which supersede earlier refreshes. */
let statusVersion = 0;

const storeStatus = (subscription: Subscription): void => {
  statusVersion++;
  setState({ subscription });
};

/** A failure keeps the last known status. */
export const refreshSubscription = async ({ billing }: BillingServices): Promise<void> => {
  const requestVersion = ++statusVersion;
  setState({ hasStatusFailed: false });
  try {
    const subscription = await billing.getStatus();
    if (requestVersion === statusVersion) setState({ subscription });
  } catch {
    if (requestVersion === statusVersion) setState({ hasStatusFailed: true });
  }
};

export const purchaseSubscription = async (
  { billing }: BillingServices,
  productId: string,
): Promise<void> => {
  setState({ pendingAction: 'purchase', notice: null });
  try {
    storeStatus(await billing.purchase(productId));
    setState({ pendingAction: null });
  } catch (error) {
    setState({ notice: error instanceof BillingError ? error.code : 'failed', pendingAction: null });
  }
};

export const restoreSubscription = async ({ billing }: BillingServices): Promise<void> => {
  setState({ pendingAction: 'restore', notice: null });
  try {
    const subscription = await billing.restore();
    storeStatus(subscription);
    setState({ notice: subscription.active ? null : 'nothingToRestore', pendingAction: null });
  } catch {
    setState({ notice: 'restoreFailed', pendingAction: null });
  }
};
