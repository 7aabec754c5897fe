import { randomUUID } from 'node:crypto';

import type { FastifyInstance } from 'fastify';

import { HOUR_MS } from '@/domain/time/durations';

import { DEFAULT_RATE_LIMITS } from '../server/config';
import { createServer } from '../server/create-server';
import { loadGeocoder } from '../server/geocoder/load-geocoder';
import { generateSampleRun } from './forecast/sample-clouds';
import { createSandboxEntitlement } from './forecast/sandbox-entitlement';
import { sampleMapPlugin } from './sample-map/sample-map.plugin';
import { createInMemoryRepositories } from './server/in-memory-repositories';
import { createTerminalMailer } from './server/terminal-mailer';

/** The real server, with its accounts in memory and its mail in the terminal. */
export const createStandInServer = async (): Promise<FastifyInstance> => {
  const mailer = createTerminalMailer();
  const sandbox = createSandboxEntitlement();
  const repositories = createInMemoryRepositories();
  const refreshClouds = (): void => void repositories.forecasts.replaceRun(generateSampleRun(Date.now()));
  refreshClouds();
  setInterval(refreshClouds, 6 * HOUR_MS).unref();

  const server = await createServer(
    {
      repositories,
      findSubscription: sandbox.findSubscription,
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
  sandbox.registerRoutes(server);
  await server.register(sampleMapPlugin);
  return server;
};
