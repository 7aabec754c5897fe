import type { ReactElement } from 'react';

import { AppText } from '@/components/controls/AppText';
import { ListCard } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/controls/Section';
import { HandoffRows } from '@/components/locations/HandoffRows';
import { formatCoordinates, PRECISE_COORDINATE_DIGIT_COUNT } from '@/helpers/format-angle';
import { usePinName } from '@/hooks/use-pin-name';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

export const CurrentPinSection = (): ReactElement => {
  const pin = usePinStore((state) => state.primary);
  const name = usePinName();
  return (
    <Section title={t('placeSearch.currentPin')}>
      <ListCard>
        <ListRow
          title={name}
          detail={formatCoordinates(pin, PRECISE_COORDINATE_DIGIT_COUNT)}
          leading={<Icon name="map-marker" color="primaryPin" />}
        />
        <HandoffRows coordinates={pin} name={name} />
      </ListCard>
      <AppText variant="caption" color="secondary" className="pt-2">
        {t('placeSearch.formatsHint')}
      </AppText>
    </Section>
  );
};
