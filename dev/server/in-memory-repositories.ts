import type { Repositories } from '../../server/repositories/repositories';
import { createInMemoryAccountRepository, type InMemoryAccounts } from './in-memory-account.repository';
import { createInMemoryForecastRepository } from './in-memory-forecast.repository';
import { createInMemoryLocationRepository } from './in-memory-location.repository';
import { createInMemorySignInRepository } from './in-memory-sign-in.repository';
import { createInMemorySubscriptionRepository } from './in-memory-subscription.repository';

export const createInMemoryRepositories = (): Repositories => {
  const accounts: InMemoryAccounts = new Map();
  return {
    accounts: createInMemoryAccountRepository(accounts),
    forecasts: createInMemoryForecastRepository(),
    locations: createInMemoryLocationRepository(accounts),
    signIns: createInMemorySignInRepository(),
    subscriptions: createInMemorySubscriptionRepository(accounts),
    checkConnection: async () => undefined,
  };
};
