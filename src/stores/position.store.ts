import { create } from 'zustand';

import type { PositionFailure, PositionFix } from '@/services/position.service';

interface PositionState {
  /** Null until the user asks for the phone's position. */
  fix: PositionFix | null;
  isLocating: boolean;
  /** A failure that the user has not dismissed yet. */
  failure: PositionFailure | null;
  hasMagnetometer: boolean;
}

export const usePositionStore = create<PositionState>(() => ({
  fix: null,
  isLocating: false,
  failure: null,
  hasMagnetometer: false,
}));
