import { LRUCache } from 'lru-cache';

import { JobAbortedError } from '@/domain/jobs/job';
import { type ElevationTile, getTileKey, type TileAddress } from '@/domain/terrain/tiles';

export type TileLoader = (address: TileAddress, abortSignal: AbortSignal) => Promise<ElevationTile>;

interface TileRequest {
  controller: AbortController;
  result: Promise<ElevationTile>;
  callerCount: number;
}

/** 32 MB, which holds the horizon, a line of sight and the sunlight overlay together. */
export const MAX_CACHED_TILE_COUNT = 128;
export const MAX_CONCURRENT_REQUEST_COUNT = 6;

const limitConcurrency = (loadTile: TileLoader): TileLoader => {
  const queue: (() => void)[] = [];
  let activeCount = 0;
  return async (address, abortSignal) => {
    if (activeCount < MAX_CONCURRENT_REQUEST_COUNT) activeCount++;
    else await new Promise<void>((resolve) => queue.push(resolve));
    try {
      if (abortSignal.aborted) throw new JobAbortedError();
      return await loadTile(address, abortSignal);
    } finally {
      const startNext = queue.shift();
      if (startNext) startNext();
      else activeCount--;
    }
  };
};

const abortRejections = new WeakMap<AbortSignal, Promise<never>>();

/** All tiles of a query share one signal, which gets a single listener. */
const rejectOnAbort = (abortSignal: AbortSignal): Promise<never> => {
  const rejection =
    abortRejections.get(abortSignal) ??
    new Promise<never>((_resolve, reject) =>
      abortSignal.addEventListener('abort', () => reject(new JobAbortedError())),
    );
  abortRejections.set(abortSignal, rejection);
  return rejection;
};

/** Caches tiles but not failures. Callers share a request, which is cancelled when the last of them aborts. */
export const createTileCache = (loadTile: TileLoader): TileLoader => {
  const loadInTurn = limitConcurrency(loadTile);
  const tiles = new LRUCache<string, ElevationTile>({ max: MAX_CACHED_TILE_COUNT });
  const requests = new Map<string, TileRequest>();

  const startRequest = (key: string, address: TileAddress): TileRequest => {
    const controller = new AbortController();
    const result = loadInTurn(address, controller.signal).then((tile) => {
      tiles.set(key, tile);
      return tile;
    });
    const request = { controller, result, callerCount: 0 };
    requests.set(key, request);
    return request;
  };

  return async (address, abortSignal) => {
    if (abortSignal.aborted) throw new JobAbortedError();
    const key = getTileKey(address);
    const cachedTile = tiles.get(key);
    if (cachedTile) return cachedTile;

    const request = requests.get(key) ?? startRequest(key, address);
    request.callerCount++;
    try {
      return await Promise.race([request.result, rejectOnAbort(abortSignal)]);
    } finally {
      if (--request.callerCount === 0) {
        requests.delete(key);
        request.controller.abort();
      }
    }
  };
};
