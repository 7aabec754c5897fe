export const LOCATIONS_MIGRATION = `
  CREATE TABLE locations (
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    lat REAL NOT NULL,
    lon REAL NOT NULL,
    elevation_m REAL,
    time_zone_id TEXT NOT NULL,
    notes TEXT NOT NULL,
    is_home INTEGER NOT NULL,
    created_at TEXT NOT NULL,
    updated_at TEXT NOT NULL,
    deleted_at TEXT,
    -- NULL until an account adopts the row.
    owner_account_id TEXT,
    -- The last server revision that this device has seen, or 0 before the first upload.
    revision INTEGER NOT NULL DEFAULT 0,
    -- Every local write increments it, which reveals an edit made during an upload.
    edit_count INTEGER NOT NULL DEFAULT 0,
    sync_state TEXT NOT NULL CHECK (sync_state IN ('local', 'synced', 'pending', 'conflict'))
  ) STRICT;

  -- An id is unique within one account, as on the server.
  CREATE UNIQUE INDEX locations_key ON locations (id, ifnull(owner_account_id, ''));
`;
