import { type ReactElement, useState } from 'react';

import { deleteAccount } from '@/actions/account';
import { ActionButton } from '@/components/controls/ActionButton';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

export const DeleteAccountButton = (): ReactElement => {
  const services = useServices();
  const [isConfirming, setIsConfirming] = useState(false);
  const [isDeleting, setIsDeleting] = useState(false);

  const confirmDeletion = async (): Promise<void> => {
    setIsDeleting(true);
    await deleteAccount(services);
    setIsDeleting(false);
  };

  return (
    <>
      <ActionButton
        variant="danger"
        icon="trash-can-outline"
        label={t('account.delete.action')}
        isBusy={isDeleting}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('account.delete.title')}
          message={t('account.delete.message')}
          confirmLabel={t('account.delete.confirm')}
          onConfirm={() => void confirmDeletion()}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
};
