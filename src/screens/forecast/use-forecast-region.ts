import { useMemo } from 'react';

import { findForecastRegion } from '@/domain/forecast/coverage';
import type { ForecastRegionId } from '@/domain/forecast/regions';
import { usePinStore } from '@/stores/pin.store';

export const useForecastRegion = (): ForecastRegionId | null => {
  const pin = usePinStore((state) => state.primary);
  return useMemo(() => findForecastRegion(pin), [pin]);
};
