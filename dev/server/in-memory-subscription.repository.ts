import type { SubscriptionRepository } from '../../server/repositories/subscription.repository';
import type { InMemoryAccounts } from './in-memory-account.repository';

export const createInMemorySubscriptionRepository = (accounts: InMemoryAccounts): SubscriptionRepository => ({
  findSubscription: async (accountId) => accounts.get(accountId)?.subscription ?? null,
  saveSubscription: async (email, subscription) => {
    const account = [...accounts.values()].find((candidate) => candidate.email === email);
    if (account) account.subscription = subscription;
    return account !== undefined;
  },
});
