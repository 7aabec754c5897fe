import { splitAtAntimeridian } from '@/domain/geodesy/bounding-box';
import type { OfflineRegion } from '@/domain/offline/offline-region';
import { t } from '@/i18n';
import type { PackDefinition } from '@/services/offline-pack.service';
import type { Services } from '@/services/services';
import { useConnectivityStore } from '@/stores/connectivity.store';
import { setRegions, useOfflineRegionsStore } from '@/stores/offline-regions.store';

import { showToast } from './toast';

export type OfflineServices = Pick<
  Services,
  'offlinePacks' | 'offlineRegionRepository' | 'map' | 'createUuid'
>;

export const OFFLINE_STYLE_IDS = { street: 'streets', cycleTopo: 'outdoors' } as const;

let activeDownload: { regionId: string; abortController: AbortController; finished: Promise<void> } | null =
  null;

/** A region across the antimeridian needs one pack on each side. */
export const getPackNames = ({ id, bbox }: OfflineRegion): string[] =>
  splitAtAntimeridian(bbox).map((_bounds, index) => `${id}-${index}`);

const getPacks = (region: OfflineRegion, styleUrl: string): PackDefinition[] =>
  splitAtAntimeridian(region.bbox).map((bounds, index) => ({
    name: getPackNames(region)[index]!,
    styleUrl,
    bounds,
    minZoom: region.minZoom,
    maxZoom: region.maxZoom,
  }));

/** Shows the status at once, then stores it. */
export const setRegionStatus = (
  { offlineRegionRepository }: OfflineServices,
  id: string,
  status: OfflineRegion['status'],
  bytes = 0,
): Promise<void> => {
  setRegions((regions) =>
    regions.map((region) => (region.id === id ? { ...region, status, bytes } : region)),
  );
  return offlineRegionRepository.updateRegion({ id, status, bytes });
};

const downloadPacks = async (
  { offlinePacks, map }: OfflineServices,
  region: OfflineRegion,
  abortSignal: AbortSignal,
): Promise<number> => {
  if (!offlinePacks || !map.styleUrls)
    throw new Error(`Region ${region.id} needs offline packs and a map token.`);
  const packs = getPacks(region, map.styleUrls[OFFLINE_STYLE_IDS[region.styleType]]);
  let totalBytes = 0;
  for (const [index, pack] of packs.entries()) {
    if (abortSignal.aborted) throw new Error(`Region ${region.id} was aborted.`);
    // Whole percentages limit the renders that Android's unthrottled events cause.
    totalBytes += await offlinePacks.downloadPack(
      pack,
      ({ fraction }) =>
        useOfflineRegionsStore.setState({
          downloadPercent: Math.floor((100 * (index + fraction)) / packs.length),
        }),
      abortSignal,
    );
  }
  return totalBytes;
};

const downloadRegion = async (
  services: OfflineServices,
  region: OfflineRegion,
  abortSignal: AbortSignal,
): Promise<void> => {
  try {
    useOfflineRegionsStore.setState({ downloadPercent: 0 });
    await setRegionStatus(services, region.id, 'downloading');
    await setRegionStatus(
      services,
      region.id,
      'complete',
      await downloadPacks(services, region, abortSignal),
    );
  } catch {
    if (abortSignal.aborted) return;
    showToast({ kind: 'error', title: t('offline.downloadFailed', { name: region.name }) });
    // When this write fails too, the stored status is still unfinished and the next launch resumes the region.
    await Promise.allSettled([setRegionStatus(services, region.id, 'failed')]);
  }
};

/** Downloads unfinished regions one at a time, while there is a connection. */
export const processDownloadQueue = (services: OfflineServices): void => {
  const region = useOfflineRegionsStore.getState().regions.find(({ status }) => status === 'queued');
  if (!region || activeDownload || !useConnectivityStore.getState().isOnline) return;

  const abortController = new AbortController();
  const finished = downloadRegion(services, region, abortController.signal).then(() => {
    activeDownload = null;
    if (!abortController.signal.aborted) processDownloadQueue(services);
  });
  activeDownload = { regionId: region.id, abortController, finished };
};

/** Stops the active download, or only that of `regionId`. The queue stays paused until it is processed again. */
export const abortDownload = async (regionId?: string): Promise<void> => {
  if (!activeDownload || (regionId && activeDownload.regionId !== regionId)) return;
  activeDownload.abortController.abort();
  await activeDownload.finished;
};
