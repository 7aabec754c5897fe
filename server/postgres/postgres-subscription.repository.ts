import type { SubscriptionRepository } from '../repositories/subscription.repository';
import type { Database } from './database';

export const createPostgresSubscriptionRepository = (database: Database): SubscriptionRepository => ({
  findSubscription: async (accountId) => {
    const row = await database
      .selectFrom('subscriptions')
      .selectAll()
      .where('account_id', '=', accountId)
      .executeTakeFirst();
    return row ? { productId: row.product_id, expiresAtMs: row.expires_at?.getTime() ?? null } : null;
  },

  saveSubscription: async (email, { productId, expiresAtMs }) => {
    const account = await database
      .selectFrom('accounts')
      .select('id')
      .where('email', '=', email)
      .executeTakeFirst();
    if (!account) return false;
    const fields = { product_id: productId, expires_at: expiresAtMs === null ? null : new Date(expiresAtMs) };
    await database
      .insertInto('subscriptions')
      .values({ account_id: account.id, ...fields })
      .onConflict((conflict) => conflict.column('account_id').doUpdateSet(fields))
      .execute();
    return true;
  },
});
