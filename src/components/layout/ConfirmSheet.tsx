import type { ReactElement } from 'react';

import { t } from '@/i18n';

import { ActionButton } from '../controls/ActionButton';
import { AppText } from '../controls/AppText';
import { ModalSheet } from './ModalSheet';

interface ConfirmSheetProps {
  title: string;
  message: string;
  confirmLabel: string;
  onConfirm: () => void;
  onClose: () => void;
  isDestructive?: boolean;
}

export const ConfirmSheet = ({
  title,
  message,
  confirmLabel,
  onConfirm,
  onClose,
  isDestructive = false,
}: ConfirmSheetProps): ReactElement => (
  <ModalSheet title={title} onClose={onClose}>
    <AppText color="secondary">{message}</AppText>
    <ActionButton
      label={confirmLabel}
      variant={isDestructive ? 'danger' : 'primary'}
      onPress={() => {
        onClose();
        onConfirm();
      }}
    />
    <ActionButton label={t('common.cancel')} variant="secondary" onPress={onClose} />
  </ModalSheet>
);
