import { readServerConfig } from './config';
import { startServer } from './start-server';

const runServer = async (): Promise<void> => {
  const server = await startServer(readServerConfig(process.env));
  // close() finishes the requests in progress. The process exits when its last handle is released.
  for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => void server.close());
};

runServer().catch((error: Error) => {
  console.error(error.message);
  process.exitCode = 1;
});
