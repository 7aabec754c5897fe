declare module 'magvar' {
  /** Returns the WMM2025 declination in degrees, positive east. */
  export function magvar(lat: number, lon: number, altitudeKm: number, when: Date | number): number;
}
