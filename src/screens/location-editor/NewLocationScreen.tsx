import type { ReactElement } from 'react';

import { saveLocation } from '@/actions/locations';
import { toLocationName } from '@/actions/save-pin';
import { usePinName } from '@/hooks/use-pin-name';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

import { LocationEditor } from './LocationEditor';

export const NewLocationScreen = (): ReactElement => {
  const services = useServices();
  const pin = usePinStore((state) => state.primary);
  const name = toLocationName(usePinName());
  return (
    <LocationEditor
      title={t('locations.editor.newTitle')}
      initialDraft={{ ...pin, name, notes: '', isHome: false }}
      onSave={async (draft) => (await saveLocation(services, draft)) !== null}
    />
  );
};
