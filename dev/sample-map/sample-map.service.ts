import type { MapService } from '@/services/map.service';

import { loadSampleRenderer } from './sample-renderer';

export const createSampleMapService = (_standInUrl: string): MapService => ({
  styleUrls: null,
  loadWebRenderer: loadSampleRenderer,
});
