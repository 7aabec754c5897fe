import { ImageSource } from '@rnmapbox/maps';
import { act, screen } from '@testing-library/react-native';

import { createServerBillingService } from '@/services/billing.service';
import { ServerError } from '@/services/server-client';

import { createFakeBillingService } from '../../dev/forecast/fake-billing.service';
import { createInMemoryForecastRepository } from '../../dev/server/in-memory-forecast.repository';
import { createForecaster } from '../../server/forecast/forecaster';
import { createFakeConnectivity } from '../fakes/fake-connectivity';
import { createFakeServer } from '../fakes/fake-server';
import { buildCloudRun } from '../support/clouds';
import { longPressMap } from '../support/map-screen';
import { advanceTime, layOutMaps, press, renderApp } from '../support/render-app';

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
const waitForForecast = async () => {
  await layOutMaps();
  for (let requestIndex = 0; requestIndex < 3; requestIndex++) await advanceTime(250);
};

const openForecast = async ({ outcome = 'purchase', run = RUN, path = null, services = {} } = {}) => {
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

const subscribe = async (options) => {
  const app = await openForecast(options);
  await press(/^Subscribe/);
  await waitForForecast();
  return app;
};

it('acceptance 10: the paywall shows, and the layer loads after a sandbox purchase', async () => {
  const { services } = await openForecast();
  expect(screen.getByText('Will the sky light up?')).toBeOnTheScreen();

  await press(/^Subscribe/);
  await waitForForecast();

  const { pixels } = services.overlayImages.imagesByUri.get(screen.UNSAFE_getByType(ImageSource).props.url);
  expect([pixels[3], pixels[7]]).toEqual([255, 0]);
});

describe('the paywall', () => {
  it('says before any payment that the pin is not covered', async () => {
    await openForecast({ path: '/plan?lat=21.3&lon=-157.9' });

    expect(screen.getByText('Not covered here')).toBeOnTheScreen();
  });

  it.each([
    ['cancel', /purchase was cancelled/],
    ['error', /did not go through/],
  ])('explains the outcome %s', async (outcome, expectedMessage) => {
    await subscribe({ outcome });

    expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  });

  it('says when there is nothing to restore', async () => {
    await openForecast();

    await press('Restore subscription');

    expect(screen.getByText('No active subscription was found.')).toBeOnTheScreen();
  });

  it('returns with the date when the subscription expires', async () => {
    await subscribe({ outcome: 'expireSoon' });

    await advanceTime(11_000);
    await advanceTime();

    expect(screen.getByText('Your subscription ended on Mon 21 Jun 2027.')).toBeOnTheScreen();
  });

  it('offers no purchase with the production billing service', async () => {
    await openForecast({ services: { billing: createServerBillingService(null, () => null) } });

    expect(screen.getByText('Purchasing is not available in this build.')).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Subscribe/ })).toBeNull();
  });

  it('is not shown when the status cannot be read offline', async () => {
    const billing = createServerBillingService(
      { send: () => Promise.reject(new ServerError(null)) },
      () => 'token',
    );

    await openForecast({ services: { billing, connectivity: createFakeConnectivity(false) } });

    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();
  });
});

describe('the forecast', () => {
  it("gives the next event's reasons and the forecast's age", async () => {
    await subscribe();

    expect(screen.getByText('Middle and high cloud to catch the light')).toBeOnTheScreen();
    expect(screen.getByText(/made 3 h ago/)).toBeOnTheScreen();
  });

  it('opens the map at the picked sunrise', async () => {
    await subscribe();

    await press(/^Sunrise, Tue 22 Jun/, 'radio');
    await press(/Vivid colour/);

    expect(screen.getByRole('button', { name: 'Time, 04:43' })).toBeOnTheScreen();
  });

  it('says when the pin moves out of the coverage', async () => {
    await subscribe();

    await longPressMap(31.6, -8);

    expect(screen.getByText('Not covered here')).toBeOnTheScreen();
  });

  it('says when there is no current run', async () => {
    await subscribe({ run: null });

    expect(screen.getByText('No current forecast')).toBeOnTheScreen();
  });

  it('loads when the connection returns', async () => {
    const { services } = await subscribe({ services: { connectivity: createFakeConnectivity(false) } });
    expect(screen.getByText('Needs a connection')).toBeOnTheScreen();

    act(() => services.connectivity.setOnline(true));
    await waitForForecast();

    expect(screen.getByText('Vivid colour')).toBeOnTheScreen();
  });

  it('loads on retry after a server failure', async () => {
    const { services } = await openForecast();
    services.server.failure = new ServerError(500);
    await press(/^Subscribe/);
    await waitForForecast();
    services.server.failure = null;

    await press('Try again');
    await waitForForecast();

    expect(screen.getByText('Vivid colour')).toBeOnTheScreen();
  });
});
