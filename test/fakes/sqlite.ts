import { Database } from 'node-sqlite3-wasm';

/** Opens a real in-memory SQLite database behind the connection interface. */
export const openTestConnection = async () => {
  const sqlite = new Database(':memory:');
  return {
    execAsync: async (sql) => sqlite.exec(sql),
    runAsync: async (sql, parameters) => sqlite.run(sql, parameters),
    getAllAsync: async (sql, parameters) => sqlite.all(sql, parameters),
  };
};
