import { createDatabase, type Database, type SqlConnection } from './database';
import { createPreferenceRepository, type PreferenceRepository } from './preference.repository';

export interface Storage {
  database: Database;
  preferenceRepository: PreferenceRepository;
}

export const createStorage = (openConnection: () => Promise<SqlConnection>): Storage => {
  const database = createDatabase(openConnection);
  return {
    database,
    preferenceRepository: createPreferenceRepository(database),
  };
};
