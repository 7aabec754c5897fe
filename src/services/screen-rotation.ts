import { addOrientationChangeListener, getOrientationAsync, Orientation } from 'expo-screen-orientation';

import type { Unsubscribe } from './device.service';

const ROTATIONS_DEG: Record<Orientation, number> = {
  [Orientation.UNKNOWN]: 0,
  [Orientation.PORTRAIT_UP]: 0,
  [Orientation.PORTRAIT_DOWN]: 180,
  [Orientation.LANDSCAPE_LEFT]: -90,
  [Orientation.LANDSCAPE_RIGHT]: 90,
};

/** Reports the clockwise angle from the device's top edge to the top of the interface, now and on each change. */
export const watchScreenRotation = async (listener: (rotationDeg: number) => void): Promise<Unsubscribe> => {
  listener(ROTATIONS_DEG[await getOrientationAsync()]);
  const subscription = addOrientationChangeListener(({ orientationInfo }) =>
    listener(ROTATIONS_DEG[orientationInfo.orientation]),
  );
  return () => subscription.remove();
};
