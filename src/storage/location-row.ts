import type { Location, UnsavedLocation } from '@/domain/locations/location';

import type { SqlValue } from './database';

/** Selects a row of `locations` as a LocationRow. */
export const LOCATION_COLUMNS = `
  id, name, lat, lon, elevation_m AS elevationM, time_zone_id AS timeZoneId, notes, is_home AS isHome,
  created_at AS createdAt, updated_at AS updatedAt, deleted_at AS deletedAt, sync_state AS syncState`;

export type LocationRow = Omit<Location, 'isHome'> & { isHome: number };

export const toLocation = (row: LocationRow): Location => ({ ...row, isHome: row.isHome === 1 });

/** The columns that a local edit and a pulled row both write, in the order of toContentValues. */
export const CONTENT_COLUMNS = [
  'id',
  'name',
  'lat',
  'lon',
  'elevation_m',
  'time_zone_id',
  'notes',
  'is_home',
  'created_at',
  'updated_at',
  'deleted_at',
];

export const toContentValues = (location: UnsavedLocation): SqlValue[] => [
  location.id,
  location.name,
  location.lat,
  location.lon,
  location.elevationM,
  location.timeZoneId,
  location.notes,
  Number(location.isHome),
  location.createdAt,
  location.updatedAt,
  location.deletedAt,
];
