import { useCallback, useMemo } from 'react';

import type { AlignmentCriteria } from '@/domain/search/alignment-criteria';
import { type AlignmentMatch, createMatch } from '@/domain/search/alignment-match';
import { searchAlignments } from '@/domain/search/alignment-search';
import { createMatchSkylineQuery, type MatchSkyline } from '@/domain/search/match-skyline';
import { resolvePeriod, toTimeRange } from '@/domain/search/search-period';
import { useJob } from '@/hooks/use-job';
import { useObserver } from '@/hooks/use-observer';
import { useTerrainQuery } from '@/hooks/use-terrain-query';
import { useFindStore } from '@/stores/find.store';
import { usePinStore } from '@/stores/pin.store';

import { useTodayDate } from '../use-today-date';

export interface AlignmentSearchResult {
  status: 'running' | 'cancelled' | 'done';
  /** The matches so far, in time order. */
  matches: AlignmentMatch[];
  fraction: number;
  isTruncated: boolean;
  /** Null until the search has ended with matches and the terrain has loaded. */
  skyline: MatchSkyline | null;
  cancel: () => void;
  restart: () => void;
}

/** Searches from the pin over the stored period, and again whenever an input changes. */
export const useAlignmentSearch = (criteria: AlignmentCriteria): AlignmentSearchResult => {
  const observer = useObserver();
  const timeZoneId = usePinStore((state) => state.timeZoneId);
  const period = useFindStore((state) => state.period);
  const todayDate = useTodayDate();

  const { status, progress, result, cancel, restart } = useJob(
    useCallback(
      () => searchAlignments(criteria, observer, toTimeRange(resolvePeriod(period, todayDate), timeZoneId)),
      [criteria, observer, period, todayDate, timeZoneId],
    ),
  );
  const { alignments, fraction = 0, isTruncated = false } = result ?? progress ?? {};
  const matches = useMemo(
    () => alignments?.map((alignment) => createMatch(criteria.target, observer, alignment)) ?? [],
    [alignments, criteria.target, observer],
  );
  const hasFinalMatches = status !== 'running' && matches.length > 0;
  const { value: skyline } = useTerrainQuery(
    useMemo(
      () => (hasFinalMatches ? () => createMatchSkylineQuery(criteria, observer, matches) : null),
      [hasFinalMatches, criteria, observer, matches],
    ),
  );
  return { status, matches, fraction, isTruncated, skyline, cancel, restart };
};
