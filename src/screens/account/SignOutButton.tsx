import { type ReactElement, useState } from 'react';

import { signOut } from '@/actions/account';
import { ActionButton } from '@/components/controls/ActionButton';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { useHasUnsyncedChanges } from '@/hooks/use-has-unsynced-changes';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

export const SignOutButton = (): ReactElement => {
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasUnsyncedChanges = useHasUnsyncedChanges();
  return (
    <>
      <ActionButton
        variant="secondary"
        icon="logout"
        label={t('account.signOut.action')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          title={t('account.signOut.title')}
          message={t(hasUnsyncedChanges ? 'account.signOut.unsyncedMessage' : 'account.signOut.message')}
          confirmLabel={t('account.signOut.action')}
          onConfirm={() => void signOut(services)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
