import { INITIAL_SIGN_IN_STATE, type SignInRepository } from '../repositories/sign-in.repository';
import type { Database } from './database';

export const createPostgresSignInRepository = (database: Database): SignInRepository => ({
  updateState: (emailHash, nowMs, transform) =>
    database.transaction().execute(async (transaction) => {
      const updatedAt = new Date(nowMs);
      // The upsert locks the row, whether it is new or not.
      const row = await transaction
        .insertInto('sign_ins')
        .values({
          email_hash: emailHash,
          state: JSON.stringify(INITIAL_SIGN_IN_STATE),
          updated_at: updatedAt,
        })
        .onConflict((conflict) => conflict.column('email_hash').doUpdateSet({ updated_at: updatedAt }))
        .returning('state')
        .executeTakeFirstOrThrow();
      const { state, outcome } = transform(row.state);
      await transaction
        .updateTable('sign_ins')
        .set({ state: JSON.stringify(state) })
        .where('email_hash', '=', emailHash)
        .execute();
      return outcome;
    }),

  deleteStatesBefore: async (timeMs) => {
    await database.deleteFrom('sign_ins').where('updated_at', '<', new Date(timeMs)).execute();
  },
});
