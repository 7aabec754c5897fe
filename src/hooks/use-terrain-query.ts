import { useEffect, useState } from 'react';

import type { TerrainQuery } from '@/domain/terrain/terrain';
import { TerrainCoverageError } from '@/domain/terrain/tiles';
import { SECOND_MS } from '@/domain/time/durations';
import type { PendingTerrainStatus } from '@/helpers/describe-terrain-status';
import { TerrainUnavailableError } from '@/services/elevation.service';
import { useConnectivityStore } from '@/stores/connectivity.store';

import { useServices } from './use-services';

export type TerrainResult<Value> =
  { status: 'ready'; value: Value } | { status: PendingTerrainStatus; value: null };

type QueryFactory<Value> = () => TerrainQuery<Value>;

/** Tiles are billed, so nothing is requested until a dragged pin has rested for this long. */
const DEBOUNCE_MS = 150;
const FIRST_RETRY_DELAY_MS = 5 * SECOND_MS;
const MAX_RETRY_DELAY_MS = 60 * SECOND_MS;

const LOADING = { status: 'loading', value: null } as const;
const NEEDS_CONNECTION = { status: 'needsConnection', value: null } as const;
const NO_COVERAGE = { status: 'noCoverage', value: null } as const;

/**
 * Runs a terrain query, cancels it when `createQuery` changes, and retries a failure by itself.
 * Memoize `createQuery`. While it is null, nothing runs and the status is `loading`.
 */
export const useTerrainQuery = <Value>(createQuery: QueryFactory<Value> | null): TerrainResult<Value> => {
  const { elevation } = useServices();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const [latest, setLatest] = useState<{
    createQuery: QueryFactory<Value>;
    result: TerrainResult<Value>;
  } | null>(null);

  useEffect(() => {
    if (!createQuery || !isOnline) return undefined;
    const controller = new AbortController();
    const runQuery = async (retryDelayMs: number): Promise<void> => {
      try {
        const value = await elevation.runQuery(createQuery(), controller.signal);
        if (!controller.signal.aborted) setLatest({ createQuery, result: { status: 'ready', value } });
      } catch (error) {
        if (controller.signal.aborted) return;
        if (error instanceof TerrainCoverageError) return setLatest({ createQuery, result: NO_COVERAGE });
        if (!(error instanceof TerrainUnavailableError)) throw error;
        setLatest({ createQuery, result: NEEDS_CONNECTION });
        timer = setTimeout(() => void runQuery(Math.min(2 * retryDelayMs, MAX_RETRY_DELAY_MS)), retryDelayMs);
      }
    };
    let timer = setTimeout(() => void runQuery(FIRST_RETRY_DELAY_MS), DEBOUNCE_MS);
    return () => {
      clearTimeout(timer);
      controller.abort();
    };
  }, [elevation, createQuery, isOnline]);

  if (!isOnline) return NEEDS_CONNECTION;
  return latest?.createQuery === createQuery ? latest.result : LOADING;
};
