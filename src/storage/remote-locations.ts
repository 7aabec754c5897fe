import type { Location } from '@/domain/locations/location';
import type { RemoteLocation } from '@/domain/sync/protocol';

import type { SqlConnection, SqlValue } from './database';
import {
  CONTENT_COLUMNS,
  LOCATION_COLUMNS,
  type LocationRow,
  toContentValues,
  toLocation,
} from './location-row';

const ROWS_PER_STATEMENT = 200;

/** In the order of toValues. */
const COLUMNS = [...CONTENT_COLUMNS, 'owner_account_id', 'revision', 'conflict_of', 'sync_state'];

const toValues = (accountId: string, location: RemoteLocation): SqlValue[] => [
  ...toContentValues(location),
  accountId,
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
