import { computeSubjectTopPosition } from '@/domain/terrain/line-of-sight';
import type { HorizontalPosition } from '@/domain/types';

import { useLineOfSight, useSubject } from './use-line-of-sight';
import { useObserver } from './use-observer';
import type { TerrainResult } from './use-terrain-query';

export interface SubjectView {
  top: HorizontalPosition;
  base: HorizontalPosition;
  isHidden: boolean;
  /** Unless this is `ready`, the directions assume level ground. */
  terrainStatus: TerrainResult<unknown>['status'];
}

/** Returns the subject as seen from the pin, or null when there is no secondary pin. */
export const useSubjectView = (): SubjectView | null => {
  const observer = useObserver();
  const subject = useSubject();
  const { status, value } = useLineOfSight();
  if (!subject) return null;
  const groundsM = [value?.samples[0]?.elevationM ?? 0, value?.samples.at(-1)?.elevationM ?? 0] as const;
  return {
    top: computeSubjectTopPosition(observer, subject, ...groundsM),
    base: computeSubjectTopPosition(observer, { ...subject, heightAboveGroundM: 0 }, ...groundsM),
    isHidden: Boolean(value?.obstruction),
    terrainStatus: status,
  };
};
