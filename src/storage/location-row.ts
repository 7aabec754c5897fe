import type { Location, UnsavedLocation } from '@/domain/locations/location';
import type { BaseVersion } from '@/domain/sync/protocol';

import type { SqlConnection, SqlValue } from './database';

const ROWS_PER_STATEMENT = 200;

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

export const toBaseJson = ({ name, notes, lat, lon, isHome, deletedAt }: BaseVersion): string =>
  JSON.stringify({ name, notes, lat, lon, isHome, deletedAt });

/** Runs an INSERT or UPDATE on `locations`, and returns the rows that it changed. */
export const runLocationWrite = async (
  connection: SqlConnection,
  sql: string,
  values: SqlValue[],
): Promise<Location[]> =>
  (await connection.getAllAsync<LocationRow>(`${sql} RETURNING ${LOCATION_COLUMNS}`, values)).map(toLocation);

interface LocationUpsert {
  columns: string[];
  /** The values of each row, in the order of `columns`. */
  rows: SqlValue[][];
  /** The SET and WHERE clauses for a row that already exists. */
  updateSql: string;
}

/** Inserts or updates in batches, and returns the rows that changed. */
export const upsertLocations = async (
  connection: SqlConnection,
  { columns, rows, updateSql }: LocationUpsert,
): Promise<Location[]> => {
  const placeholders = `(${columns.map(() => '?').join(', ')})`;
  const changed: Location[] = [];
  for (let start = 0; start < rows.length; start += ROWS_PER_STATEMENT) {
    const batch = rows.slice(start, start + ROWS_PER_STATEMENT);
    const sql = `
      INSERT INTO locations (${columns.join(', ')}) VALUES ${batch.map(() => placeholders).join(', ')}
      ON CONFLICT DO UPDATE ${updateSql}`;
    changed.push(...(await runLocationWrite(connection, sql, batch.flat())));
  }
  return changed;
};
