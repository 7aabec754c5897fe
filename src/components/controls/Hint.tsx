import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { dismissHint } from '@/actions/settings';
import { t } from '@/i18n';
import { useSettingsStore } from '@/stores/settings.store';

import { AppText } from './AppText';
import { Icon } from './Icon';
import { IconButton } from './IconButton';

interface HintProps {
  /** Stored when the hint is dismissed, so it never returns. */
  hintId: string;
  text: string;
  /** A button that acts on the hint. */
  children?: ReactNode;
}

export const Hint = ({ hintId, text, children }: HintProps): ReactElement | null => {
  const isDismissed = useSettingsStore((state) => state.dismissedHintIds.includes(hintId));
  if (isDismissed) return null;
  return (
    <View className="flex-row items-center gap-2 rounded-card border border-raised bg-surface/95 pl-3">
      <Icon name="lightbulb-outline" size={16} color="accent" />
      <AppText variant="caption" className="flex-1 py-1.5" maxFontSizeMultiplier={1.3}>
        {text}
      </AppText>
      {children}
      <IconButton
        icon="close"
        label={t('common.dismiss')}
        color="secondary"
        onPress={() => dismissHint(hintId)}
      />
    </View>
  );
};
