import { NO_SUBSCRIPTION, type Subscription, subscriptionSchema } from '@/domain/forecast/protocol';

import { isUnauthorizedError, type ServerClient } from './server-client';

export class BillingError extends Error {
  constructor(readonly code: 'cancelled' | 'failed' | 'unavailable') {
    super(`The purchase ended with code "${code}".`);
  }
}

export interface BillingService {
  /** Null when this build cannot sell a subscription. */
  offer: { productId: string; priceText: string } | null;
  getStatus: () => Promise<Subscription>;
  /** Rejects with a BillingError. */
  purchase: (productId: string) => Promise<Subscription>;
  restore: () => Promise<Subscription>;
}

/** Reads the subscription that an operator granted to the signed-in account. There is no store to buy from. */
export const createServerBillingService = (
  server: ServerClient | null,
  getToken: () => string | null,
): BillingService => {
  const getStatus = async (): Promise<Subscription> => {
    const token = getToken();
    if (!server || !token) return NO_SUBSCRIPTION;
    try {
      return subscriptionSchema.parse(await server.send({ method: 'GET', path: '/subscription', token }));
    } catch (error) {
      if (isUnauthorizedError(error)) return NO_SUBSCRIPTION;
      throw error;
    }
  };
  return {
    offer: null,
    getStatus,
    restore: getStatus,
    purchase: () => Promise.reject(new BillingError('unavailable')),
  };
};
