import { BillingError } from '@/services/billing.service';
import type { Services } from '@/services/services';
import { useSubscriptionStore } from '@/stores/subscription.store';

type BillingServices = Pick<Services, 'billing'>;

const { setState } = useSubscriptionStore;

/** A failure keeps the last known status. */
export const refreshSubscription = async ({ billing }: BillingServices): Promise<void> => {
  setState({ hasStatusFailed: false });
  try {
    setState({ subscription: await billing.getStatus() });
  } catch {
    setState({ hasStatusFailed: true });
  }
};

export const purchaseSubscription = async (
  { billing }: BillingServices,
  productId: string,
): Promise<void> => {
  setState({ pendingAction: 'purchase', notice: null });
  try {
    setState({ subscription: await billing.purchase(productId), pendingAction: null });
  } catch (error) {
    setState({ notice: error instanceof BillingError ? error.code : 'failed', pendingAction: null });
  }
};

export const restoreSubscription = async ({ billing }: BillingServices): Promise<void> => {
  setState({ pendingAction: 'restore', notice: null });
  try {
    const subscription = await billing.restore();
    setState({ subscription, notice: subscription.active ? null : 'nothingToRestore', pendingAction: null });
  } catch {
    setState({ notice: 'restoreFailed', pendingAction: null });
  }
};
