import { randomUUID } from 'node:crypto';

import type { RemoteLocation } from '@/domain/sync/protocol';

import type { AccountRepository } from '../../server/repositories/account.repository';
import type { MutationOutcome } from '../../server/repositories/location.repository';
import type { SubscriptionRecord } from '../../server/repositories/subscription.repository';

/** An account holds its own rows, so deleting it deletes them. */
export interface InMemoryAccount {
  id: string;
  email: string;
  revision: number;
  locations: Map<string, RemoteLocation>;
  mutations: Map<string, MutationOutcome>;
  subscription?: SubscriptionRecord;
}

export type InMemoryAccounts = Map<string, InMemoryAccount>;

export const createInMemoryAccountRepository = (accounts: InMemoryAccounts): AccountRepository => {
  const sessions = new Map<string, { accountId: string; expiresAtMs: number }>();

  const createAccount = (email: string): InMemoryAccount => {
    const account = { id: randomUUID(), email, revision: 0, locations: new Map(), mutations: new Map() };
    accounts.set(account.id, account);
    return account;
  };

  return {
    createSession: async ({ email, tokenHash, expiresAtMs }) => {
      const { id } =
        [...accounts.values()].find((account) => account.email === email) ?? createAccount(email);
      sessions.set(tokenHash, { accountId: id, expiresAtMs });
      return id;
    },
    findAccountId: async (tokenHash, nowMs) => {
      const session = sessions.get(tokenHash);
      return session && session.expiresAtMs > nowMs && accounts.has(session.accountId)
        ? session.accountId
        : null;
    },
    deleteSession: async (tokenHash) => void sessions.delete(tokenHash),
    deleteExpiredSessions: async (nowMs) => {
      for (const [tokenHash, { expiresAtMs }] of sessions)
        if (expiresAtMs <= nowMs) sessions.delete(tokenHash);
    },
    deleteAccount: async (accountId) => void accounts.delete(accountId),
  };
};
