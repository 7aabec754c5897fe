import compress from '@fastify/compress';
import cors from '@fastify/cors';
import rateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';

import { registerAuthRoutes } from './auth/auth.routes';
import { scheduleCleanup } from './auth/cleanup';
import { registerForecastRoutes } from './forecast/forecast.routes';
import { registerGeocodeRoutes } from './geocoder/geocode.routes';
import { handleError, MAX_BODY_BYTES } from './http/errors';
import { registerHealthRoutes } from './http/health.routes';
import { createLoggerOptions } from './http/logging';
import { registerSecurityHeaders } from './http/security-headers';
import { registerWebCompanion } from './http/web-companion';
import { registerLocationRoutes } from './locations/location.routes';
import type { ServerContext, ServerDependencies, ServerOptions } from './server-context';

const REQUEST_TIMEOUT_MS = 30_000;

type RegisterRoutes = (server: FastifyInstance, context: ServerContext) => void;

const API_ROUTES: RegisterRoutes[] = [
  registerHealthRoutes,
  registerAuthRoutes,
  registerLocationRoutes,
  registerGeocodeRoutes,
  registerForecastRoutes,
];

export const createServer = async (
  dependencies: ServerDependencies,
  options: ServerOptions,
): Promise<FastifyInstance> => {
  const context: ServerContext = { ...dependencies, ...options };
  const server = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    requestTimeout: REQUEST_TIMEOUT_MS,
    logger: createLoggerOptions(options.log),
    trustProxy: options.trustedProxies?.length ? options.trustedProxies : false,
  });
  server.setErrorHandler(handleError);

  await registerSecurityHeaders(server, options.mapTileOrigins ?? []);
  await server.register(cors, {
    origin: options.corsOrigins ?? [],
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
  });
  await server.register(compress, { globalDecompression: false });
  await server.register(rateLimit, { global: false });

  await server.register(async (api) => {
    api.addHook('preHandler', async (_request, reply) => void reply.header('Cache-Control', 'no-store'));
    for (const registerRoutes of API_ROUTES) registerRoutes(api, context);
  });
  await registerWebCompanion(server, options.webDirectory);
  scheduleCleanup(server, context);
  return server;
};
