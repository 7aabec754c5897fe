import type { HorizonEvent } from '@/components/timeline/horizon-events';
import type { TimedPosition } from '@/domain/types';
import { usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';

import { useShowsPlanOverlays } from '../layout/use-panel-state';
import { useHorizonEvents } from '../use-horizon-events';
import type { EventLabelInput } from './event-label-layout';
import { useLabelObstacles } from './use-label-obstacles';
import { useTimeLabelWidthPx } from './use-time-label-width';

interface EventLabels {
  events: (Omit<HorizonEvent, 'position'> & TimedPosition)[];
  layoutInput: EventLabelInput;
}

/** Returns the rises and sets that are labeled on the map: none under the sky dome or a panel. */
export const useEventLabels = (): EventLabels => {
  const isNightMode = useSettingsStore((state) => state.isNightMode);
  const areShown = useShowsPlanOverlays() && !isNightMode;
  const events = useHorizonEvents().flatMap(({ position, ...event }) =>
    position && areShown ? [{ ...event, ...position }] : [],
  );
  return {
    events,
    layoutInput: {
      pin: usePinStore((state) => state.primary),
      azimuthsDeg: events.map(({ azimuthDeg }) => azimuthDeg),
      labelWidthPx: useTimeLabelWidthPx(),
      obstacles: useLabelObstacles(),
    },
  };
};
