import { NO_SCORE } from '@/domain/forecast/protocol';
import { toMercator } from '@/domain/geodesy/web-mercator';
import { DAY_MS } from '@/domain/time/durations';
import { createServerBillingService } from '@/services/billing.service';

import { createInMemoryRepositories } from '../../dev/server/in-memory-repositories';
import { changeSubscription } from '../../server/forecast/change-subscription';
import { createAccountEntitlement } from '../../server/forecast/entitlement';
import { buildCloudRun } from '../support/clouds';
import { createTestServer } from '../support/test-server';
import { openPostgresRepositories } from './support/postgres';

const NOW_MS = Date.parse('2027-03-20T12:00Z');
const LONDON_SCORES = '/forecast/scores?lat=51.5&lon=-0.13';

const startServer = async (repositories = createInMemoryRepositories()) => {
  const clock = { nowMs: NOW_MS };
  const getNowMs = () => clock.nowMs;
  const findSubscription = createAccountEntitlement(repositories, getNowMs);
  const { send, signIn } = await createTestServer({
    dependencies: { repositories, getNowMs, findSubscription },
  });
  const { email, token } = await signIn();
  return {
    clock,
    send,
    token,
    forecasts: repositories.forecasts,
    get: (url) => send('GET', url, { token }),
    runCommand: (action, ...rest) =>
      changeSubscription(repositories.subscriptions, [action, email.toUpperCase(), ...rest], clock.nowMs),
  };
};

const startSubscribedServer = async (run = buildCloudRun(NOW_MS)) => {
  const server = await startServer();
  await server.runCommand('grant');
  await server.forecasts.replaceRun(run);
  return server;
};

describe.each([
  ['PostgreSQL', openPostgresRepositories],
  ['in-memory', async () => ({ repositories: createInMemoryRepositories(), close: () => undefined })],
])('%s forecast repositories', (_name, openRepositories) => {
  let store;

  beforeEach(async () => {
    store = await openRepositories();
  });
  afterEach(() => store.close());

  it('serves the scores of a newly imported run', async () => {
    const { forecasts, get, runCommand } = await startServer(store.repositories);
    await runCommand('grant');
    await forecasts.replaceRun(buildCloudRun(NOW_MS - 1000));
    await get(LONDON_SCORES);

    await forecasts.replaceRun(buildCloudRun(NOW_MS, [100, 0, 0]));

    expect((await get(LONDON_SCORES)).body.events[0].color).toMatchObject({ score: 0, lowCloudPercent: 100 });
  });

  it('keeps a newer run', async () => {
    const { forecasts } = store.repositories;
    await forecasts.replaceRun(buildCloudRun(NOW_MS));

    expect(await forecasts.replaceRun(buildCloudRun(NOW_MS - DAY_MS))).toBe(false);
    expect((await forecasts.findRun()).issuedAtMs).toBe(NOW_MS);
  });

  it('refuses the forecast after the operator ends a subscription', async () => {
    const { get, runCommand } = await startServer(store.repositories);
    await runCommand('grant');

    await runCommand('end');

    expect((await get(LONDON_SCORES)).status).toBe(403);
  });

  it('names an address without an account', async () => {
    const command = changeSubscription(
      store.repositories.subscriptions,
      ['grant', 'nobody@example.com'],
      NOW_MS,
    );

    await expect(command).rejects.toThrow('No account has the address');
  });
});

it('keeps the stored run when PostgreSQL refuses a step of the new one', async () => {
  const { repositories, close } = await openPostgresRepositories();
  await repositories.forecasts.replaceRun(buildCloudRun(0));
  const run = buildCloudRun(NOW_MS);

  await expect(
    repositories.forecasts.replaceRun({ ...run, steps: [run.steps[0], run.steps[0]] }),
  ).rejects.toThrow();

  expect((await repositories.forecasts.findRun()).steps).toHaveLength(17);
  await close();
});

describe('entitlement', () => {
  it.each([LONDON_SCORES, '/forecast/layer?region=europe&kind=sunset&date=2027-03-20'])(
    'ignores a claim in %s',
    async (url) => {
      const { get } = await startServer();

      expect(await get(`${url}&active=true`)).toMatchObject({
        status: 403,
        body: { code: 'subscriptionRequired' },
      });
    },
  );

  it('needs a token', async () => {
    expect((await (await startSubscribedServer()).send('GET', LONDON_SCORES)).status).toBe(401);
  });

  it('ends on the granted date', async () => {
    const { clock, get, runCommand } = await startServer();
    await runCommand('grant', '2027-03-22');

    clock.nowMs = Date.parse('2027-03-22');

    expect((await get('/subscription')).body).toMatchObject({
      active: false,
      expiresAt: '2027-03-22T00:00:00.000Z',
    });
  });

  it('is what the production billing service reports', async () => {
    const { send, token } = await startSubscribedServer();
    const client = {
      send: async (request) => (await send(request.method, request.path, { token: request.token })).body,
    };

    expect(await createServerBillingService(client, () => token).restore()).toMatchObject({ active: true });
  });
});

describe('GET /forecast/scores', () => {
  it("scores three sunsets and three sunrises, with the run's time", async () => {
    const { body } = await (await startSubscribedServer()).get(LONDON_SCORES);

    expect(body.run.issuedAt).toBe('2027-03-20T12:00:00.000Z');
    expect(body.events.map(({ kind, color }) => [kind, color.upperCloudPercent])).toEqual(
      Array(3)
        .fill([
          ['sunset', 55],
          ['sunrise', 55],
        ])
        .flat(),
    );
  });

  it('gives no score for an event after the end of the run', async () => {
    const { body } = await (
      await startSubscribedServer(buildCloudRun(NOW_MS - 3 * DAY_MS))
    ).get(LONDON_SCORES);

    expect(body.events.map(({ color }) => color !== null)).toEqual([true, true, false, false, false, false]);
  });

  it('says that an outdated run is no forecast', async () => {
    const { get } = await startSubscribedServer(buildCloudRun(NOW_MS - 9 * DAY_MS));

    expect((await get(LONDON_SCORES)).body).toEqual({ status: 'noForecast' });
  });

  it('says that Morocco is not covered', async () => {
    expect((await (await startSubscribedServer()).get('/forecast/scores?lat=34.02&lon=-6.84')).body).toEqual({
      status: 'notCovered',
    });
  });

  it('names an invalid parameter', async () => {
    const response = await (await startSubscribedServer()).get('/forecast/scores?lat=north&lon=0');

    expect(response).toMatchObject({ status: 400, body: { message: expect.stringContaining('lat') } });
  });
});

describe('GET /forecast/layer', () => {
  it("has the pin's score over Paris and none over Algiers", async () => {
    const { get } = await startSubscribedServer();
    const { bounds, width, height, scoresBase64 } = (
      await get('/forecast/layer?region=europe&kind=sunset&date=2027-03-20')
    ).body;
    const [topLeft, bottomRight] = [
      toMercator({ lon: bounds[0], lat: bounds[3] }),
      toMercator({ lon: bounds[2], lat: bounds[1] }),
    ];
    const readScore = (lat, lon) => {
      const getIndex = (axis, count) =>
        Math.floor(
          (count * (toMercator({ lat, lon })[axis] - topLeft[axis])) / (bottomRight[axis] - topLeft[axis]),
        );
      return Buffer.from(scoresBase64, 'base64')[getIndex('y', height) * width + getIndex('x', width)];
    };

    const { events } = (await get('/forecast/scores?lat=48.86&lon=2.35')).body;

    expect([readScore(48.86, 2.35), readScore(36.7, 3.06)]).toEqual([events[0].color.score, NO_SCORE]);
  });
});
