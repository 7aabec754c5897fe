import { type ReactElement, useState } from 'react';
import { View } from 'react-native';

import type { ServerClient } from '@/services/server-client';

import { CodeStep } from './CodeStep';
import { EmailStep } from './EmailStep';
import { SignOutButton } from './SignOutButton';

interface SignInFlowProps {
  server: ServerClient;
  /** The address whose token was refused, or null when signed out. */
  expiredEmail: string | null;
}

export const SignInFlow = ({ server, expiredEmail }: SignInFlowProps): ReactElement => {
  const [email, setEmail] = useState(expiredEmail ?? '');
  const [isCodeSent, setIsCodeSent] = useState(false);

  const showCodeStep = (recipient: string): void => {
    setEmail(recipient);
    setIsCodeSent(true);
  };

  return (
    <View className="w-full max-w-md gap-4 self-center">
      {isCodeSent ? (
        <CodeStep server={server} email={email} onChangeEmail={() => setIsCodeSent(false)} />
      ) : (
        <EmailStep
          server={server}
          initialEmail={email}
          hasExpired={expiredEmail !== null}
          onCodeSent={showCodeStep}
        />
      )}
      {expiredEmail !== null && !isCodeSent && <SignOutButton />}
    </View>
  );
};
