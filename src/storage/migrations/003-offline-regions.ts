export const OFFLINE_REGIONS_MIGRATION = `
  CREATE TABLE offline_regions (
    id TEXT PRIMARY KEY,
    name TEXT NOT NULL,
    bbox_json TEXT NOT NULL,
    min_zoom INTEGER NOT NULL,
    max_zoom INTEGER NOT NULL,
    style_type TEXT NOT NULL,
    bytes INTEGER NOT NULL,
    status TEXT NOT NULL
  ) STRICT;
`;
