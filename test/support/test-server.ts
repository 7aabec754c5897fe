import { randomUUID } from 'node:crypto';

import { createInMemoryRepositories } from '../../dev/server/in-memory-repositories';
import { DEFAULT_RATE_LIMITS } from '../../server/config';
import { createServer } from '../../server/create-server';
import { createGeocoder } from '../../server/geocoder/geocoder';
import { SERVER_NOW } from './sync-builders';

export const createEmail = () => `${randomUUID()}@example.com`;

/** The real server on a settable clock. By default its rows are in memory and its codes are recorded, not mailed. */
export const createTestServer = async ({ dependencies = {}, options = {} } = {}) => {
  const clock = { nowMs: Date.parse(SERVER_NOW) };
  const codes = new Map();
  const logLines = [];
  const server = await createServer(
    {
      repositories: createInMemoryRepositories(),
      mailer: { sendSignInCode: async (email, code) => void codes.set(email, code) },
      geocoder: createGeocoder([], {}),
      getNowMs: () => clock.nowMs,
      ...dependencies,
    },
    {
      authSecret: 'test secret',
      rateLimits: DEFAULT_RATE_LIMITS,
      log: { level: 'info', stream: { write: (line) => logLines.push(line) } },
      ...options,
    },
  );

  const send = async (method, url, { token, headers, ...request } = {}) => {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const response = await server.inject({
      method,
      url,
      headers: { ...authorization, ...headers },
      ...request,
    });
    return { status: response.statusCode, body: response.body ? response.json() : null };
  };

  const signIn = async (email = createEmail()) => {
    await send('POST', '/auth/code', { body: { email } });
    const { body } = await send('POST', '/auth/verify', { body: { email, code: codes.get(email) } });
    return { email, ...body };
  };

  return { server, clock, logLines, send, signIn };
};
