import type { Coordinates, Observer } from '@/domain/types';
import { memoizeLast } from '@/helpers/memoize-last';
import { selectObserverPosition, usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';

const getObserver = memoizeLast(
  (coordinates: Coordinates, heightAboveGroundM: number, refraction: boolean): Observer => ({
    ...coordinates,
    heightAboveGroundM,
    refraction,
  }),
);

/** Returns the observer at the pin. Every caller gets the same object until the pin or a setting changes. */
export const useObserver = (): Observer =>
  getObserver(
    usePinStore(selectObserverPosition),
    useSettingsStore((state) => state.observerHeightM),
    useSettingsStore((state) => state.refraction),
  );

/** Returns null during a drag, for results that change within meters, such as those from terrain. */
export const useRestingObserver = (): Observer | null => {
  const observer = useObserver();
  return usePinStore((state) => state.sampledPosition === null) ? observer : null;
};
