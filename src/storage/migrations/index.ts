import { PREFERENCES_MIGRATION } from './001-preferences';
import { LOCATIONS_MIGRATION } from './002-locations';
import { OFFLINE_REGIONS_MIGRATION } from './003-offline-regions';
import { SYNC_MIGRATION } from './004-sync';
import { REMINDERS_MIGRATION } from './005-reminders';
import { BASE_VERSION_MIGRATION } from './006-base-version';

/** Migration N is at index N − 1. A released migration never changes: append a new one. */
export const MIGRATIONS: string[] = [
  PREFERENCES_MIGRATION,
  LOCATIONS_MIGRATION,
  OFFLINE_REGIONS_MIGRATION,
  SYNC_MIGRATION,
  REMINDERS_MIGRATION,
  BASE_VERSION_MIGRATION,
];
