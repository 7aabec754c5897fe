import type { ReactElement } from 'react';

import { Chip } from '@/components/controls/Chip';
import { type MatchSkyline, raiseToSkyline } from '@/domain/search/match-skyline';
import { formatAngle } from '@/helpers/format-angle';
import { t } from '@/i18n';
import { updateFindState, useFindStore } from '@/stores/find.store';

import { SearchNotice } from './SearchNotice';

interface HiddenMatchesNoticeProps {
  skyline: MatchSkyline;
}

export const HiddenMatchesNotice = ({ skyline }: HiddenMatchesNoticeProps): ReactElement => {
  const criteria = useFindStore((state) => state.criteria);
  return (
    <SearchNotice text={t('find.results.allHidden', { altitude: formatAngle(skyline.altitudeDeg) })}>
      {skyline.altitudeDeg > criteria.altMin && (
        <Chip
          label={t('find.results.raise')}
          onPress={() => updateFindState({ criteria: raiseToSkyline(criteria, skyline) })}
        />
      )}
    </SearchNotice>
  );
};
