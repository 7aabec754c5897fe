import type { FastifyInstance } from 'fastify';
import { z } from 'zod';

import {
  idSchema,
  pullQuerySchema,
  type PullResponse,
  pushRequestSchema,
  type PushResponse,
} from '@/domain/sync/protocol';

import { authenticateRequest, createInvalidTokenError } from '../auth/authenticate';
import { parseInput } from '../http/errors';
import type { ServerContext } from '../server-context';
import { writeLocation } from './write-location';

const parametersSchema = z.object({ id: idSchema });

/** These routes have no rate limit, so that a large import uploads at full speed. */
export const registerLocationRoutes = (server: FastifyInstance, context: ServerContext): void => {
  const { repositories, getNowMs } = context;

  server.get('/locations', async (request): Promise<PullResponse> => {
    const accountId = await authenticateRequest(context, request);
    const { since, limit } = parseInput(pullQuerySchema, request.query);
    const changes = await repositories.locations.listChanges(accountId, since, limit + 1);
    const locations = changes.slice(0, limit);
    return { locations, cursor: locations.at(-1)?.revision ?? since, hasMore: changes.length > limit };
  });

  server.put('/locations/:id', async (request): Promise<PushResponse> => {
    const accountId = await authenticateRequest(context, request);
    const { id } = parseInput(parametersSchema, request.params);
    const body = parseInput(pushRequestSchema, request.body);
    const response = await repositories.locations.runTransaction(accountId, (transaction) =>
      writeLocation(transaction, id, body, getNowMs()),
    );
    if (!response) throw createInvalidTokenError();
    return response;
  });
};
