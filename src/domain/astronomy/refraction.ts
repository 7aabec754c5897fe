import { Refraction } from 'astronomy-engine';

import { clamp } from '../math/numbers';

/** Each step divides the error by five or more. */
const INVERSION_STEP_COUNT = 12;

/** Applies Sæmundsson's formula at 1010 hPa and 10 °C. Below −1° the lift tapers to zero at the nadir. */
export const toApparentAltitudeDeg = (geometricAltitudeDeg: number): number =>
  geometricAltitudeDeg + Refraction('normal', geometricAltitudeDeg);

/** Inverts toApparentAltitudeDeg. astronomy-engine's InverseRefraction never returns for 90° or −89.65°. */
export const toGeometricAltitudeDeg = (apparentAltitudeDeg: number): number => {
  let altitudeDeg = apparentAltitudeDeg;
  for (let step = 0; step < INVERSION_STEP_COUNT; step++)
    altitudeDeg = clamp(apparentAltitudeDeg - Refraction('normal', altitudeDeg), -90, 90);
  return altitudeDeg;
};
