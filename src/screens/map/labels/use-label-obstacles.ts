import { useMemo } from 'react';

import { useMapViewStore } from '@/stores/map-view.store';
import { usePinStore } from '@/stores/pin.store';

import type { LabelObstacles } from './covered-rects';

export const useLabelObstacles = (): LabelObstacles => {
  const primary = usePinStore((state) => state.primary);
  const secondary = usePinStore((state) => state.secondary);
  const controlRects = useMapViewStore((state) => state.controlRects);
  return useMemo(
    () => ({
      pins: secondary ? [primary, secondary] : [primary],
      controlRects: Object.values(controlRects),
    }),
    [primary, secondary, controlRects],
  );
};
