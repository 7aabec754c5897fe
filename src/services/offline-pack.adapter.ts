import { offlineManager, OfflinePackDownloadState } from '@rnmapbox/maps';

import type { OfflinePackService, PackDefinition } from './offline-pack.service';

/** No counts are sent for a pack that has not started. */
interface PackStatus {
  state: string | number;
  percentage: number | null;
  requiredResourceCount?: number;
  completedResourceSize?: number;
}

/** Both platforms report a pack as complete, at 0 of 0 resources, until they have counted its tiles. */
const hasResourceCount = ({ requiredResourceCount = 0 }: PackStatus): boolean => requiredResourceCount > 0;

/** Resolves when downloading has started, not when it ends. */
const startPack = async (
  { name, styleUrl, bounds: [west, south, east, north], minZoom, maxZoom }: PackDefinition,
  onStatus: (status: PackStatus) => void,
  onError: (error: Error) => void,
): Promise<void> => {
  const handleError = (_pack: unknown, { message }: { message: string }): void =>
    onError(new Error(`Pack ${name} failed: ${message}`));
  const handleProgress = (_pack: unknown, status: PackStatus): void => {
    if (hasResourceCount(status)) {
      onStatus(status);
    } else if (status.state === OfflinePackDownloadState.Complete) {
      // The manager removes its listeners after this event.
      void Promise.resolve().then(() => offlineManager.subscribe(name, handleProgress, handleError));
    }
  };

  const existingPack = await offlineManager.getPack(name);
  if (existingPack) {
    await offlineManager.subscribe(name, handleProgress, handleError);
    await existingPack.resume();
  } else {
    await offlineManager.createPack(
      {
        name,
        styleURL: styleUrl,
        bounds: [
          [east, north],
          [west, south],
        ],
        minZoom,
        maxZoom,
      },
      handleProgress,
      handleError,
    );
  }
  // The manager drops events that arrive before createPack resolves, which includes the end of a cached pack.
  const pack = await offlineManager.getPack(name);
  // The status query rejects until the tile store holds the region. Its events then report the result.
  const status = await pack?.status().catch(() => null);
  if (status && hasResourceCount(status)) onStatus(status);
};

export const createOfflinePackService = (): OfflinePackService | null => ({
  downloadPack: (pack, onProgress, abortSignal) =>
    new Promise<number>((resolve, reject) => {
      const handleStatus = ({ state, percentage, completedResourceSize: bytes = 0 }: PackStatus): void => {
        if (state === OfflinePackDownloadState.Complete) resolve(bytes);
        else onProgress({ fraction: (percentage ?? 0) / 100, bytes });
      };
      // Waiting for the start ensures that the pack exists when the caller deletes it after an abort.
      const started = startPack(pack, handleStatus, reject).catch(reject);
      abortSignal.addEventListener(
        'abort',
        () => void started.then(() => reject(new Error(`Pack ${pack.name} was aborted.`))),
      );
    }).finally(() => offlineManager.unsubscribe(pack.name)),
  deletePack: (name) => offlineManager.deletePack(name),
});
