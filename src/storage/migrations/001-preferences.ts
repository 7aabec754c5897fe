export const PREFERENCES_MIGRATION = `
  CREATE TABLE preferences (
    key TEXT PRIMARY KEY,
    json TEXT NOT NULL
  ) STRICT;
`;
