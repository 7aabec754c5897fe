import { router } from 'expo-router';

import { openMap } from './navigation';
import { selectTime } from './time';

export const openMapAtTime = (timeMs: number): void => {
  selectTime(timeMs);
  openMap();
};

export const openEclipse = (eclipseId: string): void => router.navigate(`/eclipse/${eclipseId}`);
