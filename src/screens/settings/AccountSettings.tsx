import type { ReactElement } from 'react';

import { openAccount } from '@/actions/session';
import { Card } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ListRow } from '@/components/controls/ListRow';
import { Section } from '@/components/controls/Section';
import { useSyncStatus } from '@/hooks/use-sync-status';
import { t } from '@/i18n';
import { useAccountStore } from '@/stores/account.store';

export const AccountSettings = (): ReactElement => {
  const email = useAccountStore((state) => state.account?.email);
  const status = useSyncStatus();
  return (
    <Section title={t('account.title')}>
      <Card>
        <ListRow
          hasChevron
          title={email ?? t('account.signIn')}
          detail={email ? t(`sync.status.${status}`) : t('account.signInDetail')}
          leading={<Icon name="account-circle-outline" size={28} color="accent" />}
          onPress={openAccount}
        />
      </Card>
    </Section>
  );
};
