import type { Database, SqlConnection } from './database';

export interface Account {
  id: string;
  email: string;
  syncedAtMs: number | null;
}

/** The accounts that have signed in on this device, and the ownership of its locations. */
export interface AccountRepository {
  readCurrentAccount: () => Promise<Account | null>;
  /** Makes the account current and gives it the rows that have no owner. */
  activateAccount: (id: string, email: string) => Promise<void>;
  /** Leaves the account's rows stored, for its next sign-in. */
  deactivateAccount: () => Promise<void>;
  /** Forgets the account and keeps its rows, without an owner. */
  releaseAccount: (id: string) => Promise<void>;
  writeSyncTime: (id: string, syncedAtMs: number) => Promise<void>;
}

/** Moves rows to an owner that has never seen them. A row whose id the new owner has stays where it is. */
const transferLocations = async (
  connection: SqlConnection,
  previousOwner: string | null,
  newOwner: string | null,
): Promise<void> => {
  await connection.runAsync('DELETE FROM locations WHERE owner_account_id IS ? AND deleted_at IS NOT NULL', [
    previousOwner,
  ]);
  await connection.runAsync(
    `UPDATE OR IGNORE locations
     SET owner_account_id = ?, sync_state = ?, revision = 0, base_json = NULL, request_json = NULL,
       rejected_edit_count = NULL
     WHERE owner_account_id IS ?`,
    [newOwner, newOwner === null ? 'local' : 'pending', previousOwner],
  );
};

export const createAccountRepository = (database: Database): AccountRepository => ({
  readCurrentAccount: async () => {
    const [account] = await database.query<Account>(
      'SELECT id, email, synced_at_ms AS syncedAtMs FROM sync_accounts WHERE is_current = 1',
    );
    return account ?? null;
  },

  activateAccount: (id, email) =>
    database.runTransaction(async (connection) => {
      // The address has a new id after its account was deleted from another device.
      const [replaced] = await connection.getAllAsync<{ id: string }>(
        'DELETE FROM sync_accounts WHERE email = ? AND id != ? RETURNING id',
        [email, id],
      );
      if (replaced) await transferLocations(connection, replaced.id, id);
      await transferLocations(connection, null, id);
      await connection.runAsync(
        'INSERT OR IGNORE INTO sync_accounts (id, email, is_current) VALUES (?, ?, 1)',
        [id, email],
      );
      await connection.runAsync('UPDATE sync_accounts SET is_current = (id = ?)', [id]);
    }),

  deactivateAccount: () => database.execute('UPDATE sync_accounts SET is_current = 0'),

  releaseAccount: (id) =>
    database.runTransaction(async (connection) => {
      await transferLocations(connection, id, null);
      await connection.runAsync('DELETE FROM sync_accounts WHERE id = ?', [id]);
    }),

  writeSyncTime: (id, syncedAtMs) =>
    database.execute('UPDATE sync_accounts SET synced_at_ms = ? WHERE id = ?', [syncedAtMs, id]),
});
