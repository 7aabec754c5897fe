import { useCallback, useState } from 'react';
import type { SharedValue } from 'react-native-reanimated';

import type { Quaternion } from '@/domain/math/quaternion';
import { SECOND_MS } from '@/domain/time/durations';
import { useVisibleEffect } from '@/hooks/use-visible-effect';
import type { ArService } from '@/services/ar.service';

const SENSOR_CHECK_INTERVAL_MS = 3 * SECOND_MS;

interface ArActivity {
  /** Whether the camera and the sensor should run. */
  isActive: boolean;
  isSensorSilent: boolean;
}

/** Locks the display and watches the sensor while the view is visible. */
export const useArActivity = (ar: ArService, attitude: SharedValue<Quaternion | null>): ArActivity => {
  const [isActive, setIsActive] = useState(false);
  const [isSensorSilent, setIsSensorSilent] = useState(false);
  useVisibleEffect(
    useCallback(() => {
      setIsActive(true);
      const unlockDisplay = ar.lockDisplay();
      const timer = setInterval(() => setIsSensorSilent(attitude.get() === null), SENSOR_CHECK_INTERVAL_MS);
      return () => {
        setIsActive(false);
        unlockDisplay();
        clearInterval(timer);
      };
    }, [ar, attitude]),
  );
  return { isActive, isSensorSilent };
};
