import type { AccountRepository } from '../repositories/account.repository';
import type { Database } from './database';

export const createPostgresAccountRepository = (database: Database): AccountRepository => ({
  createSession: ({ email, tokenHash, expiresAtMs }) =>
    database.transaction().execute(async (transaction) => {
      const { id } = await transaction
        .insertInto('accounts')
        .values({ email })
        // Unlike DO NOTHING, an update returns the existing row.
        .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
        .returning('id')
        .executeTakeFirstOrThrow();
      await transaction
        .insertInto('sessions')
        .values({ token_hash: tokenHash, account_id: id, expires_at: new Date(expiresAtMs) })
        .execute();
      return id;
    }),

  findAccountId: async (tokenHash, nowMs) => {
    const session = await database
      .selectFrom('sessions')
      .select('account_id')
      .where('token_hash', '=', tokenHash)
      .where('expires_at', '>', new Date(nowMs))
      .executeTakeFirst();
    return session?.account_id ?? null;
  },

  deleteSession: async (tokenHash) => {
    await database.deleteFrom('sessions').where('token_hash', '=', tokenHash).execute();
  },

  deleteExpiredSessions: async (nowMs) => {
    await database.deleteFrom('sessions').where('expires_at', '<=', new Date(nowMs)).execute();
  },

  deleteAccount: async (accountId) => {
    await database.deleteFrom('accounts').where('id', '=', accountId).execute();
  },
});
