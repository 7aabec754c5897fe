import { create } from 'zustand';

import type { ObserverTrack } from '@/domain/shot/observer-track';
import type { DiscBody } from '@/domain/terrain/upper-limb';

interface ObserverTrackState {
  body: DiscBody;
  /** The line that the map draws. It is null unless the panel is open and has a result. */
  observerTrack: ObserverTrack | null;
}

export const useObserverTrackStore = create<ObserverTrackState>(() => ({
  body: 'moon',
  observerTrack: null,
}));

export const setTrackBody = (body: DiscBody): void => useObserverTrackStore.setState({ body });

export const setObserverTrack = (observerTrack: ObserverTrack | null): void =>
  useObserverTrackStore.setState({ observerTrack });
