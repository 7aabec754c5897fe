import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type { z } from 'zod';

export const MAX_BODY_BYTES = 128 * 1024;

/** A refusal whose `code` and `message` are sent to the client. */
export class HttpError extends Error {
  constructor(
    readonly statusCode: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

/** Returns the parsed `input`, or throws a 400 error that names each invalid field. */
export const parseInput = <Output>(schema: z.ZodType<Output>, input: unknown): Output => {
  const result = schema.safeParse(input);
  if (result.success) return result.data;
  const problems = result.error.issues.map(({ path, message }) => `${path.join('.') || 'body'}: ${message}`);
  throw new HttpError(400, 'invalidRequest', problems.join('; '));
};

const toHttpError = (error: FastifyError): HttpError => {
  if (error instanceof HttpError) return error;
  const { statusCode = 500, message } = error;
  if (statusCode === 413) return new HttpError(413, 'bodyTooLarge', `Body exceeds ${MAX_BODY_BYTES} bytes.`);
  if (statusCode === 429) return new HttpError(429, 'rateLimited', message);
  if (statusCode < 500) return new HttpError(statusCode, 'invalidRequest', message);
  return new HttpError(500, 'internalError', 'The request failed on the server. Retry later.');
};

export const handleError = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
): FastifyReply => {
  const { statusCode, code, message } = toHttpError(error);
  if (statusCode >= 500) request.log.error({ err: error }, 'Request failed');
  return reply.status(statusCode).send({ code, message });
};
