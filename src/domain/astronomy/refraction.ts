import { InverseRefraction, Refraction } from 'astronomy-engine';

/** Applies Sæmundsson's formula at 1010 hPa and 10 °C. Below −1° the lift tapers to zero at the nadir. */
export const toApparentAltitudeDeg = (geometricAltitudeDeg: number): number =>
  geometricAltitudeDeg + Refraction('normal', geometricAltitudeDeg);

export const toGeometricAltitudeDeg = (apparentAltitudeDeg: number): number =>
  apparentAltitudeDeg + InverseRefraction('normal', apparentAltitudeDeg);
