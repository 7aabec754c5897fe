import { useMemo } from 'react';

import type { Body } from '@/domain/types';

import { type HorizonEvent, listHorizonEvents } from './horizon-events';
import { usePinTimelineSource } from './timeline/timeline-source';

/** Returns the bodies that the map and the timeline draw. */
export const useMapBodies = (): Body[] => usePinTimelineSource().bodies;

export const useHorizonEvents = (): HorizonEvent[] => {
  const { plan, bodies } = usePinTimelineSource();
  return useMemo(() => listHorizonEvents(plan, bodies), [plan, bodies]);
};
