import { create } from 'zustand';

import type { PendingTerrainStatus } from '@/helpers/describe-terrain-status';

export type SunlightStatus = PendingTerrainStatus | 'ready' | 'zoomIn' | 'failed';

interface SunlightState {
  isEnabled: boolean;
  /** The overlay reports it, and the legend shows it. */
  status: SunlightStatus;
}

export const useSunlightStore = create<SunlightState>(() => ({ isEnabled: false, status: 'loading' }));
