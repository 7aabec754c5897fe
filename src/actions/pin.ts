import { z } from 'zod';

import { coordinatesSchema } from '@/domain/geodesy/coordinates';
import { findTimeZoneId } from '@/domain/time/time-zone';
import type { Coordinates } from '@/domain/types';
import type { Unsubscribe } from '@/services/device.service';
import type { Services } from '@/services/services';
import { mainCameraStore } from '@/stores/camera.store';
import { getHomeLocation } from '@/stores/locations.store';
import { usePinStore } from '@/stores/pin.store';

import { persistPreference } from './persist-preference';

const PIN_KEY = 'pin';

const storedPinSchema = z.object({
  primary: coordinatesSchema,
  placeName: z.string().nullable(),
  secondary: coordinatesSchema.nullable(),
});

/** Sets the pin and its time zone. Called on every frame of a drag. */
export const setPinPosition = ({ lat, lon }: Coordinates, placeName: string | null = null): void =>
  usePinStore.setState({ primary: { lat, lon }, placeName, timeZoneId: findTimeZoneId({ lat, lon }) });

/** Moves the pin in one step and leaves the camera where it is. */
export const movePin = (coordinates: Coordinates, placeName: string | null = null): void => {
  setPinPosition(coordinates, placeName);
};

export const centerMapOnPin = (): void =>
  mainCameraStore.getState().requestCamera({ center: usePinStore.getState().primary });

/** Moves the pin and centers the map on it. */
export const goToPlace = (coordinates: Coordinates, placeName: string | null = null): void => {
  movePin(coordinates, placeName);
  centerMapOnPin();
};

export const startPin = async (
  services: Pick<Services, 'preferenceRepository' | 'device' | 'getInitialPlace'>,
): Promise<Unsubscribe> => {
  const stored = storedPinSchema.safeParse(await services.preferenceRepository.readPreference(PIN_KEY)).data;
  if (stored) {
    setPinPosition(stored.primary, stored.placeName);
    usePinStore.setState({ secondary: stored.secondary });
  } else {
    const place = getHomeLocation() ?? services.getInitialPlace();
    setPinPosition(place, place.name);
  }
  centerMapOnPin();
  return persistPreference(services, PIN_KEY, usePinStore, ({ primary, placeName, secondary }) => ({
    primary,
    placeName,
    secondary,
  }));
};
