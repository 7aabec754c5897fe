import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { openLocationEditor } from '@/actions/location-navigation';
import { deleteLocation } from '@/actions/locations';
import { AppText } from '@/components/controls/AppText';
import { ListCard } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { ModalSheet } from '@/components/layout/ModalSheet';
import { HandoffRows } from '@/components/locations/HandoffRows';
import type { Location } from '@/domain/locations/location';
import { formatCoordinates, PRECISE_COORDINATE_DIGIT_COUNT } from '@/helpers/format-angle';
import { formatHeight } from '@/helpers/format-length';
import { useLocationElevationLookup } from '@/hooks/use-elevation';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { useSettingsStore } from '@/stores/settings.store';

interface LocationMenuProps {
  location: Location;
  onClose: () => void;
}

export const LocationMenu = ({ location, onClose }: LocationMenuProps): ReactElement => {
  const services = useServices();
  const units = useSettingsStore((state) => state.units);
  const { name, notes } = location;
  const elevationM = useLocationElevationLookup(location);
  return (
    <ModalSheet title={name} onClose={onClose}>
      <AppText variant="caption" color="secondary">
        {formatCoordinates(location, PRECISE_COORDINATE_DIGIT_COUNT)}
        {elevationM !== null && ` · ${formatHeight(elevationM, units)}`}
      </AppText>
      {notes ? (
        <ScrollView nestedScrollEnabled tabIndex={0} className="max-h-28">
          <AppText selectable>{notes}</AppText>
        </ScrollView>
      ) : null}
      <ListCard>
        <ListRow
          title={t('locations.edit')}
          leading={<Icon name="pencil-outline" />}
          onPress={() => {
            onClose();
            openLocationEditor(location);
          }}
        />
        <HandoffRows coordinates={location} name={name} onPress={onClose} />
        <ListRow
          title={t('common.delete')}
          leading={<Icon name="trash-can-outline" color="danger" />}
          onPress={() => {
            onClose();
            void deleteLocation(services, location);
          }}
        />
      </ListCard>
    </ModalSheet>
  );
};
