import { RADIANS_PER_DEGREE } from '../math/angles';
import { clamp } from '../math/numbers';

/** Each step divides the error by five or more. */
const INVERSION_STEP_COUNT = 12;

/** Applies Sæmundsson's formula (Meeus, equation 16.4) at 1010 hPa and 10 °C. Below −1° the lift tapers to zero at the nadir. */
export const toApparentAltitudeDeg = (geometricAltitudeDeg: number): number => {
  const limitedDeg = geometricAltitudeDeg < -1 ? -1 : geometricAltitudeDeg;
  const liftDeg = 0.017 / Math.tan((limitedDeg + 10.3 / (limitedDeg + 5.11)) * RADIANS_PER_DEGREE);
  return geometricAltitudeDeg + (liftDeg * (geometricAltitudeDeg + 90)) / (limitedDeg + 90);
};

/** Inverts toApparentAltitudeDeg. astronomy-engine's InverseRefraction never returns for 90° or −89.65°. */
export const toGeometricAltitudeDeg = (apparentAltitudeDeg: number): number => {
  let altitudeDeg = apparentAltitudeDeg;
  for (let step = 0; step < INVERSION_STEP_COUNT; step++)
    altitudeDeg = clamp(altitudeDeg + apparentAltitudeDeg - toApparentAltitudeDeg(altitudeDeg), -90, 90);
  return altitudeDeg;
};
