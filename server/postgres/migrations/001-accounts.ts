import { type Migration, sql } from 'kysely';

export const accountsMigration: Migration = {
  up: async (database) => {
    await sql`
      CREATE TABLE accounts (
        id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
        email text NOT NULL UNIQUE,
        revision integer NOT NULL DEFAULT 0
      );

      CREATE TABLE sessions (
        token_hash text PRIMARY KEY,
        account_id uuid NOT NULL REFERENCES accounts ON DELETE CASCADE,
        expires_at timestamptz NOT NULL
      );
      CREATE INDEX ON sessions (account_id);

      CREATE TABLE sign_ins (
        email_hash text PRIMARY KEY,
        state jsonb NOT NULL,
        updated_at timestamptz NOT NULL
      );
    `.execute(database);
  },
};
