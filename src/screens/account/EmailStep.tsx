import { type ReactElement, useState } from 'react';

import { requestSignInCode } from '@/actions/account';
import { ActionButton } from '@/components/controls/ActionButton';
import { TextField } from '@/components/forms/TextField';
import { emailSchema } from '@/domain/sync/sign-in';
import { t } from '@/i18n';
import type { ServerClient } from '@/services/server-client';

import { StepHeader } from './StepHeader';

interface EmailStepProps {
  server: ServerClient;
  initialEmail: string;
  hasExpired: boolean;
  onCodeSent: (email: string) => void;
}

export const EmailStep = ({ server, initialEmail, hasExpired, onCodeSent }: EmailStepProps): ReactElement => {
  const [text, setText] = useState(initialEmail);
  const [error, setError] = useState<string | null>(null);
  const [isSending, setIsSending] = useState(false);
  const topic = hasExpired ? 'expired' : 'email';

  const submitEmail = async (): Promise<void> => {
    if (isSending) return;
    const email = emailSchema.safeParse(text).data;
    if (!email) return setError(t('account.email.invalid'));
    setIsSending(true);
    const failure = await requestSignInCode(server, email);
    setIsSending(false);
    if (failure) setError(t(`account.failure.${failure}`));
    else onCodeSent(email);
  };

  return (
    <>
      <StepHeader
        icon="cellphone-link"
        title={t(`account.${topic}.title`)}
        message={t(`account.${topic}.message`)}
      />
      <TextField
        label={t('account.email.label')}
        placeholder={t('account.email.placeholder')}
        helpText={t('account.email.privacy')}
        error={error}
        value={text}
        onChangeText={(value) => {
          setText(value);
          setError(null);
        }}
        onSubmitEditing={() => void submitEmail()}
        autoCapitalize="none"
        autoComplete="email"
        autoCorrect={false}
        enterKeyHint="send"
        inputMode="email"
      />
      <ActionButton
        icon="email-outline"
        label={t('account.email.submit')}
        isBusy={isSending}
        onPress={() => void submitEmail()}
      />
    </>
  );
};
