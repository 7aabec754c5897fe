import type { Location } from '@/domain/locations/location';

import type { Database } from './database';
import { type OwnerAccountId, RECORD_LOCAL_EDIT } from './location.repository';
import { runLocationWrite } from './location-row';

export interface ConflictRepository {
  /** Resolves to the id of the location that `copyId` conflicts with, or to null. */
  findOriginalId: (owner: OwnerAccountId, copyId: string) => Promise<string | null>;
  /** Makes the copy an ordinary location with the given name, and resolves to the changed row. */
  detachCopy: (
    owner: OwnerAccountId,
    copy: Pick<Location, 'id' | 'name' | 'updatedAt'>,
  ) => Promise<Location[]>;
}

export const createConflictRepository = (database: Database): ConflictRepository => ({
  findOriginalId: async (owner, copyId) => {
    const [row] = await database.query<{ originalId: string | null }>(
      'SELECT conflict_of AS originalId FROM locations WHERE id = ? AND owner_account_id IS ?',
      [copyId, owner],
    );
    return row?.originalId ?? null;
  },

  detachCopy: (owner, { id, name, updatedAt }) =>
    database.runTransaction((connection) =>
      runLocationWrite(
        connection,
        `UPDATE locations SET conflict_of = NULL, name = ?, updated_at = ?, ${RECORD_LOCAL_EDIT}
         WHERE id = ? AND owner_account_id IS ?`,
        [name, updatedAt, id, owner],
      ),
    ),
});
