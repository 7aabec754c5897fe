import { useMemo } from 'react';

import { createLineOfSightQuery, type LineOfSight, type Subject } from '@/domain/terrain/line-of-sight';
import { usePinStore } from '@/stores/pin.store';

import { useRestingObserver } from './use-observer';
import { type TerrainResult, useTerrainQuery } from './use-terrain-query';

/** Returns the secondary pin with the subject's height, or null when there is no such pin. */
export const useSubject = (): Subject | null => {
  const secondary = usePinStore((state) => state.secondary);
  const heightAboveGroundM = usePinStore((state) => state.subjectHeightM);
  return useMemo(() => secondary && { ...secondary, heightAboveGroundM }, [secondary, heightAboveGroundM]);
};

/** Analyzes the line between the two pins. */
export const useLineOfSight = (): TerrainResult<LineOfSight> => {
  const observer = useRestingObserver();
  const subject = useSubject();
  return useTerrainQuery(
    useMemo(
      () => observer && subject && (() => createLineOfSightQuery(observer, subject)),
      [observer, subject],
    ),
  );
};
