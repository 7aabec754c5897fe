import type { Location } from '@/domain/locations/location';
import type { RemoteLocation } from '@/domain/sync/protocol';

import type { SqlConnection, SqlValue } from './database';
import { LOCATION_COLUMNS, type LocationRow, toLocation } from './location-row';

const ROWS_PER_STATEMENT = 200;

/** In the order of toValues. */
const COLUMNS = [
  'id',
  'owner_account_id',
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
  'revision',
  'conflict_of',
  'sync_state',
];

const toValues = (accountId: string, location: RemoteLocation): SqlValue[] => [
  location.id,
  accountId,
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
  location.revision,
  location.conflictOf,
  location.conflictOf === null ? 'synced' : 'conflict',
];

const createUpsertSql = (rowCount: number): string => `
  INSERT INTO locations (${COLUMNS.join(', ')})
  VALUES ${Array(rowCount)
    .fill(`(${COLUMNS.map(() => '?').join(', ')})`)
    .join(', ')}
  ON CONFLICT DO UPDATE SET ${COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ')}
  WHERE sync_state != 'pending' AND revision < excluded.revision
  RETURNING ${LOCATION_COLUMNS}`;

/**
 * Stores the server's rows, except over a pending row or a later revision, and purges their tombstones.
 * Returns the rows that changed, deleted ones included.
 */
export const storeRemoteLocations = async (
  connection: SqlConnection,
  accountId: string,
  locations: RemoteLocation[],
): Promise<Location[]> => {
  const rows: LocationRow[] = [];
  for (let start = 0; start < locations.length; start += ROWS_PER_STATEMENT) {
    const batch = locations.slice(start, start + ROWS_PER_STATEMENT);
    const values = batch.flatMap((location) => toValues(accountId, location));
    rows.push(...(await connection.getAllAsync<LocationRow>(createUpsertSql(batch.length), values)));
  }
  if (rows.some(({ deletedAt }) => deletedAt !== null)) {
    await connection.runAsync(
      `DELETE FROM locations WHERE owner_account_id = ? AND deleted_at IS NOT NULL AND sync_state != 'pending'`,
      [accountId],
    );
  }
  return rows.map(toLocation);
};
