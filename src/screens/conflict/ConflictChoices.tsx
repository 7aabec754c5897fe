import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { goBack } from '@/actions/navigation';
import { type Conflict, type ConflictChoice, settleConflict } from '@/actions/sync/conflicts';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { restoreCopyName } from '@/domain/sync/conflict-name';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';

import { VersionCard } from './VersionCard';

interface ConflictChoicesProps {
  conflict: Conflict;
}

export const ConflictChoices = ({ conflict }: ConflictChoicesProps): ReactElement => {
  const services = useServices();
  const [isWriting, setIsWriting] = useState(false);
  const { original } = conflict;
  const copy = { ...conflict.copy, name: restoreCopyName(conflict.copy.name, original?.name) };

  const applyChoice = async (choice: ConflictChoice): Promise<void> => {
    setIsWriting(true);
    if (await settleConflict(services, conflict, choice)) goBack();
    else setIsWriting(false);
  };

  const getButtonProps = (choice: ConflictChoice): { isDisabled: boolean; onPress: () => void } => ({
    isDisabled: isWriting,
    onPress: () => void applyChoice(choice),
  });

  return (
    <>
      <AppText color="secondary">
        {t(original ? 'sync.conflict.message' : 'sync.conflict.deletedMessage')}
      </AppText>
      <View className="flex-row flex-wrap gap-3">
        {original && (
          <VersionCard title={t('sync.conflict.original')} location={original} otherVersion={copy}>
            <ActionButton label={t('sync.conflict.keepOriginal')} {...getButtonProps('original')} />
          </VersionCard>
        )}
        <VersionCard
          title={t(original ? 'sync.conflict.copy' : 'sync.conflict.edited')}
          location={copy}
          otherVersion={original}
        >
          <ActionButton
            label={t(original ? 'sync.conflict.keepCopy' : 'sync.conflict.restore')}
            {...getButtonProps('copy')}
          />
        </VersionCard>
      </View>
      {original ? (
        <ActionButton variant="secondary" label={t('sync.conflict.keepBoth')} {...getButtonProps('both')} />
      ) : (
        <ActionButton variant="danger" label={t('sync.conflict.discard')} {...getButtonProps('original')} />
      )}
    </>
  );
};
