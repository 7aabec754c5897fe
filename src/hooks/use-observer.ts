import type { Coordinates, Observer } from '@/domain/types';
import { memoizeLast } from '@/helpers/memoize-last';
import { usePinStore } from '@/stores/pin.store';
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
    usePinStore((state) => state.primary),
    useSettingsStore((state) => state.observerHeightM),
    useSettingsStore((state) => state.refraction),
  );
