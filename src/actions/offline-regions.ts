import { containsCoordinates, getBoxCorners } from '@/domain/geodesy/bounding-box';
import { computeFittingCamera } from '@/domain/geodesy/map-camera';
import type { OfflineRegion, RegionExtent } from '@/domain/offline/offline-region';
import { t } from '@/i18n';
import type { Unsubscribe } from '@/services/device.service';
import { mainCameraStore } from '@/stores/camera.store';
import { useConnectivityStore } from '@/stores/connectivity.store';
import { setRegions } from '@/stores/offline-regions.store';
import { usePinStore } from '@/stores/pin.store';
import { updateSettings } from '@/stores/settings.store';

import { openMap } from './navigation';
import {
  abortDownload,
  getPackNames,
  type OfflineServices,
  processDownloadQueue,
  setRegionStatus,
} from './offline-downloads';
import { goToPlace } from './pin';
import { showToast } from './toast';

const deletePacks = async ({ offlinePacks }: OfflineServices, region: OfflineRegion): Promise<void> => {
  for (const name of getPackNames(region)) await offlinePacks?.deletePack(name);
};

/** Resolves to whether the region was stored and queued. */
export const addOfflineRegion = async (
  services: OfflineServices,
  name: string,
  extent: RegionExtent,
): Promise<boolean> => {
  const region: OfflineRegion = { ...extent, id: services.createUuid(), name, bytes: 0, status: 'queued' };
  try {
    await services.offlineRegionRepository.insertRegion(region);
  } catch {
    showToast({ kind: 'error', title: t('common.failure.saveTitle'), message: t('offline.storageAdvice') });
    return false;
  }
  setRegions((regions) => [...regions, region]);
  processDownloadQueue(services);
  return true;
};

/** Mapbox refuses a second pack of the same name, so the failed packs are deleted first. */
export const retryOfflineRegion = async (services: OfflineServices, region: OfflineRegion): Promise<void> => {
  try {
    await deletePacks(services, region);
    await setRegionStatus(services, region.id, 'queued');
  } catch {
    showToast({
      kind: 'error',
      title: t('offline.downloadFailed', { name: region.name }),
      message: t('offline.storageAdvice'),
    });
  }
  processDownloadQueue(services);
};

export const deleteOfflineRegion = async (
  services: OfflineServices,
  region: OfflineRegion,
): Promise<void> => {
  try {
    await abortDownload(region.id);
    // A region that stays listed after a failure below must not look usable.
    await setRegionStatus(services, region.id, 'failed');
    await deletePacks(services, region);
    await services.offlineRegionRepository.deleteRegion(region.id);
    setRegions((regions) => regions.filter(({ id }) => id !== region.id));
  } catch {
    showToast({ kind: 'error', title: t('offline.deleteFailed', { name: region.name }) });
  }
  processDownloadQueue(services);
};

export const showOfflineRegion = ({ bbox }: OfflineRegion): void => {
  const { viewport, requestCamera } = mainCameraStore.getState();
  updateSettings({ mapType: 'offline' });
  const camera = computeFittingCamera(getBoxCorners(bbox), viewport);
  if (!containsCoordinates(bbox, usePinStore.getState().primary)) goToPlace(camera.center);
  requestCamera(camera);
  openMap();
};

/** Loads the regions, and resumes a download that the last run left unfinished. */
export const startOfflineRegions = async (services: OfflineServices): Promise<Unsubscribe> => {
  const storedRegions = await services.offlineRegionRepository.listRegions();
  setRegions(() =>
    storedRegions.map((region) =>
      region.status === 'downloading' ? { ...region, status: 'queued' } : region,
    ),
  );
  processDownloadQueue(services);
  const unsubscribe = useConnectivityStore.subscribe(() => processDownloadQueue(services));
  return () => {
    unsubscribe();
    void abortDownload();
  };
};
