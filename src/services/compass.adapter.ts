import { watchHeadingAsync } from 'expo-location';
import { Magnetometer, MagnetometerUncalibrated } from 'expo-sensors';
import { Platform } from 'react-native';

import { normalizeDeg } from '@/domain/math/angles';

import type { CompassService } from './compass.service';
import { watchScreenRotation } from './screen-rotation';

export const createCompassService = (): CompassService | null => ({
  // On iOS, Magnetometer.isAvailableAsync tests device motion instead.
  checkHasMagnetometer: () =>
    (Platform.OS === 'ios' ? MagnetometerUncalibrated : Magnetometer).isAvailableAsync(),
  watchMagneticHeading: async (listener) => {
    // Both platforms report the heading of the device's top edge, whichever way the interface is turned.
    const angles: { headingDeg?: number; rotationDeg?: number } = {};
    const updateAngles = (changes: typeof angles): void => {
      const { headingDeg, rotationDeg } = Object.assign(angles, changes);
      if (headingDeg !== undefined && rotationDeg !== undefined)
        listener(normalizeDeg(headingDeg + rotationDeg));
    };
    // trueHeading is negative without a position, so callers apply the bundled declination.
    const subscription = await watchHeadingAsync(({ magHeading }) =>
      updateAngles({ headingDeg: magHeading }),
    );
    const stopWatchingRotation = await watchScreenRotation((rotationDeg) => updateAngles({ rotationDeg }));
    return () => {
      subscription.remove();
      stopWatchingRotation();
    };
  },
});
