import { computeScoreLayer } from '@/domain/forecast/score-layer';

import { createInMemoryRepositories } from '../../dev/server/in-memory-repositories';
import { buildCloudRun } from '../../test/support/clouds';
import { createTestServer } from '../../test/support/test-server';

jest.mock('@/domain/forecast/score-layer', () => ({
  computeScoreLayer: jest.fn(() => ({
    next: () => ({ done: true, value: { width: 1, height: 1, scores: Uint8Array.of(50) } }),
  })),
}));

const NOW_MS = Date.parse('2027-03-20T12:00Z');

const startServerWithNewRun = async () => {
  const repositories = createInMemoryRepositories();
  const api = await createTestServer({
    dependencies: { repositories, getNowMs: () => NOW_MS, findSubscription: async () => ({ active: true }) },
    options: { shouldPrerenderLayers: true },
  });
  await api.server.ready();
  await repositories.forecasts.replaceRun(buildCloudRun(NOW_MS));
  return api;
};

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate'] });
  computeScoreLayer.mockClear();
});
afterEach(() => jest.useRealTimers());

it.each([
  ['Vancouver', 'northAmerica', 'lat=49.3&lon=-123.1'],
  ['Tromsø', 'europe', 'lat=69.6&lon=19'],
])('has rendered every layer of %s before its first request', async (_name, region, coordinates) => {
  const { send } = await startServerWithNewRun();
  await jest.advanceTimersByTimeAsync(10_000);
  computeScoreLayer.mockClear();
  const { events } = (await send('GET', `/forecast/scores?${coordinates}`)).body;

  const responses = await Promise.all(
    events.map(({ kind, date }) => send('GET', `/forecast/layer?region=${region}&kind=${kind}&date=${date}`)),
  );

  expect(responses.map(({ body }) => body.status)).toEqual(Array(6).fill('ready'));
  expect(computeScoreLayer).not.toHaveBeenCalled();
});

it('renders nothing again while the run is unchanged', async () => {
  await startServerWithNewRun();
  await jest.advanceTimersByTimeAsync(10_000);
  computeScoreLayer.mockClear();

  await jest.advanceTimersByTimeAsync(60_000);

  expect(computeScoreLayer).not.toHaveBeenCalled();
});

it('stops when the server closes', async () => {
  const { server } = await startServerWithNewRun();

  await server.close();
  await jest.advanceTimersByTimeAsync(60_000);

  expect(computeScoreLayer).not.toHaveBeenCalled();
});
