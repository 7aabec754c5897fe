import { NO_SUBSCRIPTION } from '@/domain/forecast/protocol';

import { authenticateRequest } from '../auth/authenticate';
import type { Repositories } from '../repositories/repositories';
import type { FindSubscription } from '../server-context';

/** Reads the row of the bearer token's account. Rejects with a 401 error without a valid token. */
export const createAccountEntitlement =
  (repositories: Repositories, getNowMs: () => number): FindSubscription =>
  async (request) => {
    const record = await repositories.subscriptions.findSubscription(
      await authenticateRequest({ repositories, getNowMs }, request),
    );
    if (!record) return NO_SUBSCRIPTION;
    const { productId, expiresAtMs } = record;
    if (expiresAtMs === null) return { active: true, productId, expiresAt: null };
    return { active: expiresAtMs > getNowMs(), productId, expiresAt: new Date(expiresAtMs).toISOString() };
  };
