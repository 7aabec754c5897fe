import { type AccountRepository, createAccountRepository } from './account.repository';
import { type ConflictRepository, createConflictRepository } from './conflict.repository';
import { createDatabase, type Database, type SqlConnection } from './database';
import { createLocationRepository, type LocationRepository } from './location.repository';
import { createOfflineRegionRepository, type OfflineRegionRepository } from './offline-region.repository';
import { createPreferenceRepository, type PreferenceRepository } from './preference.repository';
import { createReminderRepository, type ReminderRepository } from './reminder.repository';
import { createSyncRepository, type SyncRepository } from './sync.repository';

export interface Storage {
  database: Database;
  accountRepository: AccountRepository;
  conflictRepository: ConflictRepository;
  locationRepository: LocationRepository;
  offlineRegionRepository: OfflineRegionRepository;
  preferenceRepository: PreferenceRepository;
  reminderRepository: ReminderRepository;
  syncRepository: SyncRepository;
}

export const createStorage = (openConnection: () => Promise<SqlConnection>): Storage => {
  const database = createDatabase(openConnection);
  return {
    database,
    accountRepository: createAccountRepository(database),
    conflictRepository: createConflictRepository(database),
    locationRepository: createLocationRepository(database),
    offlineRegionRepository: createOfflineRegionRepository(database),
    preferenceRepository: createPreferenceRepository(database),
    reminderRepository: createReminderRepository(database),
    syncRepository: createSyncRepository(database),
  };
};
