import type { ReactElement } from 'react';

import { copyCoordinates, openInMaps } from '@/actions/handoff';
import type { Coordinates } from '@/domain/types';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

import { Divider } from '../controls/Card';
import { Icon } from '../controls/Icon';
import { ListRow } from '../controls/ListRow';

interface HandoffRowsProps {
  coordinates: Coordinates;
  name: string;
  /** Called when either row is pressed. */
  onPress?: () => void;
}

/** The rows that copy a position or open it in the phone's maps app. Put them in a ListCard. */
export const HandoffRows = ({ coordinates, name, onPress }: HandoffRowsProps): ReactElement => {
  const services = useServices();
  return (
    <>
      <ListRow
        title={t('locations.handoff.copy')}
        leading={<Icon name="content-copy" />}
        onPress={() => {
          onPress?.();
          void copyCoordinates(services, coordinates);
        }}
      />
      <Divider />
      <ListRow
        title={t('locations.handoff.openInMaps')}
        leading={<Icon name="directions" />}
        onPress={() => {
          onPress?.();
          void openInMaps(services, coordinates, name);
        }}
      />
    </>
  );
};
