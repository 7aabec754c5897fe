import type { Town } from '@/domain/places/town-table';
import type { Storage } from '@/storage/storage';

import type { ConnectivityService } from './connectivity.service';
import type { DeviceService } from './device.service';
import type { MapService } from './map.service';

/** Every device and network boundary. A capability that the platform lacks is null. */
export interface Services extends Storage {
  connectivity: ConnectivityService;
  createUuid: () => string;
  device: DeviceService;
  /** Where the first launch opens. */
  getInitialPlace: () => Town;
  map: MapService;
}
