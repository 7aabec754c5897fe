import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import { type AccountFailure, requestSignInCode, signIn } from '@/actions/account';
import { showToast } from '@/actions/toast';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Chip } from '@/components/controls/Chip';
import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@/domain/sync/sign-in';
import { SECOND_MS } from '@/domain/time/durations';
import { useHardwareBack } from '@/hooks/use-hardware-back';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import type { ServerClient } from '@/services/server-client';
import { useTimeStore } from '@/stores/time.store';

import { CodeField } from './CodeField';
import { StepHeader } from './StepHeader';

const RESEND_DELAY_MS = 30 * SECOND_MS;

const getResendTimeMs = (): number => useTimeStore.getState().nowMs + RESEND_DELAY_MS;

interface CodeStepProps {
  server: ServerClient;
  email: string;
  onChangeEmail: () => void;
}

export const CodeStep = ({ server, email, onChangeEmail }: CodeStepProps): ReactElement => {
  const services = useServices();
  const [code, setCode] = useState('');
  const [failure, setFailure] = useState<AccountFailure | null>(null);
  const [activity, setActivity] = useState<'verifying' | 'resending' | null>(null);
  const [resendTimeMs, setResendTimeMs] = useState(getResendTimeMs);
  const remainingSeconds = useTimeStore((state) =>
    Math.max(0, Math.round((resendTimeMs - state.nowMs) / SECOND_MS)),
  );
  useHardwareBack(onChangeEmail);

  const submitCode = async (completeCode: string): Promise<void> => {
    setActivity('verifying');
    const result = await signIn({ ...services, server }, email, completeCode);
    setActivity(null);
    setFailure(result);
    if (result === 'invalidCode') setCode('');
  };

  const changeCode = (newCode: string): void => {
    if (activity || newCode === code) return;
    setCode(newCode);
    setFailure(null);
    if (newCode.length === CODE_LENGTH) void submitCode(newCode);
  };

  const resendCode = async (): Promise<void> => {
    setActivity('resending');
    const result = await requestSignInCode(server, email);
    setActivity(null);
    setFailure(result);
    if (result) return;
    setCode('');
    setResendTimeMs(getResendTimeMs());
    showToast({ kind: 'success', title: t('account.code.resent') });
  };

  return (
    <>
      <StepHeader
        icon="email-check-outline"
        title={t('account.code.title')}
        message={t('account.code.message', { email, minutes: CODE_LIFETIME_MINUTES })}
      />
      <CodeField code={code} error={failure && t(`account.failure.${failure}`)} onChangeCode={changeCode} />
      <ActionButton
        label={t('account.signIn')}
        isDisabled={code.length < CODE_LENGTH || activity === 'resending'}
        isBusy={activity === 'verifying'}
        onPress={() => void submitCode(code)}
      />
      {remainingSeconds > 0 ? (
        <View className="min-h-12 justify-center">
          <AppText color="secondary" className="text-center">
            {t('account.code.resendIn', { seconds: remainingSeconds })}
          </AppText>
        </View>
      ) : (
        <ActionButton
          variant="secondary"
          label={t('account.code.resend')}
          isDisabled={activity === 'verifying'}
          isBusy={activity === 'resending'}
          onPress={() => void resendCode()}
        />
      )}
      <View className="flex-row justify-center">
        <Chip icon="pencil-outline" label={t('account.code.changeEmail')} onPress={onChangeEmail} />
      </View>
    </>
  );
};
