import { router } from 'expo-router';
import type { ReactElement } from 'react';

import { ListCard } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/controls/Section';
import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { updateSettings, useSettingsStore } from '@/stores/settings.store';

import { AccountSettings } from './AccountSettings';
import { CalculationSettings } from './CalculationSettings';
import { KeyboardShortcutSettings } from './KeyboardShortcutSettings';
import { NightVisionSettings } from './NightVisionSettings';
import { TimelineBandSettings } from './TimelineBandSettings';

export const SettingsScreen = (): ReactElement => {
  const { offlinePacks } = useServices();
  const units = useSettingsStore((state) => state.units);
  return (
    <Screen kind="pushed" title={t('settings.title')}>
      <ScreenScrollView>
        <AccountSettings />
        <Section title={t('settings.units.title')}>
          <SegmentedControl
            options={[
              { value: 'metric', label: t('settings.units.metric') },
              { value: 'imperial', label: t('settings.units.imperial') },
            ]}
            value={units}
            onChange={(value) => updateSettings({ units: value })}
          />
        </Section>
        <NightVisionSettings />
        <CalculationSettings />
        <TimelineBandSettings />
        <KeyboardShortcutSettings />
        <ListCard>
          {offlinePacks && (
            <ListRow
              leading={<Icon name="download-outline" />}
              title={t('offline.title')}
              hasChevron
              onPress={() => router.push('/offline-maps')}
            />
          )}
          <ListRow
            leading={<Icon name="information-outline" />}
            title={t('about.title')}
            hasChevron
            onPress={() => router.push('/about')}
          />
        </ListCard>
      </ScreenScrollView>
    </Screen>
  );
};
