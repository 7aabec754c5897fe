import type { LocationRepository, LocationTransaction } from '../repositories/location.repository';
import type { Database } from './database';
import { fromLocationRow, toLocationRow } from './location-row';

const createLocationTransaction = (transaction: Database, accountId: string): LocationTransaction => {
  const accountLocations = transaction
    .selectFrom('locations')
    .selectAll()
    .where('account_id', '=', accountId);
  return {
    findLocation: async (id) => {
      const row = await accountLocations.where('id', '=', id).executeTakeFirst();
      return row ? fromLocationRow(row) : null;
    },

    findHome: async () => {
      const row = await accountLocations.where('is_home', '=', true).executeTakeFirst();
      return row ? fromLocationRow(row) : null;
    },

    saveLocation: async (location) => {
      const { revision } = await transaction
        .updateTable('accounts')
        .set((column) => ({ revision: column('revision', '+', 1) }))
        .where('id', '=', accountId)
        .returning('revision')
        .executeTakeFirstOrThrow();
      const row = toLocationRow(accountId, { ...location, revision });
      await transaction
        .insertInto('locations')
        .values(row)
        .onConflict((conflict) => conflict.columns(['account_id', 'id']).doUpdateSet(row))
        .execute();
      return fromLocationRow(row);
    },

    findMutation: async (locationId, mutationId) => {
      const outcome = await transaction
        .selectFrom('mutations')
        .select(['conflict_copy_id as conflictCopyId', 'applied_revision as appliedRevision'])
        .where('account_id', '=', accountId)
        .where('location_id', '=', locationId)
        .where('id', '=', mutationId)
        .executeTakeFirst();
      return outcome ?? null;
    },

    saveMutation: async (locationId, mutationId, { conflictCopyId, appliedRevision }) => {
      await transaction
        .insertInto('mutations')
        .values({
          account_id: accountId,
          location_id: locationId,
          id: mutationId,
          conflict_copy_id: conflictCopyId,
          applied_revision: appliedRevision,
        })
        .execute();
    },
  };
};

export const createPostgresLocationRepository = (database: Database): LocationRepository => ({
  listChanges: async (accountId, sinceRevision, limit) => {
    const rows = await database
      .selectFrom('locations')
      .selectAll()
      .where('account_id', '=', accountId)
      .where('revision', '>', sinceRevision)
      .orderBy('revision')
      .limit(limit)
      .execute();
    return rows.map(fromLocationRow);
  },

  runTransaction: (accountId, task) =>
    database.transaction().execute(async (transaction) => {
      const account = await transaction
        .selectFrom('accounts')
        .select('id')
        .where('id', '=', accountId)
        .forUpdate()
        .executeTakeFirst();
      return account ? task(createLocationTransaction(transaction, accountId)) : null;
    }),
});
