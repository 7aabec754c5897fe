import type { ReactElement } from 'react';

import { t } from '@/i18n';
import { updateSettings, useSettingsStore } from '@/stores/settings.store';

import { IconButton } from '../controls/IconButton';

export const RedScreenButton = (): ReactElement => {
  const isRedScreen = useSettingsStore((state) => state.isRedScreen);
  return (
    <IconButton
      variant="floating"
      icon={isRedScreen ? 'eye' : 'eye-outline'}
      color="danger"
      label={t('sky.redScreen.title')}
      isActive={isRedScreen}
      onPress={() => updateSettings({ isRedScreen: !isRedScreen })}
    />
  );
};
