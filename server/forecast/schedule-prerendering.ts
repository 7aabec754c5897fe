import type { FastifyInstance } from 'fastify';

import type { Forecaster } from './forecaster';

const POLL_INTERVAL_MS = 10_000;

/**
 * Polls for a new run until the server closes, because a layer takes seconds to render.
 * Polls that overlap share each render through the forecaster's cache.
 */
export const schedulePrerendering = (
  server: FastifyInstance,
  forecaster: Forecaster,
  getNowMs: () => number,
): void => {
  const abortController = new AbortController();
  const timer = setInterval(() => {
    forecaster
      .prerenderLayers(getNowMs(), abortController.signal)
      .catch((error) => server.log.error({ err: error }, 'Prerendering of forecast layers failed'));
  }, POLL_INTERVAL_MS).unref();
  server.addHook('onClose', async () => {
    clearInterval(timer);
    abortController.abort();
  });
};
