import { type ReactElement, useMemo, useState } from 'react';

import { aimSearch, showResultOnMap } from '@/actions/find';
import { ActionButton } from '@/components/controls/ActionButton';
import { Icon } from '@/components/controls/Icon';
import { EmptyState } from '@/components/layout/EmptyState';
import type { LightCondition } from '@/domain/astronomy/light';
import { isAimedAt } from '@/domain/search/alignment-criteria';
import { type AlignmentMatch, arrangeMatches } from '@/domain/search/alignment-match';
import { useFormatter } from '@/hooks/use-formatter';
import { useSubjectView } from '@/hooks/use-subject-view';
import { t } from '@/i18n';
import { useFindStore } from '@/stores/find.store';

import { QueryCard } from '../QueryCard';
import { ResultsLayout } from '../ResultsLayout';
import { AlignmentForm } from './AlignmentForm';
import { describeLimits, describeTarget } from './describe-query';
import { MatchFilters } from './MatchFilters';
import { MatchPreview } from './MatchPreview';
import { MatchRow } from './MatchRow';
import { NoMatches } from './NoMatches';
import { SearchStatus } from './SearchStatus';
import { useAlignmentSearch } from './use-alignment-search';
import { useSearchCriteria } from './use-search-criteria';

const getMatchKey = ({ timeMs }: AlignmentMatch): string => String(timeMs);

export const AlignmentSearch = (): ReactElement => {
  const formatter = useFormatter();
  const { criteria, followsSkyline } = useSearchCriteria();
  const period = useFindStore((state) => state.period);
  const order = useFindStore((state) => state.order);
  const subjectView = useSubjectView();
  const search = useAlignmentSearch(criteria);
  const [isEditing, setIsEditing] = useState(false);
  const [lights, setLights] = useState<LightCondition[]>([]);
  const [previewedTimeMs, setPreviewedTimeMs] = useState<number | null>(null);

  const matches = useMemo(
    () => arrangeMatches(search.matches, lights, order),
    [search.matches, lights, order],
  );
  const previewedIndex = Math.max(
    0,
    matches.findIndex(({ timeMs }) => timeMs === previewedTimeMs),
  );
  const isAimed = subjectView !== null && isAimedAt(criteria, subjectView.top);
  const canAim = subjectView !== null && !isAimed && subjectView.terrainStatus !== 'loading';
  const hasMatches = search.matches.length > 0;

  const openMatch = ({ body, timeMs }: AlignmentMatch): void => {
    setPreviewedTimeMs(timeMs);
    showResultOnMap(body, timeMs);
  };

  const overview = (
    <>
      <QueryCard
        title={describeTarget(criteria, { isAimedAtSubject: isAimed, followsSkyline })}
        details={describeLimits(criteria, period, formatter)}
        onEdit={() => setIsEditing(true)}
      />
      {canAim && (
        <ActionButton
          variant="secondary"
          icon="crosshairs"
          label={t('find.aim')}
          onPress={() => aimSearch(subjectView.top, subjectView.terrainStatus !== 'ready')}
        />
      )}
      <MatchPreview
        matches={matches}
        index={previewedIndex}
        subjectView={subjectView}
        onSelect={setPreviewedTimeMs}
      />
    </>
  );

  const listHeader = (
    <>
      <SearchStatus criteria={criteria} search={search} />
      {hasMatches && (
        <MatchFilters
          shownCount={matches.length}
          totalCount={search.matches.length}
          lights={lights}
          onChangeLights={setLights}
        />
      )}
      {!hasMatches && search.status === 'done' && (
        <NoMatches criteria={criteria} onEdit={() => setIsEditing(true)} />
      )}
      {hasMatches && matches.length === 0 && (
        <EmptyState
          illustration={<Icon name="theme-light-dark" size={48} />}
          title={t('find.results.noLightTitle')}
          message={t('find.results.noLightMessage')}
        >
          <ActionButton label={t('find.results.showAll')} onPress={() => setLights([])} />
        </EmptyState>
      )}
    </>
  );

  return (
    <>
      <ResultsLayout
        overview={overview}
        listHeader={listHeader}
        items={matches}
        getKey={getMatchKey}
        renderRow={(match) => (
          <MatchRow
            match={match}
            isHidden={search.skyline?.hiddenTimesMs.has(match.timeMs) ?? false}
            isPreviewed={match === matches[previewedIndex]}
            onPress={openMatch}
          />
        )}
      />
      {isEditing && <AlignmentForm savedCriteria={criteria} onClose={() => setIsEditing(false)} />}
    </>
  );
};
