import { useMemo } from 'react';

import { type AlignmentCriteria, DEFAULT_ALIGNMENT_CRITERIA } from '@/domain/search/alignment-criteria';
import { createDefaultSkylineQuery, suggestSkylineCriteria } from '@/domain/search/suggested-criteria';
import { useObserver } from '@/hooks/use-observer';
import { useTerrainQuery } from '@/hooks/use-terrain-query';
import { useFindStore } from '@/stores/find.store';

interface SearchCriteria {
  criteria: AlignmentCriteria;
  /** Whether the altitudes follow the skyline at the pin. */
  followsSkyline: boolean;
}

/** Returns the user's search. Until there is one, returns the default, above any terrain that would hide it. */
export const useSearchCriteria = (): SearchCriteria => {
  const observer = useObserver();
  const stored = useFindStore((state) => state.criteria);
  const { value: skyline } = useTerrainQuery(
    useMemo(() => (stored ? null : () => createDefaultSkylineQuery(observer)), [stored, observer]),
  );
  const suggested = useMemo(() => skyline && suggestSkylineCriteria(skyline), [skyline]);
  return { criteria: stored ?? suggested ?? DEFAULT_ALIGNMENT_CRITERIA, followsSkyline: suggested !== null };
};
