import type { FastifyInstance, FastifyRequest } from 'fastify';

import { layerQuerySchema } from '@/domain/forecast/protocol';
import { coordinateParametersSchema } from '@/domain/geodesy/coordinates';

import { HttpError, parseInput } from '../http/errors';
import type { ServerContext } from '../server-context';
import { createForecaster } from './forecaster';
import { schedulePrerendering } from './schedule-prerendering';

export const registerForecastRoutes = (
  server: FastifyInstance,
  { repositories, findSubscription, getNowMs, shouldPrerenderLayers }: ServerContext,
): void => {
  const forecaster = createForecaster(repositories.forecasts);
  if (shouldPrerenderLayers) schedulePrerendering(server, forecaster, getNowMs);

  const preHandler = async (request: FastifyRequest): Promise<void> => {
    if (!(await findSubscription(request)).active) {
      throw new HttpError(403, 'subscriptionRequired', 'The forecast needs an active subscription.');
    }
  };

  server.get('/subscription', (request) => findSubscription(request));

  server.get('/forecast/scores', { preHandler }, (request) =>
    forecaster.getPinForecast(parseInput(coordinateParametersSchema, request.query), getNowMs()),
  );

  server.get('/forecast/layer', { preHandler }, (request) => {
    const { region, ...key } = parseInput(layerQuerySchema, request.query);
    return forecaster.getLayer(region, key, getNowMs());
  });
};
