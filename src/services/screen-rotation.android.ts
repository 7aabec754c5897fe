import { DeviceMotion } from 'expo-sensors';

import type { Unsubscribe } from './device.service';

const UPDATE_INTERVAL_MS = 200;

/**
 * See screen-rotation.ts. On Android, expo-screen-orientation sends no event between the two landscapes, and
 * does not say whether a tablet's top edge is its long one. DeviceMotion reports the display's own rotation.
 */
export const watchScreenRotation = (listener: (rotationDeg: number) => void): Promise<Unsubscribe> => {
  DeviceMotion.setUpdateInterval(UPDATE_INTERVAL_MS);
  const subscription = DeviceMotion.addListener(({ orientation }) => listener(orientation));
  return Promise.resolve(() => subscription.remove());
};
