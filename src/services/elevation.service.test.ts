import Fastify from 'fastify';
import sharp from 'sharp';

import { JobAbortedError } from '@/domain/jobs/job';
import { createElevationQuery } from '@/domain/terrain/point-elevation';

import { sampleMapPlugin } from '../../dev/sample-map/sample-map.plugin';
import { createElevationService, TerrainUnavailableError } from './elevation.service';
import { createTerrainTileLoader } from './terrain-tile-loader';
import { MAX_CACHED_TILE_COUNT, MAX_CONCURRENT_REQUEST_COUNT } from './tile-cache';

const LAUREBINA = { lat: 28.0925, lon: 85.3799 };

const decodePng = async (bytes) => {
  const { data, info } = await sharp(bytes).ensureAlpha().raw().toBuffer({ resolveWithObject: true });
  return { width: info.width, height: info.height, pixels: data };
};

describe('over HTTP', () => {
  let server;
  afterEach(() => server.close());

  const startLoader = async (plugin, options = {}) => {
    server = Fastify({ forceCloseConnections: true });
    await server.register(plugin);
    const apiUrl = await server.listen({ host: '127.0.0.1', port: 0 });
    return createTerrainTileLoader({ apiUrl, accessToken: 'pk.test', decodePng, ...options });
  };
  const replyWith = (status, body) => async (instance) =>
    instance.get('*', (_request, reply) => reply.code(status).send(body));
  const sampleElevation = async (plugin, options) =>
    createElevationService(await startLoader(plugin, options)).runQuery(createElevationQuery(LAUREBINA));

  it('reads Laurebina’s elevation from the sample tiles', async () => {
    expect(Math.abs((await sampleElevation(sampleMapPlugin)) - 3920)).toBeLessThan(20);
  });

  it('takes open ocean to be 0 m', async () => {
    expect(await sampleElevation(replyWith(404, { message: 'Tile not found' }))).toBe(0);
  });

  it.each([
    [404, { message: 'Tileset mapbox.terrain-rgb does not exist' }],
    [401, { message: 'Not Authorized - Invalid Token' }],
    [429, { message: 'Too Many Requests' }],
    [200, '<html>Sign in to this network</html>'],
  ])('fails on status %d with %j', async (status, body) => {
    await expect(sampleElevation(replyWith(status, body))).rejects.toThrow(TerrainUnavailableError);
  });

  it('fails on a timeout', async () => {
    const neverReply = async (instance) => instance.get('*', () => new Promise(() => {}));
    await expect(sampleElevation(neverReply, { timeoutMs: 20 })).rejects.toThrow(/timeout/);
  });

  it('repairs false zeros along a tile’s edge', async () => {
    // 1, 134, 160 encodes 0 m, and 1, 173, 176 encodes 1,000 m.
    const png = await sharp({
      create: { width: 256, height: 255, channels: 3, background: { r: 1, g: 173, b: 176 } },
    })
      .extend({ top: 1, background: { r: 1, g: 134, b: 160 } })
      .png()
      .toBuffer();
    const loadTile = await startLoader(replyWith(200, png));
    expect(new Set(await loadTile({ z: 1, x: 0, y: 0 }, new AbortController().signal))).toEqual(
      new Set([1000]),
    );
  });
});

describe('tile requests', () => {
  const createQuery = (tileCount) => ({
    tiles: Array.from({ length: tileCount }, (_, x) => ({ z: 10, x, y: 0 })),
    *compute() {
      return 'computed';
    },
  });
  const createPendingLoader = () => {
    const requests = [];
    const loadTile = (_address, abortSignal) =>
      new Promise((resolve) => requests.push({ abortSignal, finish: () => resolve(new Float32Array(1)) }));
    return { requests, service: createElevationService(loadTile) };
  };

  it('loads a tile once', async () => {
    const loadTile = jest.fn(async () => new Float32Array(1));
    const service = createElevationService(loadTile);
    await Promise.all([service.runQuery(createQuery(1)), service.runQuery(createQuery(1))]);
    await service.runQuery(createQuery(1));
    expect(loadTile).toHaveBeenCalledTimes(1);
  });

  it('evicts the oldest tile from a full cache', async () => {
    const loadTile = jest.fn(async () => new Float32Array(1));
    const service = createElevationService(loadTile);
    await service.runQuery(createQuery(MAX_CACHED_TILE_COUNT + 1));
    await service.runQuery(createQuery(1));
    expect(loadTile).toHaveBeenCalledTimes(MAX_CACHED_TILE_COUNT + 2);
  });

  it('does not cache a failure', async () => {
    const service = createElevationService(
      jest.fn().mockRejectedValueOnce(new Error('refused')).mockResolvedValue(new Float32Array(1)),
    );
    await expect(service.runQuery(createQuery(1))).rejects.toThrow('refused');
    expect(await service.runQuery(createQuery(1))).toBe('computed');
  });

  it('bounds concurrent requests', () => {
    const { requests, service } = createPendingLoader();
    void service.runQuery(createQuery(20));
    expect(requests).toHaveLength(MAX_CONCURRENT_REQUEST_COUNT);
  });

  it('cancels the requests of an aborted query', async () => {
    const { requests, service } = createPendingLoader();
    const controller = new AbortController();
    const result = service.runQuery(createQuery(2), controller.signal);
    controller.abort();
    await expect(result).rejects.toThrow(JobAbortedError);
    expect(requests.map(({ abortSignal }) => abortSignal.aborted)).toEqual([true, true]);
  });

  it('keeps a request that another query still needs', async () => {
    const { requests, service } = createPendingLoader();
    const controller = new AbortController();
    const [aborted, kept] = [
      service.runQuery(createQuery(1), controller.signal),
      service.runQuery(createQuery(1)),
    ];
    controller.abort();
    await expect(aborted).rejects.toThrow(JobAbortedError);
    expect(requests[0].abortSignal.aborted).toBe(false);
    requests[0].finish();
    expect(await kept).toBe('computed');
  });
});
