import type { Database } from './database';

/** Small JSON values, stored by key. Callers validate what they read. */
export interface PreferenceRepository {
  /** Resolves to null when nothing is stored. */
  readPreference: (key: string) => Promise<unknown>;
  writePreference: (key: string, value: unknown) => Promise<void>;
}

export const createPreferenceRepository = (database: Database): PreferenceRepository => ({
  readPreference: async (key) => {
    const [row] = await database.query<{ json: string }>('SELECT json FROM preferences WHERE key = ?', [key]);
    return row ? JSON.parse(row.json) : null;
  },
  writePreference: (key, value) =>
    database.execute('INSERT OR REPLACE INTO preferences (key, json) VALUES (?, ?)', [
      key,
      JSON.stringify(value),
    ]),
});
