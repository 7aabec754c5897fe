import type { ReactElement } from 'react';

import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

import { ActionButton } from '../controls/ActionButton';
import { Notice } from '../controls/Notice';

export const PermissionNotice = (): ReactElement => {
  const { openSystemSettings } = useServices().device;
  return (
    <Notice
      icon="bell-off-outline"
      title={t('reminders.status.permissionDenied.title')}
      message={t('reminders.status.permissionDenied.message')}
    >
      {openSystemSettings && (
        <ActionButton label={t('common.openSettings')} onPress={() => void openSystemSettings()} />
      )}
    </Notice>
  );
};
