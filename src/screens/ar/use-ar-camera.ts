import { useCallback, useMemo, useState } from 'react';
import {
  type DerivedValue,
  type SharedValue,
  useDerivedValue,
  useSharedValue,
} from 'react-native-reanimated';

import { computeDeclinationDeg } from '@/domain/geodesy/declination';
import type { Quaternion } from '@/domain/math/quaternion';
import { type Calibration, createArCamera, DEFAULT_CALIBRATION } from '@/domain/sky/ar-camera';
import type { SkyCamera } from '@/domain/sky/sky-camera';
import type { Coordinates } from '@/domain/types';
import type { Size } from '@/hooks/use-element-size';
import { updateSettings, useSettingsStore } from '@/stores/settings.store';
import { useTimeStore } from '@/stores/time.store';

export interface ArCamera {
  attitude: SharedValue<Quaternion | null>;
  camera: DerivedValue<SkyCamera | null>;
  /** Today's declination at the position, whichever date is selected. */
  declinationDeg: number;
  /** Follows a gesture on the UI thread. */
  liveCalibration: SharedValue<Calibration>;
  /** As of the end of the last gesture. */
  calibration: Calibration;
  applyCalibration: (calibration: Calibration) => void;
}

/** The field of view belongs to the lens and is stored. The compass's error varies, so the offsets are not. */
export const useArCamera = (position: Coordinates, size: Size): ArCamera => {
  const [calibration, setCalibration] = useState(() => ({
    ...DEFAULT_CALIBRATION,
    fieldOfViewDeg: useSettingsStore.getState().arFieldOfViewDeg,
  }));
  const liveCalibration = useSharedValue(calibration);
  const applyCalibration = useCallback(
    (next: Calibration) => {
      liveCalibration.set(next);
      setCalibration(next);
      updateSettings({ arFieldOfViewDeg: next.fieldOfViewDeg });
    },
    [liveCalibration],
  );

  const declinationDeg = useMemo(
    () => computeDeclinationDeg(position, useTimeStore.getState().nowMs),
    [position],
  );
  const attitude = useSharedValue<Quaternion | null>(null);
  const camera = useDerivedValue(() => {
    const currentAttitude = attitude.get();
    return currentAttitude && createArCamera(currentAttitude, declinationDeg, liveCalibration.get(), size);
  });
  return { attitude, camera, declinationDeg, liveCalibration, calibration, applyCalibration };
};
