import { randomUUID } from 'node:crypto';

import { createServerBillingService } from '@/services/billing.service';
import { createStorage } from '@/storage/storage';

import { createFakeAr } from './fake-ar';
import { createFakeConnectivity } from './fake-connectivity';
import { createFakeDevice } from './fake-device';
import { createFakeDocuments } from './fake-documents';
import { createFakeElevation } from './fake-elevation';
import { createFakeHandoff } from './fake-handoff';
import { createFakeMap } from './fake-map';
import { createFakeNotifications } from './fake-notifications';
import { createFakeOfflinePacks } from './fake-offline-packs';
import { createFakeOverlayImages } from './fake-overlay-images';
import { createFakeCompass, createFakePosition } from './fake-position';
import { createFakeSecretStorage } from './fake-secret-storage';
import { createFakeServer } from './fake-server';
import { openTestConnection } from './sqlite';

/** Fakes for every boundary, over a real SQLite database. The first launch opens at 51.5, −0.13. */
export const createFakeServices = (overrides = {}) => ({
  ...createStorage(openTestConnection),
  ar: createFakeAr(),
  connectivity: createFakeConnectivity(),
  createUuid: randomUUID,
  device: createFakeDevice(),
  documents: createFakeDocuments(),
  elevation: createFakeElevation(),
  getInitialPlace: () => ({ name: 'London', lat: 51.5, lon: -0.13 }),
  handoff: createFakeHandoff(),
  map: createFakeMap(),
  compass: createFakeCompass(),
  notifications: createFakeNotifications(),
  offlinePacks: createFakeOfflinePacks(),
  overlayImages: createFakeOverlayImages(),
  position: createFakePosition(),
  keyboard: null,
  secretStorage: createFakeSecretStorage(),
  server: createFakeServer(),
  billing: createServerBillingService(null, () => null),
  ...overrides,
});
