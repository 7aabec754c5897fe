import { watchHeadingAsync } from 'expo-location';
import { getOrientationAsync, Orientation } from 'expo-screen-orientation';
import { Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';

import { normalizeDeg } from '@/domain/math/angles';

import type { CompassService } from './compass.service';

/** Both platforms report the heading of the device's top edge, whichever way the interface is turned. */
const SCREEN_OFFSETS_DEG: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: -90,
  [Orientation.LANDSCAPE_RIGHT]: 90,
};

export const createCompassService = (): CompassService | null => ({
  // On iOS, Magnetometer.isAvailableAsync tests device motion instead.
  checkHasMagnetometer: () =>
    (Platform.OS === 'ios' ? MagnetometerUncalibrated : Magnetometer).isAvailableAsync(),
  watchMagneticHeading: async (listener) => {
    let isSubscribed = true;
    // trueHeading is negative without a position, so callers apply the bundled declination.
    const subscription = await watchHeadingAsync(({ magHeading }) => {
      // Android sends no orientation event for a turn from one landscape to the other, so it is read each time.
      void getOrientationAsync().then((orientation) => {
        if (isSubscribed) listener(normalizeDeg(magHeading + SCREEN_OFFSETS_DEG[orientation]));
      });
    });
    return () => {
      isSubscribed = false;
      subscription.remove();
    };
  },
});
