import { randomUUID } from 'node:crypto';

import { Client, type QueryResultRow } from 'pg';

export interface TemporaryDatabase {
  url: string;
  drop: () => Promise<void>;
}

export const queryDatabase = async (databaseUrl: string, sql: string): Promise<QueryResultRow[]> => {
  const client = new Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  await client.connect();
  try {
    return (await client.query(sql)).rows;
  } finally {
    await client.end();
  }
};

/** Creates an empty database on the server that DATABASE_URL names. The database in that URL is not changed. */
export const createTemporaryDatabase = async (): Promise<TemporaryDatabase> => {
  const advice =
    'Start PostgreSQL and set DATABASE_URL to a role that may create databases (docs/server.md).';
  const adminUrl = process.env.DATABASE_URL;
  if (!adminUrl) throw new Error(`DATABASE_URL is not set. ${advice}`);

  const name = `ridgelight_test_${randomUUID().replaceAll('-', '')}`;
  try {
    await queryDatabase(adminUrl, `CREATE DATABASE ${name}`);
  } catch (error) {
    throw new Error(`Could not create a database at DATABASE_URL (${String(error)}). ${advice}`);
  }
  const url = new URL(adminUrl);
  url.pathname = name;
  return {
    url: url.href,
    drop: async () => void (await queryDatabase(adminUrl, `DROP DATABASE ${name} WITH (FORCE)`)),
  };
};
