import { createFakeBillingService } from '../../dev/forecast/fake-billing.service';
import { createInMemoryForecastRepository } from '../../dev/server/in-memory-forecast.repository';
import { createForecaster } from '../../server/forecast/forecaster';
import { createFakeServer } from '../fakes/fake-server';
import { buildCloudRun } from './clouds';
import { advanceTime, layOutMaps, press, renderApp } from './render-app';

const NOW = '2027-06-21T09:00:00Z';
const RUN = buildCloudRun(Date.parse('2027-06-21T06:00:00Z'));
const LAYER = {
  status: 'ready',
  run: { issuedAt: '2027-06-21T06:00:00.000Z', isSample: false },
  bounds: [-25, 34, 60, 71.5],
  width: 2,
  height: 1,
  scoresBase64: Buffer.from([100, 255]).toString('base64'),
};

/** Lets the debounced scores request, then the layer request, complete. */
export const waitForForecast = async () => {
  await layOutMaps();
  for (let requestIndex = 0; requestIndex < 3; requestIndex++) await advanceTime(250);
};

export const openForecast = async ({ outcome = 'purchase', run = RUN, path = null, services = {} } = {}) => {
  const repository = createInMemoryForecastRepository();
  if (run) await repository.replaceRun(run);
  const server = createFakeServer();
  server.routes['GET /forecast/scores'] = ({ query }) =>
    createForecaster(repository).getPinForecast(
      { lat: Number(query.lat), lon: Number(query.lon) },
      Date.now(),
    );
  server.routes['GET /forecast/layer'] = async () => LAYER;
  const billing = createFakeBillingService({
    chooseOutcome: async () => outcome,
    notifyServer: async () => undefined,
  });
  const app = await renderApp({ now: NOW, path, services: { server, billing, ...services } });
  await press('Forecast', 'tab');
  return app;
};

export const buySubscription = async (options) => {
  const app = await openForecast(options);
  await press(/^Subscribe/);
  await waitForForecast();
  return app;
};
