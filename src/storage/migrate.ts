import type { Database } from './database';
import { MIGRATIONS } from './migrations';

/** Applies all pending migrations in one transaction, so a failure leaves the stored data unchanged. */
export const migrateDatabase = (database: Database, migrations: string[] = MIGRATIONS): Promise<void> =>
  database.runTransaction(async (connection) => {
    const [row] = await connection.getAllAsync<{ user_version: number }>('PRAGMA user_version', []);
    const storedVersion = row?.user_version ?? 0;
    if (storedVersion === migrations.length) return;
    if (storedVersion > migrations.length) {
      throw new Error(
        `Database version ${storedVersion} is newer than supported version ${migrations.length}.`,
      );
    }
    for (const migration of migrations.slice(storedVersion)) await connection.execAsync(migration);
    await connection.execAsync(`PRAGMA user_version = ${migrations.length}`);
  });
