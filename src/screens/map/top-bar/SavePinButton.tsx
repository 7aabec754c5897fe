import { type ReactElement, useState } from 'react';

import { openLocationEditor } from '@/actions/location-navigation';
import { savePin } from '@/actions/save-pin';
import { IconButton } from '@/components/controls/IconButton';
import { usePinLocation } from '@/hooks/use-pin-location';
import { usePinName } from '@/hooks/use-pin-name';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

/** Saves the pin, or opens the editor when the pin is on a saved location. */
export const SavePinButton = (): ReactElement => {
  const services = useServices();
  const location = usePinLocation();
  const pinName = usePinName();
  const [isSaving, setIsSaving] = useState(false);

  const handleSave = async (): Promise<void> => {
    services.device.playSelectionHaptic();
    setIsSaving(true);
    await savePin(services, pinName);
    setIsSaving(false);
  };

  return location ? (
    <IconButton
      icon="bookmark"
      color="accent"
      label={t('locations.editSaved')}
      onPress={() => openLocationEditor(location)}
    />
  ) : (
    <IconButton
      icon="bookmark-plus-outline"
      label={t('locations.saveThisSpot')}
      isDisabled={isSaving}
      onPress={() => void handleSave()}
    />
  );
};
