import type { ReactElement } from 'react';

import { dragPin, rememberPin } from '@/actions/pin';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';
import { useSettingsStore } from '@/stores/settings.store';

import { DraggablePin } from './DraggablePin';

export const PrimaryPin = (): ReactElement => (
  <DraggablePin
    testID="primary-pin"
    coordinates={usePinStore((state) => state.primary)}
    color="primaryPin"
    label={t('map.pin')}
    isLocked={useSettingsStore((state) => state.isPinLocked)}
    onDragStart={rememberPin}
    onDrag={dragPin}
  />
);
