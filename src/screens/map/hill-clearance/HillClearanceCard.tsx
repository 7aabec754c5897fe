import { type ReactElement, useState } from 'react';

import { ListCard } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { Spinner } from '@/components/controls/Spinner';
import type { DiscBody } from '@/domain/terrain/upper-limb';
import { describeTerrainStatus } from '@/helpers/describe-terrain-status';
import { useDayPlan } from '@/hooks/use-day-plan';
import { useFormatter } from '@/hooks/use-formatter';
import { useHillClearance } from '@/hooks/use-hill-clearance';
import { useObserver } from '@/hooks/use-observer';
import { t } from '@/i18n';

import { describeClearance } from './describe-clearance';
import { HillClearanceSheet } from './HillClearanceSheet';

interface HillClearanceCardProps {
  body: DiscBody;
}

/** When the body is above the terrain at the pin. A row opens the skyline chart. */
export const HillClearanceCard = ({ body }: HillClearanceCardProps): ReactElement => {
  const result = useHillClearance(body);
  const observer = useObserver();
  const events = useDayPlan()[body];
  const formatter = useFormatter();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  if (result.status !== 'ready') {
    return (
      <ListCard>
        <ListRow
          leading={<Icon name="image-filter-hdr" />}
          title={t('terrain.clearance.title')}
          detail={describeTerrainStatus(result.status)}
          value={result.status === 'loading' && <Spinner />}
        />
      </ListCard>
    );
  }
  return (
    <>
      <ListCard>
        {describeClearance(body, observer, result.value, events, formatter).map(
          ({ title, detail }, index) => (
            <ListRow
              key={index}
              leading={<Icon name="image-filter-hdr" color={body} />}
              title={title}
              detail={detail}
              hasChevron
              onPress={() => setIsSheetOpen(true)}
            />
          ),
        )}
      </ListCard>
      {isSheetOpen && (
        <HillClearanceSheet body={body} clearance={result.value} onClose={() => setIsSheetOpen(false)} />
      )}
    </>
  );
};
