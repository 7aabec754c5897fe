import type { Units } from '@/domain/settings';
import { createFormatter, type Formatter } from '@/helpers/formatter';
import { memoizeLast } from '@/helpers/memoize-last';
import { usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';

import { useNorthOffsetDeg } from './use-declination';
import { useServices } from './use-services';

const getFormatter = memoizeLast(
  (timeZoneId: string, uses24HourClock: boolean, units: Units, declinationDeg: number | null) =>
    createFormatter({ timeZoneId, uses24HourClock, units, declinationDeg }),
);

/** Returns formats for the pin's time zone, the phone's clock style, and the units and north of Settings. */
export const useFormatter = (): Formatter =>
  getFormatter(
    usePinStore((state) => state.timeZoneId),
    useServices().device.uses24HourClock,
    useSettingsStore((state) => state.units),
    useNorthOffsetDeg(),
  );
