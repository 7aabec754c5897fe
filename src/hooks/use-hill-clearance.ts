import { useCallback } from 'react';

import { createHillClearanceQuery, type HillClearance } from '@/domain/terrain/hill-clearance';
import type { DiscBody } from '@/domain/terrain/upper-limb';

import { useDayPlan } from './use-day-plan';
import { useObserver } from './use-observer';
import { type TerrainResult, useTerrainQuery } from './use-terrain-query';

/** Returns the body's clearance at the pin on the selected day. */
export const useHillClearance = (body: DiscBody): TerrainResult<HillClearance> => {
  const observer = useObserver();
  const { range } = useDayPlan();
  return useTerrainQuery(
    useCallback(() => createHillClearanceQuery(body, observer, range), [body, observer, range]),
  );
};
