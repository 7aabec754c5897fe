import { PREFERENCES_MIGRATION } from './001-preferences';
import { LOCATIONS_MIGRATION } from './002-locations';

/** Migration N is at index N − 1. A released migration never changes: append a new one. */
export const MIGRATIONS: string[] = [PREFERENCES_MIGRATION, LOCATIONS_MIGRATION];
