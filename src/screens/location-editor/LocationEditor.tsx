import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { ActionButton } from '@/components/controls/ActionButton';
import { ConfirmSheet } from '@/components/layout/ConfirmSheet';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import type { LocationDraft } from '@/domain/locations/location';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { t } from '@/i18n';

import { toLocationForm, validateLocationForm } from './location-form';
import { LocationFields } from './LocationFields';
import { useExitGuard } from './use-exit-guard';

interface LocationEditorProps {
  title: string;
  /** Only its first value is used, so that a sync never overwrites what is being typed. */
  initialDraft: LocationDraft;
  /** Each resolves to whether the write succeeded. The editor stays open after a failure. */
  onSave: (draft: LocationDraft) => Promise<boolean>;
  onDelete?: () => Promise<boolean>;
}

export const LocationEditor = ({ title, onSave, onDelete, ...props }: LocationEditorProps): ReactElement => {
  const [initialDraft] = useState(props.initialDraft);
  const initialForm = toLocationForm(initialDraft);
  const [form, setForm] = useState(initialForm);
  const [hasSubmitted, setHasSubmitted] = useState(false);
  const [isWriting, setIsWriting] = useState(false);
  const isWide = useIsWideLayout();
  const guard = useExitGuard(JSON.stringify(form) !== JSON.stringify(initialForm));
  const { draft, errors } = validateLocationForm(form, initialDraft);

  const writeAndExit = async (write: () => Promise<boolean>): Promise<void> => {
    setIsWriting(true);
    if (await write()) guard.exit();
    else setIsWriting(false);
  };

  const submitForm = (): void => {
    setHasSubmitted(true);
    if (draft) void writeAndExit(() => onSave(draft));
  };

  return (
    <Screen
      kind="pushed"
      title={title}
      headerAccessory={
        <ActionButton label={t('locations.editor.save')} isDisabled={isWriting} onPress={submitForm} />
      }
    >
      <ScreenScrollView>
        <LocationFields
          form={form}
          errors={errors}
          hasSubmitted={hasSubmitted}
          wasHome={initialDraft.isHome}
          onChange={(changes) => setForm((current) => ({ ...current, ...changes }))}
        />
        {onDelete && (
          <View className={isWide ? 'self-end' : 'self-stretch'}>
            <ActionButton
              variant="danger"
              icon="trash-can-outline"
              label={t('locations.editor.delete')}
              isDisabled={isWriting}
              onPress={() => void writeAndExit(onDelete)}
            />
          </View>
        )}
      </ScreenScrollView>
      {guard.isConfirming && (
        <ConfirmSheet
          isDestructive
          title={t('locations.editor.discard.title')}
          message={t('locations.editor.discard.message')}
          confirmLabel={t('locations.editor.discard.confirm')}
          onConfirm={guard.confirmExit}
          onClose={guard.cancelExit}
        />
      )}
    </Screen>
  );
};
