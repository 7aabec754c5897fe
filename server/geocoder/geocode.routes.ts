import type { FastifyInstance } from 'fastify';

import { placeQuerySchema } from '@/domain/places/place-search';
import { MINUTE_MS } from '@/domain/time/durations';

import { parseInput } from '../http/errors';
import type { ServerContext } from '../server-context';

export const registerGeocodeRoutes = (
  server: FastifyInstance,
  { geocoder, rateLimits }: ServerContext,
): void => {
  const config = { rateLimit: { max: rateLimits.searchesPerMinute, timeWindow: MINUTE_MS } };

  server.get('/geocode', { config }, async (request) => ({
    results: geocoder.searchPlaces(parseInput(placeQuerySchema, request.query).q),
  }));
};
