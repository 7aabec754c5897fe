import { computeDeclinationDeg } from '@/domain/geodesy/declination';
import { DAY_MS } from '@/domain/time/durations';
import { memoizeLast } from '@/helpers/memoize-last';
import { selectObserverPosition, usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';
import { useTimeStore } from '@/stores/time.store';

/** The declination drifts by about 0.01° in this time. */
const REFRESH_INTERVAL_MS = 16 * DAY_MS;

const getDeclinationDeg = memoizeLast(computeDeclinationDeg);

const useModelTimeMs = (): number =>
  useTimeStore((state) => Math.round(state.selectedTimeMs / REFRESH_INTERVAL_MS) * REFRESH_INTERVAL_MS);

/** Returns the declination at the pin on the selected date, positive east. */
export const useDeclinationDeg = (): number =>
  getDeclinationDeg(usePinStore(selectObserverPosition), useModelTimeMs());

/** Returns the angle between the chosen north reference and true north, or null when it is true north. */
export const useNorthOffsetDeg = (): number | null => {
  const isMagnetic = useSettingsStore((state) => state.northRef === 'magnetic');
  const timeMs = useModelTimeMs();
  return usePinStore((state) =>
    isMagnetic ? getDeclinationDeg(selectObserverPosition(state), timeMs) : null,
  );
};
