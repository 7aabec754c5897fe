import type { Town } from '@/domain/places/town-table';
import type { Storage } from '@/storage/storage';

import type { ArService } from './ar.service';
import type { BillingService } from './billing.service';
import type { CompassService } from './compass.service';
import type { ConnectivityService } from './connectivity.service';
import type { DeviceService } from './device.service';
import type { DocumentService } from './document-types';
import type { ElevationService } from './elevation.service';
import type { HandoffService } from './handoff.service';
import type { KeyboardService } from './key-press';
import type { MapService } from './map.service';
import type { NotificationService } from './notification.service';
import type { OfflinePackService } from './offline-pack.service';
import type { OverlayImageService } from './overlay-image.service';
import type { PositionService } from './position.service';
import type { SecretStorage } from './secret-storage';
import type { ServerClient } from './server-client';

/** Every device and network boundary. A capability that the platform lacks is null. */
export interface Services extends Storage {
  ar: ArService | null;
  billing: BillingService;
  compass: CompassService | null;
  connectivity: ConnectivityService;
  createUuid: () => string;
  device: DeviceService;
  documents: DocumentService;
  elevation: ElevationService;
  /** Where the first launch opens. */
  getInitialPlace: () => Town;
  handoff: HandoffService;
  keyboard: KeyboardService | null;
  map: MapService;
  notifications: NotificationService | null;
  offlinePacks: OfflinePackService | null;
  overlayImages: OverlayImageService;
  position: PositionService;
  secretStorage: SecretStorage;
  /** Null in a phone build without a server address. */
  server: ServerClient | null;
}
