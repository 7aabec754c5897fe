import { readFile } from 'node:fs/promises';

import type { FastifyPluginAsync } from 'fastify';
import { LRUCache } from 'lru-cache';

import type { TileAddress } from '@/domain/terrain/tiles';
import type { BaseStyleId } from '@/services/map.service';

import { createReliefTile, createTerrainTile, createWorldTile } from './raster-tiles';
import { getDataPath, GLYPH_RANGES } from './sample-data';
import { createStyleDocument } from './style-document';
import { SAMPLE_THEMES } from './themes';
import { createVectorTile } from './vector-tiles';

interface TileParams extends TileAddress {
  styleId: BaseStyleId;
}

const MAX_CACHE_BYTES = 128 * 2 ** 20;
const INDEX_SCHEMA = { type: 'integer', minimum: 0 };
const schema = {
  params: {
    type: 'object',
    properties: {
      styleId: { enum: Object.keys(SAMPLE_THEMES) },
      z: INDEX_SCHEMA,
      x: INDEX_SCHEMA,
      y: INDEX_SCHEMA,
    },
  },
};

/** One pan loads more tiles than the API's rate limit allows. */
const ROUTE_OPTIONS = { schema, config: { rateLimit: false } } as const;

/** Serves the sample map's styles, tiles and glyphs, and Terrain-RGB tiles at Mapbox's URL shape. */
export const sampleMapPlugin: FastifyPluginAsync = async (server) => {
  const tileCache = new LRUCache<string, Buffer, () => Buffer | Promise<Buffer>>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (tile) => tile.length + 1,
    ignoreFetchAbort: true,
    fetchMethod: async (_url, _staleTile, { context: createTile }) => createTile(),
  });

  const registerTileRoute = (
    route: string,
    contentType: string,
    createTile: (params: TileParams) => Buffer | Promise<Buffer>,
  ): void => {
    server.get<{ Params: TileParams }>(route, ROUTE_OPTIONS, async ({ url, params }, reply) => {
      const tile = await tileCache.fetch(url, { context: () => createTile(params) });
      return reply.type(contentType).header('cache-control', 'max-age=3600').send(tile);
    });
  };

  registerTileRoute('/v4/mapbox.terrain-rgb/:z/:x/:y.pngraw', 'image/png', createTerrainTile);
  registerTileRoute('/sample-map/vector/:z/:x/:y', 'application/x-protobuf', createVectorTile);
  registerTileRoute('/sample-map/relief/:styleId/:z/:x/:y', 'image/png', (params) =>
    createReliefTile(SAMPLE_THEMES[params.styleId], params),
  );
  registerTileRoute('/sample-map/world/:styleId/:z/:x/:y', 'image/jpeg', (params) =>
    createWorldTile(SAMPLE_THEMES[params.styleId], params),
  );

  server.get<{ Params: Pick<TileParams, 'styleId'> }>(
    '/sample-map/styles/:styleId',
    ROUTE_OPTIONS,
    async (request) =>
      createStyleDocument(request.params.styleId, `${request.protocol}://${request.host}/sample-map`),
  );

  // An empty body is a valid range with no glyphs.
  server.get<{ Params: { range: string } }>(
    '/sample-map/glyphs/:fontstack/:range',
    ROUTE_OPTIONS,
    async ({ params }, reply) =>
      reply
        .type('application/x-protobuf')
        .send(
          GLYPH_RANGES.includes(params.range)
            ? await readFile(getDataPath(`glyphs/${params.range}.pbf`))
            : Buffer.alloc(0),
        ),
  );
};
