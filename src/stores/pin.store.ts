import { create } from 'zustand';

import type { Coordinates } from '@/domain/types';

export interface PinState {
  primary: Coordinates;
  /** During a drag, the recent position for which times and directions are shown. Null while the pin rests. */
  sampledPosition: Coordinates | null;
  /** The name of the place that the pin was sent to. Null once the pin is moved by hand. */
  placeName: string | null;
  secondary: Coordinates | null;
  /** The height of what stands at the secondary pin. */
  subjectHeightM: number;
  timeZoneId: string;
  /** The primary pin before its last move. */
  previous: Pick<PinState, 'primary' | 'placeName'> | null;
}

export const usePinStore = create<PinState>(() => ({
  primary: { lat: 0, lon: 0 },
  sampledPosition: null,
  placeName: null,
  secondary: null,
  subjectHeightM: 0,
  timeZoneId: 'Etc/GMT',
  previous: null,
}));

/** Returns the position for which times and directions are computed. */
export const selectObserverPosition = ({ sampledPosition, primary }: PinState): Coordinates =>
  sampledPosition ?? primary;
