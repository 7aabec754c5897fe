import type { FastifyInstance } from 'fastify';

import { codeRequestSchema, verifyRequestSchema, type VerifyResponse } from '@/domain/sync/sign-in';
import { DAY_MS, HOUR_MS } from '@/domain/time/durations';

import { HttpError, parseInput } from '../http/errors';
import type { ServerContext } from '../server-context';
import { authenticateRequest, readTokenHash } from './authenticate';
import { generateCode, generateToken, hashCode, hashEmail, hashToken } from './secrets';
import { attemptCode, issueCode, refundRequest } from './sign-in-policy';

const SESSION_LIFETIME_MS = 180 * DAY_MS;

const REFUSAL_MESSAGES = {
  tooManyCodes: 'Too many codes were requested for this address. Retry within an hour.',
  signInLocked: 'Too many wrong codes were entered for this address. Retry within a day.',
  invalidCode: 'The code is wrong, expired or already used.',
};

export const registerAuthRoutes = (server: FastifyInstance, context: ServerContext): void => {
  const { repositories, mailer, authSecret, getNowMs } = context;
  const config = { rateLimit: { max: context.rateLimits.signInsPerHour, timeWindow: HOUR_MS } };

  server.post('/auth/code', { config }, async (request, reply) => {
    const { email } = parseInput(codeRequestSchema, request.body);
    const emailHash = hashEmail(authSecret, email);
    const code = generateCode();
    const nowMs = getNowMs();
    const outcome = await repositories.signIns.updateState(emailHash, nowMs, (state) =>
      issueCode(state, hashCode(authSecret, email, code), nowMs),
    );
    if (outcome !== 'issued') throw new HttpError(429, outcome, REFUSAL_MESSAGES[outcome]);

    try {
      await mailer.sendSignInCode(email, code);
    } catch (error) {
      request.log.error({ err: error }, 'Sending mail failed');
      await repositories.signIns.updateState(emailHash, nowMs, (state) => refundRequest(state, nowMs));
      throw new HttpError(503, 'mailUnavailable', 'The mail server did not accept the message.');
    }
    return reply.status(204).send();
  });

  server.post('/auth/verify', { config }, async (request): Promise<VerifyResponse> => {
    const { email, code } = parseInput(verifyRequestSchema, request.body);
    const nowMs = getNowMs();
    const outcome = await repositories.signIns.updateState(hashEmail(authSecret, email), nowMs, (state) =>
      attemptCode(state, hashCode(authSecret, email, code), nowMs),
    );
    if (outcome !== 'accepted') throw new HttpError(401, outcome, REFUSAL_MESSAGES[outcome]);

    const token = generateToken();
    const accountId = await repositories.accounts.createSession({
      email,
      tokenHash: hashToken(token),
      expiresAtMs: nowMs + SESSION_LIFETIME_MS,
    });
    return { token, accountId };
  });

  server.post('/auth/sign-out', async (request, reply) => {
    await repositories.accounts.deleteSession(readTokenHash(request));
    return reply.status(204).send();
  });

  server.delete('/account', async (request, reply) => {
    await repositories.accounts.deleteAccount(await authenticateRequest(context, request));
    return reply.status(204).send();
  });
};
