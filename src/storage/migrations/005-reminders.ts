export const REMINDERS_MIGRATION = `
  CREATE TABLE reminders (
    id TEXT PRIMARY KEY,
    event_type TEXT NOT NULL,
    event_kind TEXT NOT NULL,
    event_time TEXT NOT NULL,
    location_id TEXT,
    lead_minutes INTEGER NOT NULL,
    notification_id TEXT NOT NULL,
    observer_json TEXT NOT NULL,
    place_name TEXT NOT NULL,
    time_zone_id TEXT NOT NULL
  ) STRICT;
`;
