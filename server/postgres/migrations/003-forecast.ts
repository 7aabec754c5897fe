import { type Migration, sql } from 'kysely';

export const forecastMigration: Migration = {
  up: async (database) => {
    await sql`
      CREATE TABLE subscriptions (
        account_id uuid PRIMARY KEY REFERENCES accounts ON DELETE CASCADE,
        product_id text NOT NULL,
        expires_at timestamptz
      );

      CREATE TABLE forecast_runs (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        issued_at timestamptz NOT NULL,
        is_sample boolean NOT NULL,
        grid jsonb NOT NULL
      );

      CREATE TABLE forecast_steps (
        run_id uuid NOT NULL REFERENCES forecast_runs ON DELETE CASCADE,
        valid_at timestamptz NOT NULL,
        percents bytea NOT NULL,
        PRIMARY KEY (run_id, valid_at)
      );
    `.execute(database);
  },
};
