import { sql } from 'kysely';

import type { Repositories } from '../repositories/repositories';
import type { Database } from './database';
import { createPostgresAccountRepository } from './postgres-account.repository';
import { createPostgresForecastRepository } from './postgres-forecast.repository';
import { createPostgresLocationRepository } from './postgres-location.repository';
import { createPostgresSignInRepository } from './postgres-sign-in.repository';
import { createPostgresSubscriptionRepository } from './postgres-subscription.repository';

export const createPostgresRepositories = (database: Database): Repositories => ({
  accounts: createPostgresAccountRepository(database),
  forecasts: createPostgresForecastRepository(database),
  locations: createPostgresLocationRepository(database),
  signIns: createPostgresSignInRepository(database),
  subscriptions: createPostgresSubscriptionRepository(database),
  checkConnection: async () => {
    await sql`SELECT 1`.execute(database);
  },
});
