import type { FastifyInstance } from 'fastify';

import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import type { ServerDependencies } from '../server-context';

const deleteExpiredRecords = async ({ repositories, getNowMs }: ServerDependencies): Promise<void> => {
  await repositories.accounts.deleteExpiredSessions(getNowMs());
  // No sign-in limit counts events older than a day.
  await repositories.signIns.deleteStatesBefore(getNowMs() - DAY_MS);
};

/** Deletes expired sessions and sign-in states every hour, until the server closes. */
export const scheduleCleanup = (server: FastifyInstance, dependencies: ServerDependencies): void => {
  const timer = setInterval(() => {
    deleteExpiredRecords(dependencies).catch((error) => server.log.error({ err: error }, 'Cleanup failed'));
  }, HOUR_MS).unref();
  server.addHook('onClose', async () => clearInterval(timer));
};
