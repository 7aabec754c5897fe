import Fastify from 'fastify';

import { sampleMapPlugin } from './sample-map.plugin';
import { SAMPLE_THEMES } from './themes';

const server = Fastify().register(sampleMapPlugin);
afterAll(() => server.close());

it.each(Object.keys(SAMPLE_THEMES))('points the %s style at the host that requested it', async (styleId) => {
  const response = await server.inject({
    url: `/sample-map/styles/${styleId}`,
    headers: { host: 'laptop.test:8082' },
  });
  expect(response.json().sources.relief.tiles[0]).toContain(
    `http://laptop.test:8082/sample-map/relief/${styleId}/`,
  );
});

it.each(['relief/streets/13/6038/3429', 'world/satellite/2/2/1', 'vector/13/1309/3166', 'glyphs/Noto/0-255'])(
  'serves %s',
  async (path) => {
    const response = await server.inject(`/sample-map/${path}`);
    expect(response.statusCode).toBe(200);
    expect(response.rawPayload.length).toBeGreaterThan(1000);
  },
);

it('rejects an unknown style', async () => {
  expect((await server.inject('/sample-map/styles/neon')).statusCode).toBe(400);
});
