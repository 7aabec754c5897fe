import { create } from 'zustand';

import type { Location } from '@/domain/locations/location';

export interface LocationsState {
  /** The account whose rows are shown and written, or null for the rows that belong to no account. */
  ownerAccountId: string | null;
  /** The owner's locations that are not deleted, in no particular order. */
  locations: Location[];
  /** The location that was opened last. It names the pin when several share one position. */
  selectedLocationId: string | null;
}

export const useLocationsStore = create<LocationsState>(() => ({
  ownerAccountId: null,
  locations: [],
  selectedLocationId: null,
}));

/** Adds or replaces each of `changed` by id, and removes those that are deleted. */
export const mergeLocations = (changed: Location[]): void =>
  useLocationsStore.setState((state) => {
    if (changed.length === 0) return state;
    const locationsById = new Map(state.locations.map((location) => [location.id, location]));
    for (const location of changed) {
      if (location.deletedAt === null) locationsById.set(location.id, location);
      else locationsById.delete(location.id);
    }
    return { locations: [...locationsById.values()] };
  });

export const getLocation = (id: string): Location | undefined =>
  useLocationsStore.getState().locations.find((location) => location.id === id);

export const getHomeLocation = (): Location | undefined =>
  useLocationsStore.getState().locations.find((location) => location.isHome);
