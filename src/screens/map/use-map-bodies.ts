import { useMemo } from 'react';

import type { Body } from '@/domain/types';
import { useDayPlan } from '@/hooks/use-day-plan';

import { type HorizonEvent, listHorizonEvents } from './horizon-events';

const DAY_BODIES: Body[] = ['sun', 'moon'];

/** Returns the bodies that the map and the timeline draw. */
export const useMapBodies = (): Body[] => DAY_BODIES;

export const useHorizonEvents = (): HorizonEvent[] => {
  const plan = useDayPlan();
  const bodies = useMapBodies();
  return useMemo(() => listHorizonEvents(plan, bodies), [plan, bodies]);
};
