import { openTestConnection } from '../../test/fakes/sqlite';
import { createDatabase } from './database';
import { migrateDatabase } from './migrate';

const FIRST_MIGRATION = "CREATE TABLE notes (text TEXT); INSERT INTO notes VALUES ('kept');";

const createMigratedDatabase = async () => {
  const database = createDatabase(openTestConnection);
  await migrateDatabase(database, [FIRST_MIGRATION]);
  return database;
};

describe('migrateDatabase', () => {
  it('applies only the pending migrations', async () => {
    const database = await createMigratedDatabase();

    await migrateDatabase(database, [FIRST_MIGRATION, "INSERT INTO notes VALUES ('added')"]);

    expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'kept' }, { text: 'added' }]);
  });

  it('keeps the stored data when a migration fails', async () => {
    const database = await createMigratedDatabase();

    await expect(
      migrateDatabase(database, [FIRST_MIGRATION, 'DELETE FROM notes', 'NOT SQL']),
    ).rejects.toThrow();

    expect(await database.query('SELECT text FROM notes')).toEqual([{ text: 'kept' }]);
  });

  it('refuses a database from a newer version', async () => {
    await expect(migrateDatabase(await createMigratedDatabase(), [])).rejects.toThrow('version 1 is newer');
  });
});
