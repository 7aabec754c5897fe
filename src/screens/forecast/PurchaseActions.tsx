import type { ReactElement } from 'react';
import { View } from 'react-native';

import { openAccount } from '@/actions/session';
import { purchaseSubscription, restoreSubscription } from '@/actions/subscription';
import { ActionButton } from '@/components/controls/ActionButton';
import { AppText } from '@/components/controls/AppText';
import { Chip } from '@/components/controls/Chip';
import { useFormatter } from '@/hooks/use-formatter';
import { useServices } from '@/hooks/use-services';
import { t } from '@/i18n';
import { useAccountStore } from '@/stores/account.store';
import { useSubscriptionStore } from '@/stores/subscription.store';

import { useForecastRegion } from './use-forecast-region';

export const PurchaseActions = (): ReactElement => {
  const services = useServices();
  const { offer } = services.billing;
  const { formatDate } = useFormatter();
  const expiresAt = useSubscriptionStore((state) => state.subscription?.expiresAt);
  const pendingAction = useSubscriptionStore((state) => state.pendingAction);
  const notice = useSubscriptionStore((state) => state.notice);
  const isSignedIn = useAccountStore((state) => state.token !== null);
  const isCovered = useForecastRegion() !== null;

  const messages = [
    expiresAt && t('forecast.paywall.expired', { date: formatDate(Date.parse(expiresAt)) }),
    !offer && t('forecast.paywall.notice.unavailable'),
    notice && t(`forecast.paywall.notice.${notice}`),
  ].filter(Boolean);

  return (
    <View className="gap-2.5">
      <View className="flex-row justify-center">
        <Chip
          dotColor={isCovered ? 'accent' : 'danger'}
          label={t(isCovered ? 'forecast.paywall.covered' : 'forecast.state.notCovered.title')}
        />
      </View>
      {messages.length > 0 && (
        <AppText role="alert" color="warning" className="text-center">
          {messages.join(' ')}
        </AppText>
      )}
      {offer && (
        <ActionButton
          label={t('forecast.paywall.subscribe', { price: offer.priceText })}
          isBusy={pendingAction === 'purchase'}
          isDisabled={pendingAction === 'restore'}
          onPress={() => void purchaseSubscription(services, offer.productId)}
        />
      )}
      {!offer && !isSignedIn && services.server ? (
        <ActionButton variant="secondary" label={t('forecast.paywall.signIn')} onPress={openAccount} />
      ) : (
        <ActionButton
          variant="secondary"
          label={t('forecast.paywall.restore')}
          isBusy={pendingAction === 'restore'}
          isDisabled={pendingAction === 'purchase'}
          onPress={() => void restoreSubscription(services)}
        />
      )}
    </View>
  );
};
