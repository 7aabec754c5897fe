export const BASE_VERSION_MIGRATION = `
  -- The BaseVersion that local edits are made on, or NULL when it is unknown.
  ALTER TABLE locations ADD COLUMN base_json TEXT;
`;
