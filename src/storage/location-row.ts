import type { Location } from '@/domain/locations/location';

/** Selects a row of `locations` as a LocationRow. */
export const LOCATION_COLUMNS = `
  id, name, lat, lon, elevation_m AS elevationM, time_zone_id AS timeZoneId, notes, is_home AS isHome,
  created_at AS createdAt, updated_at AS updatedAt, deleted_at AS deletedAt, sync_state AS syncState`;

export type LocationRow = Omit<Location, 'isHome'> & { isHome: number };

export const toLocation = (row: LocationRow): Location => ({ ...row, isHome: row.isHome === 1 });
