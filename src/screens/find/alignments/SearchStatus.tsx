import type { ReactElement } from 'react';

import { Chip } from '@/components/controls/Chip';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';

import { SearchProgress } from '../SearchProgress';
import { HiddenMatchesNotice } from './HiddenMatchesNotice';
import { SearchNotice } from './SearchNotice';
import type { AlignmentSearchResult } from './use-alignment-search';

interface SearchStatusProps {
  search: AlignmentSearchResult;
}

/** Shows progress, or the reasons why the list is incomplete or of no use. */
export const SearchStatus = ({ search }: SearchStatusProps): ReactElement => {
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
      {skyline?.hiddenTimesMs.size === matches.length && <HiddenMatchesNotice skyline={skyline} />}
    </>
  );
};
