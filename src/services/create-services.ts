import { randomUUID } from 'expo-crypto';
import { openDatabaseAsync } from 'expo-sqlite';

import { findLargestTown } from '@/domain/places/nearest-town';
import type { Town } from '@/domain/places/town-table';
import { createStorage } from '@/storage/storage';
import { useAccountStore } from '@/stores/account.store';

import type { AppConfig } from './app-config';
import { createArService } from './ar.adapter';
import { createServerBillingService } from './billing.service';
import { createCompassService } from './compass.adapter';
import { createConnectivityService } from './connectivity.service';
import { createDeviceService } from './device.service';
import { createDocumentService } from './document.service';
import { createElevationService } from './elevation.service';
import { createHandoffService } from './handoff.service';
import { createKeyboardService } from './keyboard.service';
import { createMapService } from './map.service';
import { createNotificationService } from './notification.adapter';
import { createOfflinePackService } from './offline-pack.adapter';
import { createPngUri, decodePng, releasePngUri } from './png-codec';
import { createPositionService } from './position.service';
import { createSecretStorage } from './secret-storage.service';
import { createServerClient } from './server-client';
import type { Services } from './services';
import { createTerrainTileLoader } from './terrain-tile-loader';

const MAPBOX_API_URL = 'https://api.mapbox.com';
const GREENWICH: Town = { name: 'Greenwich', lat: 51.4779, lon: -0.0015 };

export const createServices = (config: AppConfig): Services => {
  const device = createDeviceService();
  const storage = createStorage(() => openDatabaseAsync('ridgelight.db'));
  const server = config.serverUrl ? createServerClient(config.serverUrl) : null;
  return {
    ...storage,
    ar: createArService(),
    billing: createServerBillingService(server, () => useAccountStore.getState().token),
    compass: createCompassService(),
    connectivity: createConnectivityService(),
    createUuid: randomUUID,
    device,
    documents: createDocumentService(),
    elevation: createElevationService(
      createTerrainTileLoader({ apiUrl: MAPBOX_API_URL, accessToken: config.mapboxToken, decodePng }),
    ),
    getInitialPlace: () => findLargestTown(device.timeZoneId ?? '') ?? GREENWICH,
    handoff: createHandoffService(),
    keyboard: createKeyboardService(),
    map: createMapService(config),
    notifications: createNotificationService(),
    offlinePacks: createOfflinePackService(),
    overlayImages: { createUri: createPngUri, releaseUri: releasePngUri },
    position: createPositionService(),
    secretStorage: createSecretStorage(),
    server,
  };
};
