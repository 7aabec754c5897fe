import type { CompassService } from '@/services/compass.service';

const READING_INTERVAL_MS = 200;

/** Stands in for the compass in a browser: the heading sways around north-east. */
export const createSimulatedCompass = (): CompassService => ({
  checkHasMagnetometer: () => Promise.resolve(true),
  watchMagneticHeading: (listener) => {
    const timer = setInterval(() => listener(45 + 20 * Math.sin(Date.now() / 3000)), READING_INTERVAL_MS);
    return Promise.resolve(() => clearInterval(timer));
  },
});
