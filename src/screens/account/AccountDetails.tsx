import type { ReactElement } from 'react';
import { View } from 'react-native';

import { copyLink } from '@/actions/share-plan';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { IconButton } from '@/components/controls/IconButton';
import { ListRow } from '@/components/controls/ListRow';
import { SyncStatusChip } from '@/components/sync/SyncStatusChip';
import { useRefreshLocations } from '@/hooks/use-refresh-locations';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import type { Account } from '@/storage/account.repository';

import { DeleteAccountButton } from './DeleteAccountButton';
import { SignOutButton } from './SignOutButton';
import { SyncSummary } from './SyncSummary';

interface AccountDetailsProps {
  account: Account;
  serverUrl: string;
}

export const AccountDetails = ({ account, serverUrl }: AccountDetailsProps): ReactElement => {
  const services = useServices();
  const { isRefreshing, startRefresh } = useRefreshLocations();
  return (
    <View className="w-full max-w-md grow gap-3 self-center">
      <Card className="flex-row items-center gap-3.5 p-3.5">
        <View className="h-12 w-12 items-center justify-center rounded-full bg-accent-fill">
          <Icon name="account-outline" size={26} color="primary" />
        </View>
        <View className="flex-1">
          <AppText variant="caption" color="secondary">
            {t('account.signedInAs')}
          </AppText>
          <AppText variant="label" numberOfLines={1} ellipsizeMode="middle">
            {account.email}
          </AppText>
          <View className="flex-row pt-2">
            <SyncStatusChip />
          </View>
        </View>
      </Card>
      <SyncSummary syncedAtMs={account.syncedAtMs} />
      <ActionButton icon="sync" label={t('sync.syncNow')} isBusy={isRefreshing} onPress={startRefresh} />
      <Card>
        <ListRow
          title={t('account.webCompanion')}
          detail={serverUrl}
          leading={<Icon name="laptop" />}
          accessory={
            <IconButton
              icon="content-copy"
              color="secondary"
              label={t('companion.share.copy')}
              onPress={() => void copyLink(services, serverUrl)}
            />
          }
        />
      </Card>
      <View className="grow justify-end gap-3 pt-4">
        <SignOutButton />
        <DeleteAccountButton />
      </View>
    </View>
  );
};
