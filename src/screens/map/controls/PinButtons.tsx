import type { ReactElement } from 'react';

import { undoPinMove } from '@/actions/pin';
import { IconButton } from '@/components/controls/IconButton';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import { updateSettings, useSettingsStore } from '@/stores/settings.store';

export const PinButtons = (): ReactElement => {
  const isPinLocked = useSettingsStore((state) => state.isPinLocked);
  const canUndo = usePinStore((state) => state.previous !== null);
  return (
    <>
      <IconButton
        icon={isPinLocked ? 'lock' : 'lock-open-variant-outline'}
        label={t('position.lock')}
        isActive={isPinLocked}
        onPress={() => updateSettings({ isPinLocked: !isPinLocked })}
      />
      {canUndo && !isPinLocked && (
        <IconButton icon="undo-variant" label={t('position.undo')} onPress={undoPinMove} />
      )}
    </>
  );
};
