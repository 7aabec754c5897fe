import type { FastifyRequest } from 'fastify';

import { HttpError } from '../http/errors';
import type { ServerDependencies } from '../server-context';
import { hashToken } from './secrets';

export const createInvalidTokenError = (): HttpError =>
  new HttpError(401, 'invalidToken', 'The bearer token is missing, expired or revoked.');

/** Returns the hash of the request's bearer token, or throws a 401 error. */
export const readTokenHash = (request: FastifyRequest): string => {
  const token = /^Bearer (\S+)$/i.exec(request.headers.authorization ?? '')?.[1];
  if (!token) throw createInvalidTokenError();
  return hashToken(token);
};

/** Returns the id of the account that the bearer token belongs to, or throws a 401 error. */
export const authenticateRequest = async (
  { repositories, getNowMs }: Pick<ServerDependencies, 'repositories' | 'getNowMs'>,
  request: FastifyRequest,
): Promise<string> => {
  const accountId = await repositories.accounts.findAccountId(readTokenHash(request), getNowMs());
  if (!accountId) throw createInvalidTokenError();
  return accountId;
};
