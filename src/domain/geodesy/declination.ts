import { magvar } from 'magvar';

import { clamp } from '../math/numbers';
import type { Coordinates } from '../types';

/** WMM2025 is fitted to 2025–2030. Its linear trend is followed for five more years either way, then held. */
const MODEL_START_MS = Date.UTC(2020, 0, 1);
const MODEL_END_MS = Date.UTC(2035, 0, 1);

/** Returns the magnetic declination at sea level, positive east: true bearing = magnetic bearing + declination. */
export const computeDeclinationDeg = ({ lat, lon }: Coordinates, timeMs: number): number =>
  magvar(lat, lon, 0, new Date(clamp(timeMs, MODEL_START_MS, MODEL_END_MS)));
