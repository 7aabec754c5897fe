import { estimateRegionBytes } from '@/domain/offline/offline-region';
import type { OfflinePackService } from '@/services/offline-pack.service';

const STEP_COUNT = 25;
const STEP_DURATION_MS = 200;

/** Stands in for Mapbox's packs in a browser, and stores nothing. Going offline fails the download. */
export const createSimulatedOfflinePacks = (): OfflinePackService => ({
  downloadPack: async ({ name, bounds, minZoom, maxZoom }, onProgress, abortSignal) => {
    const bytes = estimateRegionBytes({ bbox: bounds, minZoom, maxZoom, styleType: 'street' });
    for (let step = 1; step <= STEP_COUNT; step++) {
      await new Promise((resolve) => setTimeout(resolve, STEP_DURATION_MS));
      if (abortSignal.aborted || !navigator.onLine) throw new Error(`Pack ${name} stopped at step ${step}.`);
      onProgress({ fraction: step / STEP_COUNT, bytes: (bytes * step) / STEP_COUNT });
    }
    return bytes;
  },
  deletePack: () => Promise.resolve(),
});
