import { useMemo } from 'react';

import { type HorizonEvent, listHorizonEvents } from '@/components/timeline/horizon-events';
import { usePinTimelineSource } from '@/components/timeline/timeline-source';

/** Returns the rises and sets of the bodies that the timeline draws. */
export const useHorizonEvents = (): HorizonEvent[] => {
  const { plan, bodies } = usePinTimelineSource();
  return useMemo(() => listHorizonEvents(plan, bodies), [plan, bodies]);
};
