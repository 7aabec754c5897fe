import type { Location } from '@/domain/locations/location';
import type { RemoteLocation } from '@/domain/sync/protocol';

import type { SqlConnection, SqlValue } from './database';
import { CONTENT_COLUMNS, toBaseJson, toContentValues, upsertLocations } from './location-row';

/** In the order of toValues. */
const COLUMNS = [
  ...CONTENT_COLUMNS,
  'owner_account_id',
  'revision',
  'base_json',
  'conflict_of',
  'sync_state',
];

const OVERWRITE_SQL = `
  SET ${COLUMNS.map((column) => `${column} = excluded.${column}`).join(', ')}
  WHERE sync_state != 'pending' AND revision < excluded.revision`;

const toValues = (accountId: string, location: RemoteLocation): SqlValue[] => [
  ...toContentValues(location),
  accountId,
  location.revision,
  toBaseJson(location),
  location.conflictOf,
  location.conflictOf === null ? 'synced' : 'conflict',
];

/**
 * Stores the server's rows, except over a pending row or a later revision, and purges their tombstones.
 * Returns the rows that changed, deleted ones included.
 */
export const storeRemoteLocations = async (
  connection: SqlConnection,
  accountId: string,
  locations: RemoteLocation[],
): Promise<Location[]> => {
  const changed = await upsertLocations(connection, {
    columns: COLUMNS,
    rows: locations.map((location) => toValues(accountId, location)),
    updateSql: OVERWRITE_SQL,
  });
  if (changed.some(({ deletedAt }) => deletedAt !== null)) {
    await connection.runAsync(
      `DELETE FROM locations WHERE owner_account_id = ? AND deleted_at IS NOT NULL AND sync_state != 'pending'`,
      [accountId],
    );
  }
  return changed;
};
