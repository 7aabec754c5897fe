import { openTestConnection } from '../../test/fakes/sqlite';
import { createDatabase } from './database';

describe('createDatabase', () => {
  it('keeps a concurrent write out of a transaction that rolls back', async () => {
    const database = createDatabase(openTestConnection);
    await database.runTransaction((connection) =>
      connection.execAsync('CREATE TABLE numbers (value INTEGER)'),
    );

    await Promise.allSettled([
      database.runTransaction(async (connection) => {
        await connection.execAsync('INSERT INTO numbers VALUES (1)');
        throw new Error('Simulated failure.');
      }),
      database.runTransaction((connection) => connection.execAsync('INSERT INTO numbers VALUES (2)')),
    ]);

    expect(await database.query('SELECT value FROM numbers')).toEqual([{ value: 2 }]);
  });
});
