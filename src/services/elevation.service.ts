import { runInSlices } from '@/domain/jobs/job';
import { createTerrain, type TerrainQuery } from '@/domain/terrain/terrain';
import { getTileKey } from '@/domain/terrain/tiles';

import { createTileCache, type TileLoader } from './tile-cache';

export interface ElevationService {
  /**
   * Loads the query's tiles, then computes its result without blocking the screen. The queries are in
   * domain/terrain: a point, a line, a line of sight, a horizon profile, hill clearance and sunlight.
   * Rejects with TerrainUnavailableError when a tile fails, and with JobAbortedError on abort.
   */
  runQuery: <Result>(query: TerrainQuery<Result>, abortSignal?: AbortSignal) => Promise<Result>;
}

export class TerrainUnavailableError extends Error {
  constructor(tileKey: string, reason: string) {
    super(`Terrain tile ${tileKey} is unavailable: ${reason}.`);
    this.name = 'TerrainUnavailableError';
  }
}

export const createElevationService = (loadTile: TileLoader): ElevationService => {
  const getTile = createTileCache(loadTile);
  return {
    runQuery: async (query, abortSignal) => {
      // One failed tile decides the query, so its other requests are cancelled.
      const controller = new AbortController();
      const abort = (): void => controller.abort();
      abortSignal?.addEventListener('abort', abort);
      if (abortSignal?.aborted) abort();
      try {
        const entries = await Promise.all(
          query.tiles.map(
            async (address) => [getTileKey(address), await getTile(address, controller.signal)] as const,
          ),
        );
        return await runInSlices(query.compute(createTerrain(new Map(entries))), controller.signal);
      } finally {
        abortSignal?.removeEventListener('abort', abort);
        abort();
      }
    },
  };
};
