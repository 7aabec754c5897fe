import { type Migration, sql } from 'kysely';

export const locationsMigration: Migration = {
  up: async (database) => {
    await sql`
      CREATE TABLE locations (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        id uuid NOT NULL,
        revision integer NOT NULL,
        name text NOT NULL,
        lat double precision NOT NULL,
        lon double precision NOT NULL,
        elevation_m double precision,
        time_zone_id text NOT NULL,
        notes text NOT NULL,
        is_home boolean NOT NULL,
        conflict_of uuid,
        created_at timestamptz NOT NULL,
        updated_at timestamptz NOT NULL,
        deleted_at timestamptz,
        PRIMARY KEY (account_id, id),
        UNIQUE (account_id, revision)
      );
      CREATE UNIQUE INDEX locations_one_home ON locations (account_id) WHERE is_home;

      CREATE TABLE mutations (
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        location_id uuid NOT NULL,
        id uuid NOT NULL,
        conflict_copy_id uuid,
        applied_revision integer,
        PRIMARY KEY (account_id, location_id, id)
      );
    `.execute(database);
  },
};
