import { isMapTypeAvailable } from '@/domain/map-types';
import type { MapType } from '@/domain/settings';
import { usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';

/** Returns the chosen map type, or the standard one while the pin is outside the chosen type's latitudes. */
export const useMapType = (): MapType => {
  const mapType = useSettingsStore((state) => state.mapType);
  return usePinStore((state) => (isMapTypeAvailable(mapType, state.primary.lat) ? mapType : 'standard'));
};
