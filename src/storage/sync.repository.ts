import type { Location } from '@/domain/locations/location';
import type { PullResponse, PushRequest, PushResponse } from '@/domain/sync/protocol';

import type { Database, SqlConnection } from './database';
import { LOCATION_COLUMNS, type LocationRow, toBaseJson, toLocation } from './location-row';
import { storeRemoteLocations } from './remote-locations';

export interface Upload {
  id: string;
  request: PushRequest;
}

export interface UploadResult extends Upload {
  /** Null when the server rejected the request. */
  response: PushResponse | null;
}

export interface SyncBacklog {
  /** Rows that wait for upload, deleted ones included. */
  pendingCount: number;
  rejectedIds: string[];
}

/** Each write is one transaction. Those that resolve to locations return the rows that changed. */
export interface SyncRepository {
  /** Stores a request for each pending row that has none, so that a retry sends the same request. */
  prepareUploads: (accountId: string, limit: number, createUuid: () => string) => Promise<Upload[]>;
  storeUploadResults: (accountId: string, results: UploadResult[]) => Promise<Location[]>;
  readCursor: (accountId: string) => Promise<number>;
  storePage: (accountId: string, page: PullResponse) => Promise<Location[]>;
  readBacklog: (accountId: string) => Promise<SyncBacklog>;
  clearRejections: (accountId: string) => Promise<void>;
}

type PendingRow = LocationRow & {
  baseRevision: number;
  baseJson: string | null;
  conflictOf: string | null;
  requestJson: string | null;
};

const IS_PENDING = `owner_account_id = ? AND sync_state = 'pending'`;
const HAS_KEY = 'id = ? AND owner_account_id = ?';

const prepareUpload = async (
  connection: SqlConnection,
  accountId: string,
  { baseRevision, baseJson, conflictOf, requestJson, ...row }: PendingRow,
  createUuid: () => string,
): Promise<Upload> => {
  const { id, syncState: _syncState, ...content } = toLocation(row);
  if (requestJson !== null) return { id, request: JSON.parse(requestJson) };
  const base = baseJson === null ? undefined : JSON.parse(baseJson);
  const request: PushRequest = { ...content, conflictOf, baseRevision, base, mutationId: createUuid() };
  await connection.runAsync(
    `UPDATE locations SET request_json = ?, request_edit_count = edit_count WHERE ${HAS_KEY}`,
    [JSON.stringify(request), id, accountId],
  );
  return { id, request };
};

const closeRequest = async (
  connection: SqlConnection,
  accountId: string,
  { id, request, response }: UploadResult,
): Promise<void> => {
  if (!response) {
    await connection.runAsync(
      `UPDATE locations SET request_json = NULL, rejected_edit_count = request_edit_count WHERE ${HAS_KEY}`,
      [id, accountId],
    );
    return;
  }
  const { appliedRevision } = response;
  // An unchanged row takes revision 0, so that the server's version replaces it.
  // A row that was edited during the request stays pending, based on the revision that holds the request.
  await connection.runAsync(
    `UPDATE locations SET
       request_json = NULL,
       sync_state = iif(edit_count = request_edit_count, 'synced', 'pending'),
       revision = iif(edit_count = request_edit_count, 0, ifnull(?, revision)),
       base_json = ifnull(?, base_json)
     WHERE ${HAS_KEY}`,
    [appliedRevision, appliedRevision === null ? null : toBaseJson(request), id, accountId],
  );
};

export const createSyncRepository = (database: Database): SyncRepository => ({
  prepareUploads: (accountId, limit, createUuid) =>
    database.runTransaction(async (connection) => {
      const rows = await connection.getAllAsync<PendingRow>(
        `SELECT ${LOCATION_COLUMNS}, revision AS baseRevision, base_json AS baseJson, conflict_of AS conflictOf,
           request_json AS requestJson
         FROM locations WHERE ${IS_PENDING} AND rejected_edit_count IS NOT edit_count
         ORDER BY is_home LIMIT ?`,
        [accountId, limit],
      );
      const uploads: Upload[] = [];
      for (const row of rows) uploads.push(await prepareUpload(connection, accountId, row, createUuid));
      return uploads;
    }),

  storeUploadResults: (accountId, results) =>
    database.runTransaction(async (connection) => {
      for (const result of results) await closeRequest(connection, accountId, result);
      const locations = results.flatMap(({ response }) => [response?.location, response?.conflictCopy]);
      return storeRemoteLocations(
        connection,
        accountId,
        locations.filter((location) => !!location),
      );
    }),

  readCursor: async (accountId) => {
    const [row] = await database.query<{ cursor: number }>('SELECT cursor FROM sync_accounts WHERE id = ?', [
      accountId,
    ]);
    return row?.cursor ?? 0;
  },

  storePage: (accountId, { locations, cursor }) =>
    database.runTransaction(async (connection) => {
      await connection.runAsync('UPDATE sync_accounts SET cursor = ? WHERE id = ?', [cursor, accountId]);
      return storeRemoteLocations(connection, accountId, locations);
    }),

  readBacklog: async (accountId) => {
    const [row] = await database.query<{ pendingCount: number; rejectedIdsJson: string }>(
      `SELECT count(*) AS pendingCount,
         json_group_array(id) FILTER (WHERE rejected_edit_count IS edit_count) AS rejectedIdsJson
       FROM locations WHERE ${IS_PENDING}`,
      [accountId],
    );
    return { pendingCount: row!.pendingCount, rejectedIds: JSON.parse(row!.rejectedIdsJson) };
  },

  clearRejections: (accountId) =>
    database.execute(`UPDATE locations SET rejected_edit_count = NULL WHERE ${IS_PENDING}`, [accountId]),
});
