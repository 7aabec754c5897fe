export const SYNC_MIGRATION = `
  CREATE TABLE sync_accounts (
    id TEXT PRIMARY KEY,
    email TEXT NOT NULL UNIQUE,
    -- The highest server revision that has been pulled.
    cursor INTEGER NOT NULL DEFAULT 0,
    is_current INTEGER NOT NULL,
    synced_at_ms INTEGER
  ) STRICT;

  -- On an unsettled conflict copy, the id of the original.
  ALTER TABLE locations ADD COLUMN conflict_of TEXT;
  -- The unacknowledged PUT body, and the edit_count that it was built from.
  ALTER TABLE locations ADD COLUMN request_json TEXT;
  ALTER TABLE locations ADD COLUMN request_edit_count INTEGER;
  -- The edit_count that the server rejected. The next edit makes the row eligible again.
  ALTER TABLE locations ADD COLUMN rejected_edit_count INTEGER;

  CREATE INDEX locations_pending ON locations (owner_account_id, is_home) WHERE sync_state = 'pending';
`;
