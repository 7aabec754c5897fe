import { router } from 'expo-router';

import type { Location } from '@/domain/locations/location';
import { useLocationsStore } from '@/stores/locations.store';

import { openMap } from './navigation';
import { goToPlace, movePin } from './pin';

// No action here gives the pin a place name: the top bar reads it from the list, so it follows edits.

/** For a press on a marker. Like any gesture on the map, it leaves a locked pin where it is. */
export const movePinToLocation = (location: Location): void => {
  useLocationsStore.setState({ selectedLocationId: location.id });
  movePin(location);
};

export const goToLocation = (location: Location): void => {
  useLocationsStore.setState({ selectedLocationId: location.id });
  goToPlace(location);
};

export const showLocationOnMap = (location: Location): void => {
  goToLocation(location);
  openMap();
};

export const openLocationEditor = ({ id }: Pick<Location, 'id'>): void => router.push(`/location/${id}`);

export const openNewLocationEditor = (): void => router.push('/location/new');
