import type { ReactElement } from 'react';

import { ListCard } from '@/components/controls/Card';
import { Section } from '@/components/controls/Section';
import { ToggleRow } from '@/components/controls/ToggleRow';
import { t } from '@/i18n';
import { updateSettings, useSettingsStore } from '@/stores/settings.store';

export const NightVisionSettings = (): ReactElement => (
  <Section title={t('sky.redScreen.section')}>
    <ListCard>
      <ToggleRow
        title={t('sky.redScreen.title')}
        detail={t('sky.redScreen.detail')}
        isOn={useSettingsStore((state) => state.isRedScreen)}
        onChange={(isRedScreen) => updateSettings({ isRedScreen })}
      />
    </ListCard>
  </Section>
);
