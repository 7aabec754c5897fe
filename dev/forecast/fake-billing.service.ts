import { FORECAST_PRODUCT_ID, NO_SUBSCRIPTION, type Subscription } from '@/domain/forecast/protocol';
import { DAY_MS, SECOND_MS } from '@/domain/time/durations';
import { BillingError, type BillingService } from '@/services/billing.service';

export type SandboxOutcome = 'purchase' | 'expireSoon' | 'cancel' | 'error';

const DURATIONS_MS = { purchase: 30 * DAY_MS, expireSoon: 10 * SECOND_MS };

interface FakeBillingOptions {
  /** Stands in for the store's payment sheet. */
  chooseOutcome: () => Promise<SandboxOutcome>;
  /** Stands in for the store's notification to the server. */
  notifyServer: (subscription: Subscription) => Promise<unknown>;
}

/** Simulates a store's sandbox. Its purchase lasts until the app is reloaded. */
export const createFakeBillingService = ({
  chooseOutcome,
  notifyServer,
}: FakeBillingOptions): BillingService => {
  let expiresAtMs: number | null = null;

  const getStatus = async (): Promise<Subscription> => {
    if (expiresAtMs === null) return NO_SUBSCRIPTION;
    const subscription = {
      active: expiresAtMs > Date.now(),
      productId: FORECAST_PRODUCT_ID,
      expiresAt: new Date(expiresAtMs).toISOString(),
    };
    await notifyServer(subscription);
    return subscription;
  };

  return {
    offer: { productId: FORECAST_PRODUCT_ID, priceText: 'sandbox, no charge' },
    getStatus,
    restore: getStatus,
    purchase: async () => {
      const outcome = await chooseOutcome();
      if (outcome === 'cancel') throw new BillingError('cancelled');
      if (outcome === 'error') throw new BillingError('failed');
      expiresAtMs = Date.now() + DURATIONS_MS[outcome];
      return getStatus();
    },
  };
};
