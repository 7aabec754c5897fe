export type SqlValue = string | number | null;

/** The subset of expo-sqlite's asynchronous API that the app uses. */
export interface SqlConnection {
  execAsync: (sql: string) => Promise<void>;
  runAsync: (sql: string, parameters: SqlValue[]) => Promise<{ changes: number }>;
  getAllAsync: <Row>(sql: string, parameters: SqlValue[]) => Promise<Row[]>;
}

export interface Database {
  query: <Row>(sql: string, parameters?: SqlValue[]) => Promise<Row[]>;
  /** Runs one statement, which SQLite applies atomically. */
  execute: (sql: string, parameters?: SqlValue[]) => Promise<void>;
  /** Commits when `task` resolves and rolls back when it rejects. Inside `task`, use only its connection. */
  runTransaction: <Result>(task: (connection: SqlConnection) => Promise<Result>) => Promise<Result>;
}

/** Serializes all access, because a transaction on a shared connection absorbs concurrent statements. */
export const createDatabase = (openConnection: () => Promise<SqlConnection>): Database => {
  let connection: SqlConnection | null = null;
  let queueTail: Promise<unknown> = Promise.resolve();

  const enqueue = <Result>(task: (connection: SqlConnection) => Promise<Result>): Promise<Result> => {
    const result = queueTail.then(async () => task((connection ??= await openConnection())));
    queueTail = Promise.allSettled([result]);
    return result;
  };

  return {
    query: (sql, parameters = []) => enqueue((connection) => connection.getAllAsync(sql, parameters)),
    execute: (sql, parameters = []) =>
      enqueue(async (connection) => void (await connection.runAsync(sql, parameters))),
    runTransaction: (task) =>
      enqueue(async (connection) => {
        await connection.execAsync('BEGIN IMMEDIATE');
        try {
          const result = await task(connection);
          await connection.execAsync('COMMIT');
          return result;
        } catch (error) {
          // On a full disk SQLite has already rolled back, and ROLLBACK fails. The first error is the cause.
          await Promise.allSettled([connection.execAsync('ROLLBACK')]);
          throw error;
        }
      }),
  };
};
