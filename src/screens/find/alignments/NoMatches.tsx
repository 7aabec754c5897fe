import type { ReactElement } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Icon } from '@/components/controls/Icon';
import { EmptyState } from '@/components/layout/EmptyState';
import {
  type AlignmentCriteria,
  isPhaseLimited,
  PHASE_PRESETS,
  TOLERANCE_LIMITS_DEG,
} from '@/domain/search/alignment-criteria';
import { MAX_SEARCH_YEAR_COUNT } from '@/domain/search/search-period';
import { t } from '@/i18n';
import { updateFindState, useFindStore } from '@/stores/find.store';

import { formatTolerance } from './describe-query';

const WIDENING_FACTOR = 3;

interface NoMatchesProps {
  criteria: AlignmentCriteria;
  onEdit: () => void;
}

/** Offers each way in which the search can still be widened. */
export const NoMatches = ({ criteria, onEdit }: NoMatchesProps): ReactElement => {
  const period = useFindStore((state) => state.period);
  const azTol = Math.min(TOLERANCE_LIMITS_DEG.max, criteria.azTol * WIDENING_FACTOR);
  // The sun repeats its path every year, so more years do not help it.
  const canAddYears =
    !('yearCount' in period) || (criteria.target === 'moon' && period.yearCount < MAX_SEARCH_YEAR_COUNT);

  const suggestions = [
    {
      isOffered: azTol > criteria.azTol,
      label: t('find.empty.widenDirection', { tolerance: formatTolerance(azTol) }),
      changes: { criteria: { ...criteria, azTol } },
    },
    {
      isOffered: isPhaseLimited(criteria),
      label: t('find.empty.widenPhase'),
      changes: { criteria: { ...criteria, ...PHASE_PRESETS.any } },
    },
    {
      isOffered: canAddYears,
      label: t('find.empty.widenDates'),
      changes: { period: { yearCount: MAX_SEARCH_YEAR_COUNT } },
    },
  ];

  return (
    <EmptyState
      illustration={<Icon name="telescope" size={48} />}
      title={t('find.empty.title')}
      message={t(`find.empty.message.${criteria.target}`)}
    >
      {suggestions
        .filter(({ isOffered }) => isOffered)
        .map(({ label, changes }) => (
          <ActionButton
            key={label}
            variant="secondary"
            label={label}
            onPress={() => updateFindState(changes)}
          />
        ))}
      <ActionButton label={t('find.editSearch')} onPress={onEdit} />
    </EmptyState>
  );
};
