import type { FastifyInstance } from 'fastify';

import type { ServerContext } from '../server-context';
import { HttpError } from './errors';

export const registerHealthRoutes = (server: FastifyInstance, { repositories }: ServerContext): void => {
  server.get('/health', async (request) => {
    try {
      await repositories.checkConnection();
    } catch (error) {
      request.log.error({ err: error }, 'Health check failed');
      throw new HttpError(503, 'databaseUnavailable', 'The database does not answer.');
    }
    return { status: 'ok' };
  });
};
