import { create } from 'zustand';

interface TimeState {
  /** The time that the map shows. It changes on every frame of a scrub, so read it through narrow selectors. */
  selectedTimeMs: number;
  isFollowingNow: boolean;
  /** The current time, refreshed every second. */
  nowMs: number;
}

export const useTimeStore = create<TimeState>(() => ({
  selectedTimeMs: Date.now(),
  isFollowingNow: true,
  nowMs: Date.now(),
}));
