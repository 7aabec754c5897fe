import type { FastifyServerOptions, LogLevel } from 'fastify';

export interface LogOptions {
  level: LogLevel;
  /** The default is standard output. */
  stream?: { write: (line: string) => void };
}

const getStackFrames = ({ stack = '', message }: Error): string =>
  stack.slice(stack.indexOf(message) + message.length).trim();

/**
 * Requests are logged by route pattern, because a URL holds search text and coordinates.
 * Errors are logged by code, because PostgreSQL and SMTP messages quote values such as email addresses.
 */
export const createLoggerOptions = (options: LogOptions): FastifyServerOptions['logger'] => ({
  ...options,
  serializers: {
    req: (request) => ({ method: request.method, url: request.routeOptions.url }),
    err: (error) => ({ type: error.name, message: error.code ?? '', stack: getStackFrames(error) }),
  },
});
