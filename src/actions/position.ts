import { computeDeclinationDeg } from '@/domain/geodesy/declination';
import { smoothHeadingDeg } from '@/domain/geodesy/heading';
import { normalizeSignedDeg } from '@/domain/math/angles';
import type { Unsubscribe } from '@/services/device.service';
import type { Services } from '@/services/services';
import { mainCameraStore } from '@/stores/camera.store';
import { usePinStore } from '@/stores/pin.store';
import { usePositionStore } from '@/stores/position.store';
import { updateSettings } from '@/stores/settings.store';

import { goToPlace } from './pin';

const ROTATION_INTERVAL_MS = 100;
const SMOOTHING_FRACTION = 0.35;
const MIN_ROTATION_DEG = 0.5;

/** Returns an unsubscribe function at once, for a subscription that is still starting. */
const deferSubscription = (pending: Promise<Unsubscribe>, onFailure: () => void): Unsubscribe => {
  const settled = pending.catch(onFailure);
  return () => void settled.then((unsubscribe) => unsubscribe?.());
};

export const startCompass = async ({ compass }: Pick<Services, 'compass'>): Promise<void> =>
  usePositionStore.setState({ hasMagnetometer: (await compass?.checkHasMagnetometer()) ?? false });

export const movePinToMyPosition = async ({ position }: Pick<Services, 'position'>): Promise<void> => {
  const pinBeforeRequest = usePinStore.getState().primary;
  usePositionStore.setState({ isLocating: true, failure: null });
  const result = await position.requestFix().catch(() => ({ failure: 'noFix' as const }));
  usePositionStore.setState({ isLocating: false, ...result });
  // A slow fix does not undo a move that the user made while waiting.
  if ('fix' in result && usePinStore.getState().primary === pinBeforeRequest) goToPlace(result.fix);
};

/** Keeps the position dot current. The dot disappears when the position can no longer be read. */
export const watchMyPosition = ({ position }: Pick<Services, 'position'>): Unsubscribe =>
  deferSubscription(
    position.watchFixes((fix) => usePositionStore.setState({ fix })),
    () => usePositionStore.setState({ fix: null }),
  );

export const enableAutoRotate = async ({ position }: Pick<Services, 'position'>): Promise<void> => {
  if (await position.requestPermission()) updateSettings({ autoRotate: true });
  else usePositionStore.setState({ failure: 'permissionDenied' });
};

export const resetToNorthUp = (): void => {
  updateSettings({ autoRotate: false });
  mainCameraStore.getState().requestCamera({ bearingDeg: 0, pitchDeg: 0 });
};

/** Turns the map to the phone's true heading. A timer does the smoothing, since Android reports only changes. */
export const rotateMapWithCompass = ({
  compass,
  position,
}: Pick<Services, 'compass' | 'position'>): Unsubscribe => {
  let magneticHeadingDeg: number | null = null;
  let bearingDeg = mainCameraStore.getState().camera.bearingDeg;

  const timer = setInterval(() => {
    if (magneticHeadingDeg === null) return;
    const phonePosition = usePositionStore.getState().fix ?? usePinStore.getState().primary;
    const trueHeadingDeg = magneticHeadingDeg + computeDeclinationDeg(phonePosition, Date.now());
    if (Math.abs(normalizeSignedDeg(trueHeadingDeg - bearingDeg)) < MIN_ROTATION_DEG) return;
    bearingDeg = smoothHeadingDeg(bearingDeg, trueHeadingDeg, SMOOTHING_FRACTION);
    mainCameraStore.getState().requestCamera({ bearingDeg }, ROTATION_INTERVAL_MS);
  }, ROTATION_INTERVAL_MS);

  // Without permission iOS rejects the watch, and Android stays silent.
  const startWatching = async (): Promise<Unsubscribe> => {
    if (!compass || !(await position.checkPermission()))
      throw new Error('The compass needs location permission.');
    return compass.watchMagneticHeading((headingDeg) => (magneticHeadingDeg = headingDeg));
  };
  const stopWatching = deferSubscription(startWatching(), () => updateSettings({ autoRotate: false }));

  return () => {
    clearInterval(timer);
    stopWatching();
  };
};
