import type { Location, UnsavedLocation } from '@/domain/locations/location';

import type { Database, SqlConnection, SqlValue } from './database';
import {
  CONTENT_COLUMNS,
  LOCATION_COLUMNS,
  type LocationRow,
  runLocationWrite,
  toContentValues,
  toLocation,
  upsertLocations,
} from './location-row';

/** The signed-in account, or null for the rows that belong to no account. */
export type OwnerAccountId = string | null;

/** Each write is one transaction, and resolves to the rows that it changed, deleted ones included. */
export interface LocationRepository {
  listLocations: (owner: OwnerAccountId) => Promise<Location[]>;
  /** Inserts or overwrites by id. A home among `locations` replaces the previous home. */
  writeLocations: (owner: OwnerAccountId, locations: UnsavedLocation[]) => Promise<Location[]>;
  markLocationDeleted: (owner: OwnerAccountId, id: string, deletedAt: string) => Promise<Location[]>;
  /** Changes nothing when the location has moved away from `lat` and `lon`. */
  writeElevation: (
    owner: OwnerAccountId,
    location: Pick<Location, 'id' | 'lat' | 'lon'>,
    elevationM: number,
  ) => Promise<Location[]>;
}

export const RECORD_LOCAL_EDIT = `
  edit_count = edit_count + 1, sync_state = iif(owner_account_id IS NULL, 'local', 'pending')`;

/** In the order of toUpsertValues. */
const UPSERT_COLUMNS = [...CONTENT_COLUMNS, 'owner_account_id', 'sync_state', 'edit_count'];

const OVERWRITE_SQL = `SET
  name = excluded.name, lat = excluded.lat, lon = excluded.lon, elevation_m = excluded.elevation_m,
  time_zone_id = excluded.time_zone_id, notes = excluded.notes, is_home = excluded.is_home,
  updated_at = excluded.updated_at, deleted_at = excluded.deleted_at, ${RECORD_LOCAL_EDIT}`;

const toUpsertValues = (owner: OwnerAccountId, location: UnsavedLocation): SqlValue[] => [
  ...toContentValues(location),
  owner,
  owner === null ? 'local' : 'pending',
  1,
];

const clearOtherHomes = (
  connection: SqlConnection,
  owner: OwnerAccountId,
  home: UnsavedLocation,
): Promise<Location[]> =>
  runLocationWrite(
    connection,
    `UPDATE locations SET is_home = 0, ${RECORD_LOCAL_EDIT}
     WHERE is_home = 1 AND id != ? AND owner_account_id IS ?`,
    [home.id, owner],
  );

export const createLocationRepository = (database: Database): LocationRepository => ({
  listLocations: async (owner) => {
    const rows = await database.query<LocationRow>(
      `SELECT ${LOCATION_COLUMNS} FROM locations WHERE deleted_at IS NULL AND owner_account_id IS ?`,
      [owner],
    );
    return rows.map(toLocation);
  },

  writeLocations: (owner, locations) =>
    database.runTransaction(async (connection) => {
      const changed = await upsertLocations(connection, {
        columns: UPSERT_COLUMNS,
        rows: locations.map((location) => toUpsertValues(owner, location)),
        updateSql: OVERWRITE_SQL,
      });
      const home = locations.find((location) => location.isHome);
      if (home) changed.push(...(await clearOtherHomes(connection, owner, home)));
      return changed;
    }),

  markLocationDeleted: (owner, id, deletedAt) =>
    database.runTransaction((connection) =>
      runLocationWrite(
        connection,
        `UPDATE locations SET deleted_at = ?, updated_at = ?, is_home = 0, ${RECORD_LOCAL_EDIT}
         WHERE id = ? AND owner_account_id IS ?`,
        [deletedAt, deletedAt, id, owner],
      ),
    ),

  // The elevation is derived, so updated_at stays: it must not win a conflict against a real edit.
  writeElevation: (owner, { id, lat, lon }, elevationM) =>
    database.runTransaction((connection) =>
      runLocationWrite(
        connection,
        `UPDATE locations SET elevation_m = ?, ${RECORD_LOCAL_EDIT}
         WHERE id = ? AND lat = ? AND lon = ? AND deleted_at IS NULL AND owner_account_id IS ?`,
        [elevationM, id, lat, lon, owner],
      ),
    ),
});
