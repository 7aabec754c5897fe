import { useMemo } from 'react';

import { createHillClearanceQuery, type HillClearance } from '@/domain/terrain/hill-clearance';
import type { DiscBody } from '@/domain/terrain/upper-limb';

import { useDayPlan } from './use-day-plan';
import { useRestingObserver } from './use-observer';
import { type TerrainResult, useTerrainQuery } from './use-terrain-query';

/** Returns the body's clearance at the pin on the selected day. */
export const useHillClearance = (body: DiscBody): TerrainResult<HillClearance> => {
  const observer = useRestingObserver();
  const { range } = useDayPlan();
  return useTerrainQuery(
    useMemo(
      () => observer && (() => createHillClearanceQuery(body, observer, range)),
      [body, observer, range],
    ),
  );
};
