import { createTemporaryDatabase } from '../../../scripts/server/temporary-database';
import { connectDatabase } from '../../../server/postgres/database';
import { migrateDatabase } from '../../../server/postgres/migrate';
import { createPostgresRepositories } from '../../../server/postgres/postgres-repositories';

/** Opens the real repositories on a new, migrated database. */
export const openPostgresRepositories = async () => {
  const { url, drop } = await createTemporaryDatabase();
  const database = connectDatabase(url, 6, () => undefined);
  await migrateDatabase(database);
  const close = async () => {
    await database.destroy();
    await drop();
  };
  return { url, repositories: createPostgresRepositories(database), close };
};
