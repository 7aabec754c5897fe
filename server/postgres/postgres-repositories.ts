import { sql } from 'kysely';

import type { Repositories } from '../repositories/repositories';
import type { Database } from './database';
import { createPostgresAccountRepository } from './postgres-account.repository';
import { createPostgresLocationRepository } from './postgres-location.repository';
import { createPostgresSignInRepository } from './postgres-sign-in.repository';

export const createPostgresRepositories = (database: Database): Repositories => ({
  accounts: createPostgresAccountRepository(database),
  locations: createPostgresLocationRepository(database),
  signIns: createPostgresSignInRepository(database),
  checkConnection: async () => {
    await sql`SELECT 1`.execute(database);
  },
});
