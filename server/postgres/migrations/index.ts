import type { Migration } from 'kysely';

import { accountsMigration } from './001-accounts';
import { locationsMigration } from './002-locations';
import { forecastMigration } from './003-forecast';

/** Applied in the order of their keys. A released migration never changes: append a new one. */
export const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accountsMigration,
  '002-locations': locationsMigration,
  '003-forecast': forecastMigration,
};
