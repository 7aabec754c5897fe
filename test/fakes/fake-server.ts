import { randomUUID } from 'node:crypto';

import { ServerError } from '@/services/server-client';

import { createInMemoryRepositories } from '../../dev/server/in-memory-repositories';
import { writeLocation } from '../../server/locations/write-location';
import { buildPushRequest } from '../support/sync-builders';

export const FAKE_CODE = '042137';

/**
 * A ServerClient over the server's own write rules and in-memory rows, because Fastify cannot run on fake timers.
 * Set `failure` to make every call fail, and add to `routes` to answer another call.
 */
export const createFakeServer = () => {
  const { accounts, locations } = createInMemoryRepositories();

  const authenticate = async (token) => {
    const accountId = await accounts.findAccountId(token, Date.now());
    if (!accountId) throw new ServerError(401, 'invalidToken');
    return accountId;
  };
  const createSession = async (email) => {
    const token = randomUUID();
    return {
      token,
      accountId: await accounts.createSession({ email, tokenHash: token, expiresAtMs: Infinity }),
    };
  };
  const write = (accountId, id, body) =>
    locations.runTransaction(accountId, (transaction) => writeLocation(transaction, id, body, Date.now()));

  const routes = {
    'POST /auth/code': async () => null,
    'POST /auth/verify': async ({ body }) => {
      if (body.code !== FAKE_CODE) throw new ServerError(401, 'invalidCode');
      return createSession(body.email);
    },
    'POST /auth/sign-out': ({ token }) => accounts.deleteSession(token),
    'DELETE /account': async ({ token }) => accounts.deleteAccount(await authenticate(token)),
    'GET /geocode': async () => ({ results: [] }),
    'GET /locations': async ({ token, query }) => {
      const changes = await locations.listChanges(await authenticate(token), query.since, Infinity);
      return { locations: changes, cursor: changes.at(-1)?.revision ?? query.since, hasMore: false };
    },
    'PUT /locations/:id': async ({ token, path, body }) =>
      write(await authenticate(token), path.split('/').at(-1), body),
  };

  const server = {
    url: 'https://ridgelight.test',
    routes,
    failure: null,
    send: jest.fn(async (request) => {
      if (server.failure) throw server.failure;
      return routes[`${request.method} ${request.path.replace(/[0-9a-f-]{36}$/, ':id')}`](request);
    }),
    /** Writes a location as another device of `email` would. */
    writeRemotely: async (email, { id = randomUUID(), ...fields }) =>
      (
        await write(
          (await createSession(email)).accountId,
          id,
          buildPushRequest({ conflictOf: null, ...fields }),
        )
      ).location,
    listRemotely: async (email) =>
      (await locations.listChanges((await createSession(email)).accountId, 0, Infinity)).filter(
        ({ deletedAt }) => !deletedAt,
      ),
    revokeTokens: () => accounts.deleteExpiredSessions(Infinity),
  };
  return server;
};
