import { type ReactElement, type ReactNode, useState } from 'react';

import { ActionButton } from '@/components/controls/ActionButton';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { ModalSheet } from '@/components/layout/ModalSheet';
import { t } from '@/i18n';

interface QuerySheetProps {
  title: string;
  isValid: boolean;
  hasChanges: boolean;
  onSubmit: () => void;
  onClose: () => void;
  children: ReactNode;
}

/** A search form. Closing it with changes asks first. */
export const QuerySheet = ({
  title,
  isValid,
  hasChanges,
  onSubmit,
  onClose,
  children,
}: QuerySheetProps): ReactElement => {
  const [isConfirming, setIsConfirming] = useState(false);
  const submit = (): void => {
    onSubmit();
    onClose();
  };
  return (
    <ModalSheet
      title={title}
      onClose={hasChanges ? () => setIsConfirming(true) : onClose}
      footer={<ActionButton icon="magnify" label={t('find.search')} isDisabled={!isValid} onPress={submit} />}
    >
      {children}
      {isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('find.discard.title')}
          message={t('find.discard.message')}
          confirmLabel={t('find.discard.confirm')}
          onConfirm={onClose}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </ModalSheet>
  );
};
