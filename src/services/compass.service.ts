import type { Unsubscribe } from './device.service';

export interface CompassService {
  checkHasMagnetometer: () => Promise<boolean>;
  /** Reports where the top of the screen points, clockwise from magnetic north. Needs location permission. */
  watchMagneticHeading: (listener: (headingDeg: number) => void) => Promise<Unsubscribe>;
}
