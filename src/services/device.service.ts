import { selectionAsync } from 'expo-haptics';
import { getCalendars, getLocales } from 'expo-localization';
import { AppState, Linking } from 'react-native';

import type { Units } from '@/domain/settings';

export type Unsubscribe = () => void;

export interface DeviceService {
  uses24HourClock: boolean;
  timeZoneId: string | null;
  preferredUnits: Units;
  playSelectionHaptic: () => void;
  /** Null in a browser, which has no settings page that a site can open. */
  openSystemSettings: (() => Promise<void>) | null;
  subscribeToForeground: (listener: (isForeground: boolean) => void) => Unsubscribe;
}

export const createDeviceService = (): DeviceService => ({
  uses24HourClock: getCalendars()[0].uses24hourClock ?? true,
  timeZoneId: getCalendars()[0].timeZone,
  preferredUnits: getLocales()[0].measurementSystem === 'us' ? 'imperial' : 'metric',
  playSelectionHaptic: () => void selectionAsync(),
  openSystemSettings: 'openSettings' in Linking ? () => Linking.openSettings() : null,
  subscribeToForeground: (listener) => {
    const subscription = AppState.addEventListener('change', (state) => listener(state === 'active'));
    return () => subscription.remove();
  },
});
