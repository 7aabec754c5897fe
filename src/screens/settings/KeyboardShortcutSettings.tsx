import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { ListCard } from '@/components/controls/Card';
import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/controls/Section';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

const SHIFT = t('companion.shortcuts.shift');

const SHORTCUTS = [
  { id: 'minute', keyLabels: ['←', '→'] },
  { id: 'hour', keyLabels: [SHIFT, '←', '→'] },
  { id: 'day', keyLabels: ['↑', '↓'] },
  { id: 'week', keyLabels: [SHIFT, '↑', '↓'] },
  { id: 'now', keyLabels: ['N'] },
] as const;

export const KeyboardShortcutSettings = (): ReactElement | null => {
  if (!useServices().keyboard) return null;
  return (
    <Section title={t('companion.shortcuts.title')}>
      <ListCard>
        {SHORTCUTS.map(({ id, keyLabels }) => (
          <ListRow
            key={id}
            title={t(`companion.shortcuts.${id}`)}
            value={
              <View className="flex-row gap-1">
                {keyLabels.map((keyLabel) => (
                  <View
                    key={keyLabel}
                    className="h-7 min-w-7 items-center justify-center rounded-md border border-outline bg-raised px-1.5"
                  >
                    <AppText variant="caption">{keyLabel}</AppText>
                  </View>
                ))}
              </View>
            }
          />
        ))}
      </ListCard>
    </Section>
  );
};
