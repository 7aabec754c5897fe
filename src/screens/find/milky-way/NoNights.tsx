import type { ReactElement } from 'react';

import { openMap } from '@/actions/navigation';
import { ActionButton } from '@/components/controls/ActionButton';
import { Icon } from '@/components/controls/Icon';
import { EmptyState } from '@/components/layout/EmptyState';
import { MAX_CORE_LATITUDE_DEG } from '@/domain/search/milky-way-search';
import { t } from '@/i18n';
import { updateFindState, useFindStore } from '@/stores/find.store';
import { usePinStore } from '@/stores/pin.store';

/** Offers wider criteria where they can give a result, and the map otherwise. */
export const NoNights = (): ReactElement => {
  const { minAltitudeDeg, bearingRange } = useFindStore((state) => state.milkyWayCriteria);
  const doesCoreRise = usePinStore((state) => state.primary.lat < MAX_CORE_LATITUDE_DEG);
  const canWiden = doesCoreRise && (minAltitudeDeg > 0 || bearingRange !== null);
  return (
    <EmptyState
      illustration={<Icon name="weather-night" size={48} />}
      title={t('find.milkyWay.emptyTitle')}
      message={t(canWiden ? 'find.milkyWay.emptyMessage' : 'find.milkyWay.tooFarNorth')}
    >
      {canWiden ? (
        <ActionButton
          label={t('find.milkyWay.widen')}
          onPress={() => updateFindState({ milkyWayCriteria: { minAltitudeDeg: 0, bearingRange: null } })}
        />
      ) : (
        <ActionButton label={t('find.milkyWay.movePin')} onPress={openMap} />
      )}
    </EmptyState>
  );
};
