import type { ReactElement } from 'react';

import { openEclipse } from '@/actions/event-navigation';
import { ListCard } from '@/components/controls/Card';
import { ListRow } from '@/components/controls/ListRow';
import { EclipseIcon } from '@/components/drawings/EclipseIcon';
import { findEclipses } from '@/domain/eclipse/local-circumstances';
import { describeLocalEclipse } from '@/helpers/describe-eclipse';
import { useDayPlan } from '@/hooks/use-day-plan';
import { useObserver } from '@/hooks/use-observer';
import { t } from '@/i18n';

/** Leads to the solar eclipse of the selected day, when there is one. */
export const EclipseCard = (): ReactElement | null => {
  const [localEclipse] = findEclipses(useDayPlan().range, useObserver());
  if (!localEclipse) return null;
  const { id, type } = localEclipse.eclipse;
  return (
    <ListCard>
      <ListRow
        leading={<EclipseIcon type={type} size={34} />}
        title={t(`eclipse.title.${type}`)}
        detail={describeLocalEclipse(localEclipse)}
        hasChevron
        onPress={() => openEclipse(id)}
      />
    </ListCard>
  );
};
