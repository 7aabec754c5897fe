import type { Coordinates } from '@/domain/types';
import { describeOffset } from '@/helpers/describe-offset';
import { usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';

/** Returns a function that describes where a result lies from the pin. */
export const useDescribeOffset = (): ((place: Coordinates) => string) => {
  const pin = usePinStore((state) => state.primary);
  const units = useSettingsStore((state) => state.units);
  return (place) => describeOffset(pin, place, units);
};
