import type { Repositories } from '../../server/repositories/repositories';
import { createInMemoryAccountRepository, type InMemoryAccounts } from './in-memory-account.repository';
import { createInMemoryLocationRepository } from './in-memory-location.repository';
import { createInMemorySignInRepository } from './in-memory-sign-in.repository';

export const createInMemoryRepositories = (): Repositories => {
  const accounts: InMemoryAccounts = new Map();
  return {
    accounts: createInMemoryAccountRepository(accounts),
    locations: createInMemoryLocationRepository(accounts),
    signIns: createInMemorySignInRepository(),
    checkConnection: async () => undefined,
  };
};
