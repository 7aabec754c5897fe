import type { CompassService } from './compass.service';

/** expo-location reports no heading in a browser. */
export const createCompassService = (): CompassService | null => null;
