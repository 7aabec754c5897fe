import type { ReactElement } from 'react';

import { Chip } from '@/components/controls/Chip';
import type { AlignmentCriteria } from '@/domain/search/alignment-criteria';
import { raiseToSkyline } from '@/domain/search/match-skyline';
import { formatAngle } from '@/helpers/format-angle';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { updateFindState } from '@/stores/find.store';

import { SearchProgress } from '../SearchProgress';
import { SearchNotice } from './SearchNotice';
import type { AlignmentSearchResult } from './use-alignment-search';

interface SearchStatusProps {
  criteria: AlignmentCriteria;
  search: AlignmentSearchResult;
}

/** Shows progress, or the reasons why the list is incomplete or of no use. */
export const SearchStatus = ({ criteria, search }: SearchStatusProps): ReactElement => {
  const { formatDate } = useFormatter();
  const { status, fraction, isTruncated, matches, skyline, cancel, restart } = search;
  return (
    <>
      {status === 'running' && <SearchProgress fraction={fraction} onCancel={cancel} />}
      {status === 'cancelled' && (
        <SearchNotice text={t('find.results.cancelled')}>
          <Chip label={t('find.results.restart')} onPress={restart} />
        </SearchNotice>
      )}
      {isTruncated && (
        <SearchNotice text={t('find.results.truncated', { date: formatDate(matches.at(-1)!.timeMs) })} />
      )}
      {skyline?.hiddenTimesMs.size === matches.length && (
        <SearchNotice text={t('find.results.allHidden', { altitude: formatAngle(skyline.altitudeDeg) })}>
          {skyline.altitudeDeg > criteria.altMin && (
            <Chip
              label={t('find.results.raise')}
              onPress={() => updateFindState({ criteria: raiseToSkyline(criteria, skyline) })}
            />
          )}
        </SearchNotice>
      )}
    </>
  );
};
