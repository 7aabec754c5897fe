import { connectDatabase } from '../postgres/database';
import { migrateDatabase } from '../postgres/migrate';
import { createPostgresRepositories } from '../postgres/postgres-repositories';
import type { Repositories } from '../repositories/repositories';

type Command = (repositories: Repositories, commandArguments: string[]) => Promise<string>;

const runOnDatabase = async (command: Command): Promise<string> => {
  if (!process.env.DATABASE_URL) throw new Error('DATABASE_URL is required.');
  const database = connectDatabase(process.env.DATABASE_URL, 1, (error) => console.error(error.message));
  try {
    await migrateDatabase(database);
    return await command(createPostgresRepositories(database), process.argv.slice(2));
  } finally {
    await database.destroy();
  }
};

/** Runs an operator command on DATABASE_URL, and prints its summary or its error. */
export const runCommand = (command: Command): void => {
  runOnDatabase(command).then(console.log, (error: Error) => {
    console.error(error.message);
    process.exitCode = 1;
  });
};
