import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { setSubjectHeight } from '@/actions/secondary-pin';
import { ActionButton } from '@/components/controls/ActionButton';
import { ValueTile } from '@/components/controls/ValueTile';
import { HeightField } from '@/components/forms/HeightField';
import { ModalSheet } from '@/components/layout/ModalSheet';
import { computeHorizonDistanceKm } from '@/domain/astronomy/horizon';
import { OBSERVER_HEIGHT_LIMITS_M, SUBJECT_HEIGHT_LIMITS_M } from '@/domain/settings';
import { useFormatter } from '@/hooks/use-formatter';
import { t } from '@/i18n';
import { updateSettings, useSettingsStore } from '@/stores/settings.store';

interface HeightTilesProps {
  subjectHeightM: number;
}

/** The subject's height and the horizon distance. Each opens the editor at the height that it depends on. */
export const HeightTiles = ({ subjectHeightM }: HeightTilesProps): ReactElement => {
  const { formatDistance, formatHeight } = useFormatter();
  const observerHeightM = useSettingsStore((state) => state.observerHeightM);
  const [editedHeight, setEditedHeight] = useState<'subject' | 'observer' | null>(null);
  const closeEditor = (): void => setEditedHeight(null);

  return (
    <View className="flex-row gap-2">
      <ValueTile
        icon="pencil-outline"
        label={t('terrain.sight.subjectHeight')}
        value={formatHeight(subjectHeightM)}
        onPress={() => setEditedHeight('subject')}
      />
      <ValueTile
        icon="pencil-outline"
        label={t('terrain.sight.horizonDistance')}
        value={formatDistance(computeHorizonDistanceKm(observerHeightM) * 1000)}
        onPress={() => setEditedHeight('observer')}
      />
      {editedHeight && (
        <ModalSheet title={t('terrain.sight.heights')} onClose={closeEditor}>
          <HeightField
            autoFocus={editedHeight === 'subject'}
            label={t('terrain.sight.subjectHeight')}
            helpText={t('terrain.sight.subjectHeightHelp')}
            valueM={subjectHeightM}
            limitsM={SUBJECT_HEIGHT_LIMITS_M}
            onChange={setSubjectHeight}
          />
          <HeightField
            autoFocus={editedHeight === 'observer'}
            label={t('terrain.sight.cameraHeight')}
            helpText={t('terrain.sight.cameraHeightHelp')}
            valueM={observerHeightM}
            limitsM={OBSERVER_HEIGHT_LIMITS_M}
            onChange={(heightM) => updateSettings({ observerHeightM: heightM })}
          />
          <ActionButton label={t('common.done')} onPress={closeEditor} />
        </ModalSheet>
      )}
    </View>
  );
};
