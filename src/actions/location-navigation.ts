import { router } from 'expo-router';

import type { Location } from '@/domain/locations/location';
import { useLocationsStore } from '@/stores/locations.store';

import { openMap } from './navigation';
import { goToPlace } from './pin';

/** Moves the pin to a saved location. The top bar reads its name from the list, so it follows edits. */
export const selectLocation = (location: Location): void => {
  useLocationsStore.setState({ selectedLocationId: location.id });
  goToPlace(location);
};

export const showLocationOnMap = (location: Location): void => {
  selectLocation(location);
  openMap();
};

export const openLocationEditor = ({ id }: Pick<Location, 'id'>): void => router.push(`/location/${id}`);

export const openNewLocationEditor = (): void => router.push('/location/new');
