import { Kysely, PostgresDialect } from 'kysely';
import { Pool } from 'pg';

import type { Tables } from './tables';

const TIMEOUT_MS = 10_000;

export type Database = Kysely<Tables>;

/** Connections open on demand, so the pool recovers when the database returns. */
export const connectDatabase = (
  databaseUrl: string,
  poolSize: number,
  onConnectionError: (error: Error) => void,
): Database => {
  const pool = new Pool({
    connectionString: databaseUrl,
    max: poolSize,
    keepAlive: true,
    keepAliveInitialDelayMillis: TIMEOUT_MS,
    connectionTimeoutMillis: TIMEOUT_MS,
    // Releases an account's lock when the instance that holds it disappears.
    idle_in_transaction_session_timeout: TIMEOUT_MS,
  });
  // An unhandled error event ends the process. The pool listens only to its idle clients.
  pool.on('error', onConnectionError);
  pool.on('acquire', (client) => client.on('error', onConnectionError));
  pool.on('release', (_error, client) => client.off('error', onConnectionError));
  return new Kysely<Tables>({ dialect: new PostgresDialect({ pool }) });
};
