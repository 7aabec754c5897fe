import * as ExpoLocation from 'expo-location';

import type { Coordinates } from '@/domain/types';

import type { Unsubscribe } from './device.service';

export interface PositionFix extends Coordinates {
  accuracyM: number;
}

export type PositionFailure = 'permissionDenied' | 'servicesOff' | 'noFix';

export type PositionResult = { fix: PositionFix } | { failure: PositionFailure };

export interface PositionService {
  /** Never prompts. */
  checkPermission: () => Promise<boolean>;
  requestPermission: () => Promise<boolean>;
  /** Prompts for permission when needed. */
  requestFix: () => Promise<PositionResult>;
  watchFixes: (listener: (fix: PositionFix) => void) => Promise<Unsubscribe>;
}

/** A cold GPS start with no network can take this long. */
const FIX_TIMEOUT_MS = 45_000;
const WATCH_DISTANCE_M = 3;

/** Android's dialog asks for network location, which needs a signal, and declining it cancels the GPS request. */
const FIX_OPTIONS = { accuracy: ExpoLocation.Accuracy.High, mayShowUserSettingsDialog: false };

const toFix = ({ coords }: ExpoLocation.LocationObject): PositionFix => ({
  lat: coords.latitude,
  lon: coords.longitude,
  accuracyM: coords.accuracy ?? 0,
});

const requestPermission = async (): Promise<boolean> =>
  (await ExpoLocation.requestForegroundPermissionsAsync()).granted;

/** getCurrentPositionAsync has no timeout of its own. */
const waitForFix = (): Promise<PositionResult> =>
  new Promise((resolve) => {
    const timer = setTimeout(() => resolve({ failure: 'noFix' }), FIX_TIMEOUT_MS);
    ExpoLocation.getCurrentPositionAsync(FIX_OPTIONS)
      .then((location) => resolve({ fix: toFix(location) }))
      .catch(() => resolve({ failure: 'noFix' }))
      .finally(() => clearTimeout(timer));
  });

export const createPositionService = (): PositionService => ({
  checkPermission: async () => (await ExpoLocation.getForegroundPermissionsAsync()).granted,
  requestPermission,
  requestFix: async () => {
    if (!(await ExpoLocation.hasServicesEnabledAsync())) return { failure: 'servicesOff' };
    if (!(await requestPermission())) return { failure: 'permissionDenied' };
    return waitForFix();
  },
  watchFixes: async (listener) => {
    const options = { ...FIX_OPTIONS, distanceInterval: WATCH_DISTANCE_M };
    const subscription = await ExpoLocation.watchPositionAsync(options, (location) =>
      listener(toFix(location)),
    );
    return () => subscription.remove();
  },
});
