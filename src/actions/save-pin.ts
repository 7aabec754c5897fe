import { MAX_NAME_LENGTH } from '@/domain/locations/location';
import { removeUnstorableCharacters, truncateCodePoints } from '@/domain/text/code-points';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

import { openLocationEditor } from './location-navigation';
import { type LocationServices, saveLocation } from './locations';
import { showToast } from './toast';

/** A place name from a link or a search can be longer than a location's name may be. */
export const toLocationName = (placeName: string): string =>
  truncateCodePoints(removeUnstorableCharacters(placeName).trim(), MAX_NAME_LENGTH) || t('locations.unnamed');

/** Saves the pin in one step, and offers to edit the new location. */
export const savePin = async (services: LocationServices, pinName: string): Promise<void> => {
  const { lat, lon } = usePinStore.getState().primary;
  const draft = { name: toLocationName(pinName), notes: '', isHome: false, lat, lon };
  const location = await saveLocation(services, draft);
  if (!location) return;
  showToast({
    kind: 'success',
    title: t('locations.saved', { name: location.name }),
    action: { label: t('locations.edit'), onPress: () => openLocationEditor(location) },
  });
};
