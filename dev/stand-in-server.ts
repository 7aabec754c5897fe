import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { DEFAULT_RATE_LIMITS } from '../server/config';
import { createServer } from '../server/create-server';
import { loadGeocoder } from '../server/geocoder/load-geocoder';
import { sampleMapPlugin } from './sample-map/sample-map.plugin';
import { createInMemoryRepositories } from './server/in-memory-repositories';
import { createTerminalMailer } from './server/terminal-mailer';

/** The real server, with its accounts in memory and its mail in the terminal. */
export const createStandInServer = async (): Promise<FastifyInstance> => {
  const mailer = createTerminalMailer();
  const server = await createServer(
    {
      repositories: createInMemoryRepositories(),
      mailer,
      geocoder: await loadGeocoder(),
      getNowMs: Date.now,
    },
    {
      authSecret: randomUUID(),
      corsOrigins: [/^http:/],
      rateLimits: DEFAULT_RATE_LIMITS,
      log: { level: 'warn' },
    },
  );
  mailer.registerRoutes(server);
  await server.register(sampleMapPlugin);
  return server;
};
