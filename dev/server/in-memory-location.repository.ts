import type { LocationRepository, LocationTransaction } from '../../server/repositories/location.repository';
import type { InMemoryAccount, InMemoryAccounts } from './in-memory-account.repository';

/** Runs `task` on staged changes, which reach the account only when it resolves. */
const runStaged = async <Result>(
  account: InMemoryAccount,
  task: (transaction: LocationTransaction) => Promise<Result>,
): Promise<Result> => {
  const locations: InMemoryAccount['locations'] = new Map();
  const mutations: InMemoryAccount['mutations'] = new Map();
  let { revision } = account;

  const result = await task({
    findLocation: async (id) => locations.get(id) ?? account.locations.get(id) ?? null,
    findHome: async () =>
      [...new Map([...account.locations, ...locations]).values()].find(({ isHome }) => isHome) ?? null,
    saveLocation: async (location) => {
      revision += 1;
      const saved = { ...location, revision };
      locations.set(saved.id, saved);
      return saved;
    },
    findMutation: async (locationId, mutationId) =>
      account.mutations.get(`${locationId}/${mutationId}`) ?? null,
    saveMutation: async (locationId, mutationId, outcome) =>
      void mutations.set(`${locationId}/${mutationId}`, outcome),
  });

  account.revision = revision;
  for (const [id, location] of locations) account.locations.set(id, location);
  for (const [key, outcome] of mutations) account.mutations.set(key, outcome);
  return result;
};

export const createInMemoryLocationRepository = (accounts: InMemoryAccounts): LocationRepository => {
  let queueTail: Promise<unknown> = Promise.resolve();
  return {
    listChanges: async (accountId, sinceRevision, limit) =>
      [...(accounts.get(accountId)?.locations.values() ?? [])]
        .filter(({ revision }) => revision > sinceRevision)
        .sort((first, second) => first.revision - second.revision)
        .slice(0, limit),
    runTransaction: (accountId, task) => {
      const result = queueTail.then(() => {
        const account = accounts.get(accountId);
        return account ? runStaged(account, task) : null;
      });
      queueTail = Promise.allSettled([result]);
      return result;
    },
  };
};
