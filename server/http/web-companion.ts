import path from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance, FastifyRequest } from 'fastify';

import { HttpError } from './errors';

/** Expo puts a content hash in the name of every script, style sheet and asset. */
const HASHED_FILE_NAME = /[0-9a-f]{32}/;

/** JSON with no file extension. */
const APPLE_ASSOCIATION_PATH = '/.well-known/apple-app-site-association';

const isPageRequest = ({ method, headers }: FastifyRequest): boolean =>
  method === 'GET' && (headers.accept ?? '').includes('text/html');

const getCacheControl = (filePath: string): string =>
  HASHED_FILE_NAME.test(path.basename(filePath)) ? 'public, max-age=31536000, immutable' : 'no-cache';

/** Serves the export. A browser that navigates to any app route, such as /plan, receives index.html. */
export const registerWebCompanion = async (server: FastifyInstance, webDirectory?: string): Promise<void> => {
  server.setNotFoundHandler((request, reply) => {
    if (webDirectory && isPageRequest(request)) return reply.sendFile('index.html');
    throw new HttpError(404, 'notFound', 'No such route or file.');
  });
  if (!webDirectory) return;

  await server.register(fastifyStatic, {
    root: webDirectory,
    cacheControl: false,
    setHeaders: (response, filePath) => response.setHeader('Cache-Control', getCacheControl(filePath)),
  });
  server.get(APPLE_ASSOCIATION_PATH, (_request, reply) =>
    reply.type('application/json').sendFile(APPLE_ASSOCIATION_PATH, { contentType: false }),
  );
  // /locations is both an API route and a screen.
  server.addHook('onRequest', async (request, reply) => {
    const isScreen = request.routeOptions.url === '/locations' && !request.headers.authorization;
    if (isScreen && isPageRequest(request)) return reply.sendFile('index.html');
  });
};
