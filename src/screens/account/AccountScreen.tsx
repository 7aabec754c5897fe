import type { ReactElement } from 'react';

import { EmptyState } from '@/components/layout/EmptyState';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { useAccountStore } from '@/stores/account.store';

import { AccountDetails } from './AccountDetails';
import { SignInFlow } from './SignInFlow';

const AccountContent = (): ReactElement => {
  const { server } = useServices();
  const { account, token } = useAccountStore();
  if (!server)
    return <EmptyState title={t('account.noServer.title')} message={t('account.noServer.message')} />;
  if (account && token) return <AccountDetails account={account} serverUrl={server.url} />;
  return <SignInFlow server={server} expiredEmail={account?.email ?? null} />;
};

export const AccountScreen = (): ReactElement => (
  <Screen kind="pushed" title={t('account.title')}>
    <ScreenScrollView>
      <AccountContent />
    </ScreenScrollView>
  </Screen>
);
