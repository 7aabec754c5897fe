import { useMemo } from 'react';

import { type HorizonEvent, listHorizonEvents } from './horizon-events';
import { usePinTimelineSource } from './timeline/timeline-source';

/** Returns the rises and sets of the bodies that the timeline draws. */
export const useHorizonEvents = (): HorizonEvent[] => {
  const { plan, bodies } = usePinTimelineSource();
  return useMemo(() => listHorizonEvents(plan, bodies), [plan, bodies]);
};
