import { LRUCache } from 'lru-cache';

import type { CloudRun } from '@/domain/forecast/cloud-run';
import { findForecastRegion } from '@/domain/forecast/coverage';
import { type ForecastLayer, NO_SCORE, type PinForecast } from '@/domain/forecast/protocol';
import {
  FORECAST_REGION_BOUNDS,
  FORECAST_REGION_IDS,
  type ForecastRegionId,
} from '@/domain/forecast/regions';
import { computeScoreLayer } from '@/domain/forecast/score-layer';
import { listUpcomingSunEvents, scoreSunEvent, type SunEventKey } from '@/domain/forecast/sun-events';
import { runInSlices } from '@/domain/jobs/job';
import { DAY_MS } from '@/domain/time/durations';
import type { Coordinates } from '@/domain/types';

import type { ForecastRepository } from '../repositories/forecast.repository';

type StoredRun = CloudRun & { id: string };

export interface Forecaster {
  getPinForecast: (coordinates: Coordinates, nowMs: number) => Promise<PinForecast>;
  getLayer: (regionId: ForecastRegionId, key: SunEventKey, nowMs: number) => Promise<ForecastLayer>;
  /** Renders and caches the layers of the next three days, soonest first. An abort takes effect between layers. */
  prerenderLayers: (nowMs: number, abortSignal: AbortSignal) => Promise<void>;
}

/** Holds every layer that can be requested at one time: two regions, two kinds and six dates. */
const MAX_CACHED_LAYER_COUNT = 24;

const describeRun = ({ issuedAtMs, isSample }: CloudRun) => ({
  issuedAt: new Date(issuedAtMs).toISOString(),
  isSample,
});

const renderLayer = async (
  run: CloudRun,
  regionId: ForecastRegionId,
  key: SunEventKey,
): Promise<ForecastLayer> => {
  const { width, height, scores } = await runInSlices(computeScoreLayer(run, regionId, key));
  if (scores.every((score) => score === NO_SCORE)) return { status: 'noForecast' };
  const scoresBase64 = Buffer.from(scores).toString('base64');
  return {
    status: 'ready',
    run: describeRun(run),
    bounds: FORECAST_REGION_BOUNDS[regionId],
    width,
    height,
    scoresBase64,
  };
};

/** A region's southern corners have its earliest and latest events, and no polar day. Most layers are listed twice. */
const listUpcomingLayers = (nowMs: number): (SunEventKey & { regionId: ForecastRegionId })[] =>
  FORECAST_REGION_IDS.flatMap((regionId) => {
    const [west, south, east] = FORECAST_REGION_BOUNDS[regionId];
    return [west, east]
      .flatMap((lon) => listUpcomingSunEvents({ lat: south, lon }, nowMs))
      .map((event) => ({ ...event, regionId }));
  }).sort((a, b) => a.timeMs - b.timeMs);

/** Keeps the current run and its layers in memory, and checks on each request that it is still current. */
export const createForecaster = (repository: ForecastRepository): Forecaster => {
  const layers = new LRUCache<string, Promise<ForecastLayer>>({ max: MAX_CACHED_LAYER_COUNT });
  // Parallel requests share one load, and a failed load is not cached.
  const runs = new LRUCache<string, StoredRun>({
    max: 1,
    fetchMethod: async () => (await repository.findRun()) ?? undefined,
    ignoreFetchAbort: true,
  });

  const loadRun = async (): Promise<StoredRun | undefined> => {
    const runId = await repository.findRunId();
    return runId ? runs.fetch(runId) : undefined;
  };

  const loadLayer = (
    run: StoredRun,
    regionId: ForecastRegionId,
    key: SunEventKey,
  ): Promise<ForecastLayer> => {
    const cacheKey = [run.id, regionId, key.kind, key.date].join();
    const layer = layers.get(cacheKey) ?? renderLayer(run, regionId, key);
    layers.set(cacheKey, layer);
    return layer;
  };

  return {
    getPinForecast: async (coordinates, nowMs) => {
      if (!findForecastRegion(coordinates)) return { status: 'notCovered' };
      const upcomingEvents = listUpcomingSunEvents(coordinates, nowMs);
      if (upcomingEvents.length === 0) return { status: 'noEvents' };
      const run = await loadRun();
      if (!run) return { status: 'noForecast' };

      const events = upcomingEvents.map(({ kind, date, timeMs }) => ({
        kind,
        date,
        time: new Date(timeMs).toISOString(),
        color: scoreSunEvent(run, coordinates, { kind, date }),
      }));
      return events.some(({ color }) => color)
        ? { status: 'ready', run: describeRun(run), events }
        : { status: 'noForecast' };
    },

    getLayer: async (regionId, key, nowMs) => {
      const dayOffset = (Date.parse(key.date) - nowMs) / DAY_MS;
      const run = dayOffset > -2 && dayOffset < 4 && (await loadRun());
      return run ? loadLayer(run, regionId, key) : { status: 'noForecast' };
    },

    prerenderLayers: async (nowMs, abortSignal) => {
      const run = await loadRun();
      if (!run) return;
      for (const { regionId, kind, date } of listUpcomingLayers(nowMs)) {
        if (abortSignal.aborted) return;
        await loadLayer(run, regionId, { kind, date });
      }
    },
  };
};
