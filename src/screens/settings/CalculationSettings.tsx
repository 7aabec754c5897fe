import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ListCard } from '@/components/controls/Card';
import { Section } from '@/components/controls/Section';
import { ToggleRow } from '@/components/controls/ToggleRow';
import { HeightField } from '@/components/forms/HeightField';
import { OBSERVER_HEIGHT_LIMITS_M } from '@/domain/settings';
import { formatAngle } from '@/helpers/format-angle';
import { useDeclinationDeg } from '@/hooks/use-declination';
import { t } from '@/i18n';
import { updateSettings, useSettingsStore } from '@/stores/settings.store';

export const CalculationSettings = (): ReactElement => {
  const northRef = useSettingsStore((state) => state.northRef);
  const refraction = useSettingsStore((state) => state.refraction);
  const observerHeightM = useSettingsStore((state) => state.observerHeightM);
  const declinationDeg = useDeclinationDeg();
  const declination = t(`settings.magneticNorth.${declinationDeg < 0 ? 'west' : 'east'}`, {
    angle: formatAngle(Math.abs(declinationDeg)),
  });

  return (
    <Section title={t('settings.calculations')}>
      <ListCard>
        <ToggleRow
          title={t('settings.magneticNorth.title')}
          detail={t('settings.magneticNorth.detail', { declination })}
          isOn={northRef === 'magnetic'}
          onChange={(isOn) => updateSettings({ northRef: isOn ? 'magnetic' : 'true' })}
        />
        <ToggleRow
          title={t('settings.refraction.title')}
          detail={t('settings.refraction.detail')}
          isOn={refraction}
          onChange={(isOn) => updateSettings({ refraction: isOn })}
        />
        <View className="p-3.5">
          <HeightField
            label={t('settings.observerHeight.title')}
            helpText={t('settings.observerHeight.detail')}
            valueM={observerHeightM}
            limitsM={OBSERVER_HEIGHT_LIMITS_M}
            onChange={(valueM) => updateSettings({ observerHeightM: valueM })}
          />
        </View>
      </ListCard>
    </Section>
  );
};
