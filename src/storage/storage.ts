import { createDatabase, type Database, type SqlConnection } from './database';
import { createLocationRepository, type LocationRepository } from './location.repository';
import { createOfflineRegionRepository, type OfflineRegionRepository } from './offline-region.repository';
import { createPreferenceRepository, type PreferenceRepository } from './preference.repository';

export interface Storage {
  database: Database;
  locationRepository: LocationRepository;
  offlineRegionRepository: OfflineRegionRepository;
  preferenceRepository: PreferenceRepository;
}

export const createStorage = (openConnection: () => Promise<SqlConnection>): Storage => {
  const database = createDatabase(openConnection);
  return {
    database,
    locationRepository: createLocationRepository(database),
    offlineRegionRepository: createOfflineRegionRepository(database),
    preferenceRepository: createPreferenceRepository(database),
  };
};
