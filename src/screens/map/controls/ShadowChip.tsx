import { type ReactElement, useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { Chip } from '@/components/controls/Chip';
import { HeightField } from '@/components/forms/HeightField';
import { ModalSheet } from '@/components/layout/ModalSheet';
import { OBJECT_HEIGHT_LIMITS_M } from '@/domain/settings';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { updateSettings, useSettingsStore } from '@/stores/settings.store';
import { useSunlightStore } from '@/stores/sunlight.store';

import { useIsMapCompact } from '../use-is-map-compact';
import { useShadow } from '../use-shadow';

/** Shows the shadow's length, and opens the editor of the object's height. */
export const ShadowChip = (): ReactElement => {
  const { formatDistance } = useFormatter();
  const shadow = useShadow();
  const objectHeightM = useSettingsStore((state) => state.shadowObjectHeightM);
  // The sunlight overlay's legend takes this chip's place.
  const isSunlightShown = useSunlightStore((state) => state.isEnabled);
  const isCompact = useIsMapCompact();
  const [isEditing, setIsEditing] = useState(false);
  const closeEditor = (): void => setIsEditing(false);

  return (
    <>
      {shadow && !isSunlightShown && (
        <Chip
          variant="floating"
          icon="box-shadow"
          label={
            isCompact
              ? formatDistance(shadow.lengthM)
              : t('map.shadow.chip', { length: formatDistance(shadow.lengthM) })
          }
          accessibilityLabel={t('map.shadow.chip', { length: formatDistance(shadow.lengthM) })}
          onPress={() => setIsEditing(true)}
        />
      )}
      {isEditing && (
        <ModalSheet title={t('map.shadow.title')} onClose={closeEditor}>
          <HeightField
            autoFocus
            label={t('map.shadow.heightLabel')}
            helpText={t('map.shadow.explanation')}
            valueM={objectHeightM}
            limitsM={OBJECT_HEIGHT_LIMITS_M}
            onChange={(shadowObjectHeightM) => updateSettings({ shadowObjectHeightM })}
          />
          <ActionButton label={t('common.done')} onPress={closeEditor} />
        </ModalSheet>
      )}
    </>
  );
};
