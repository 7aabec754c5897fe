import { Migrator } from 'kysely';

import type { Database } from './database';
import { MIGRATIONS } from './migrations';

/** Applies pending migrations in one transaction. Instances that start together wait on a lock. */
export const migrateDatabase = async (database: Database): Promise<void> => {
  const migrator = new Migrator({ db: database, provider: { getMigrations: async () => MIGRATIONS } });
  const { error } = await migrator.migrateToLatest();
  if (error)
    throw new Error(`Could not migrate the database at DATABASE_URL. ${String(error)}`, { cause: error });
};
