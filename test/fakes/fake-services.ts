import { randomUUID } from 'node:crypto';

import { createMapService } from '@/services/map.service';
import { createStorage } from '@/storage/storage';

import { createFakeConnectivity } from './fake-connectivity';
import { createFakeDevice } from './fake-device';
import { openTestConnection } from './sqlite';

/** Fakes for every boundary, over a real SQLite database. The first launch opens at 51.5, −0.13. */
export const createFakeServices = (overrides = {}) => ({
  ...createStorage(openTestConnection),
  connectivity: createFakeConnectivity(),
  createUuid: randomUUID,
  device: createFakeDevice(),
  getInitialPlace: () => ({ name: 'London', lat: 51.5, lon: -0.13 }),
  map: createMapService('pk.test'),
  ...overrides,
});
