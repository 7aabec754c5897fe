import { type ReactElement, useState } from 'react';

import { signOut } from '@/actions/account';
import { ActionButton } from '@/components/controls/ActionButton';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { useLocationsStore } from '@/stores/locations.store';
import { useSyncStore } from '@/stores/sync.store';

export const SignOutButton = (): ReactElement => {
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const hasBacklog = useSyncStore((state) => state.pendingCount > 0);
  const hasPendingRow = useLocationsStore((state) =>
    state.locations.some(({ syncState }) => syncState === 'pending'),
  );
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
          message={t(
            hasBacklog || hasPendingRow ? 'account.signOut.unsyncedMessage' : 'account.signOut.message',
          )}
          confirmLabel={t('account.signOut.action')}
          onConfirm={() => void signOut(services)}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
