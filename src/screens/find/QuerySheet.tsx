import { type ReactElement, type ReactNode, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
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
  // The question is not a second sheet: iOS leaves a modal on screen when it closes together with a nested one.
  const footer = isConfirming ? (
    <View role="alert" className="gap-3">
      <AppText color="secondary">{t('find.discard.message')}</AppText>
      <ActionButton label={t('find.discard.confirm')} variant="danger" onPress={onClose} />
      <ActionButton label={t('common.cancel')} variant="secondary" onPress={() => setIsConfirming(false)} />
    </View>
  ) : (
    <ActionButton icon="magnify" label={t('find.search')} isDisabled={!isValid} onPress={submit} />
  );
  return (
    <ModalSheet
      title={isConfirming ? t('find.discard.title') : title}
      onClose={hasChanges ? () => setIsConfirming(!isConfirming) : onClose}
      footer={footer}
    >
      {!isConfirming && children}
    </ModalSheet>
  );
};
