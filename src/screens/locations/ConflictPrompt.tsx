import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { openConflict } from '@/actions/sync/conflicts';
import { AppText } from '@/components/controls/AppText';
import { Icon } from '@/components/controls/Icon';
import type { Location } from '@/domain/locations/location';
import { t } from '@/i18n';

interface ConflictPromptProps {
  location: Location;
}

export const ConflictPrompt = ({ location }: ConflictPromptProps): ReactElement => (
  <Pressable
    role="button"
    aria-label={t('sync.conflict.promptLabel', { name: location.name })}
    onPress={() => openConflict(location)}
    className="min-h-11 flex-row items-center gap-3 bg-warning/10 px-3.5 py-2 active:opacity-60"
  >
    <Icon name="source-branch" color="warning" />
    <AppText variant="caption" color="warning" className="flex-1">
      {t('sync.conflict.prompt')}
    </AppText>
    <Icon name="chevron-right" size={20} color="warning" />
  </Pressable>
);
