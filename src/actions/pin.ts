import { z } from 'zod';

import { coordinatesSchema } from '@/domain/geodesy/coordinates';
import { computeSphericalDistanceM } from '@/domain/geodesy/spherical-distance';
import { findTimeZoneId } from '@/domain/time/time-zone';
import type { Coordinates } from '@/domain/types';
import { t } from '@/i18n';
import type { Unsubscribe } from '@/services/device.service';
import type { Services } from '@/services/services';
import { mainCameraStore } from '@/stores/camera.store';
import { getHomeLocation } from '@/stores/locations.store';
import { selectObserverPosition, usePinStore } from '@/stores/pin.store';
import { updateSettings, useSettingsStore } from '@/stores/settings.store';

import { persistPreference } from './persist-preference';
import { showToast } from './toast';

const PIN_KEY = 'pin';

const storedPinSchema = z.object({
  primary: coordinatesSchema,
  placeName: z.string().nullable(),
  secondary: coordinatesSchema.nullable(),
  subjectHeightM: z.number().catch(0),
});

/** Times change by a few seconds over this distance. */
const RESAMPLE_DISTANCE_M = 2000;
/** Longer than a slow frame, which must not count as a rest. */
const REST_DURATION_MS = 250;

let restTimer: ReturnType<typeof setTimeout> | undefined;

const setPinPosition = ({ lat, lon }: Coordinates, placeName: string | null = null): void => {
  clearTimeout(restTimer);
  const primary = { lat, lon };
  usePinStore.setState({ primary, sampledPosition: null, placeName, timeZoneId: findTimeZoneId(primary) });
};

/** Moves the pin for one frame of a drag. The day is recomputed when the pin has moved far, and when it rests. */
export const dragPin = (primary: Coordinates): void => {
  const sampledPosition = selectObserverPosition(usePinStore.getState());
  if (computeSphericalDistanceM(sampledPosition, primary) > RESAMPLE_DISTANCE_M)
    usePinStore.setState({
      primary,
      sampledPosition: primary,
      placeName: null,
      timeZoneId: findTimeZoneId(primary),
    });
  else usePinStore.setState({ primary, sampledPosition, placeName: null });

  clearTimeout(restTimer);
  restTimer = setTimeout(() => setPinPosition(primary), REST_DURATION_MS);
};

/** Records the pin's position as the one that undo returns to. */
export const rememberPin = (): void =>
  usePinStore.setState(({ primary, placeName }) => ({ previous: { primary, placeName } }));

/** Moves the pin for a gesture on the map, and leaves the camera where it is. A locked pin stays. */
export const movePin = (coordinates: Coordinates, placeName: string | null = null): void => {
  if (useSettingsStore.getState().isPinLocked) {
    const action = { label: t('position.unlock'), onPress: () => updateSettings({ isPinLocked: false }) };
    showToast({ kind: 'info', title: t('position.locked'), action });
    return;
  }
  rememberPin();
  setPinPosition(coordinates, placeName);
};

export const centerMapOnPin = (): void =>
  mainCameraStore.getState().requestCamera({ center: usePinStore.getState().primary });

/** Moves the pin to a place that the user chose, also when it is locked, and centers the map on it. */
export const goToPlace = (coordinates: Coordinates, placeName: string | null = null): void => {
  rememberPin();
  setPinPosition(coordinates, placeName);
  centerMapOnPin();
};

export const undoPinMove = (): void => {
  const { previous } = usePinStore.getState();
  if (!previous) return;
  goToPlace(previous.primary, previous.placeName);
  usePinStore.setState({ previous: null });
};

export const startPin = async (
  services: Pick<Services, 'preferenceRepository' | 'device' | 'getInitialPlace'>,
): Promise<Unsubscribe> => {
  const stored = storedPinSchema.safeParse(await services.preferenceRepository.readPreference(PIN_KEY)).data;
  if (stored) {
    setPinPosition(stored.primary, stored.placeName);
    usePinStore.setState({ secondary: stored.secondary, subjectHeightM: stored.subjectHeightM });
  } else {
    const place = getHomeLocation() ?? services.getInitialPlace();
    setPinPosition(place, place.name);
  }
  centerMapOnPin();
  return persistPreference(
    services,
    PIN_KEY,
    usePinStore,
    ({ primary, placeName, secondary, subjectHeightM }) => ({
      primary,
      placeName,
      secondary,
      subjectHeightM,
    }),
  );
};
