import type { ReactElement } from 'react';

import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

import { Hint } from '../controls/Hint';
import { IconButton } from '../controls/IconButton';

export const ExactAlarmHint = (): ReactElement | null => {
  const requestExactAlarms = useServices().notifications?.requestExactAlarms;
  if (!requestExactAlarms) return null;
  return (
    <Hint hintId="exactAlarms" text={t('reminders.exactAlarms')}>
      <IconButton
        icon="cog-outline"
        label={t('common.openSettings')}
        color="accent"
        onPress={() => void requestExactAlarms()}
      />
    </Hint>
  );
};
