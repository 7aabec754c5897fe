import type { OfflinePackService } from './offline-pack.service';

/** mapbox-gl has no offline packs. */
export const createOfflinePackService = (): OfflinePackService | null => null;
