import type { ReactElement } from 'react';

import { setNightMode } from '@/actions/night-mode';
import { IconButton } from '@/components/controls/IconButton';
import { t } from '@/i18n';
import { useSettingsStore } from '@/stores/settings.store';

export const NightModeButton = (): ReactElement => {
  const isNightMode = useSettingsStore((state) => state.isNightMode);
  return (
    <IconButton
      icon="weather-night"
      label={t('sky.nightMode')}
      isActive={isNightMode}
      onPress={() => setNightMode(!isNightMode)}
    />
  );
};
