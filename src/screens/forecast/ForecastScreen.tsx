import { type ReactElement, useCallback, useEffect } from 'react';

import { refreshSubscription } from '@/actions/subscription';
import { Screen, ScreenScrollView } from '@/components/layout/Screen';
import { usePinName } from '@/hooks/use-pin-name';
import { useServices } from '@/hooks/use-services';
import { useVisibleEffect } from '@/hooks/use-visible-effect';
import { t } from '@/i18n';
import { useConnectivityStore } from '@/stores/connectivity.store';
import { useSubscriptionStore } from '@/stores/subscription.store';
import { useTimeStore } from '@/stores/time.store';

import { ForecastNotice } from './ForecastNotice';
import { Paywall } from './Paywall';
import { SubscriberForecast } from './SubscriberForecast';

const ForecastContent = (): ReactElement => {
  const services = useServices();
  const isOnline = useConnectivityStore((state) => state.isOnline);
  const subscription = useSubscriptionStore((state) => state.subscription);
  const hasStatusFailed = useSubscriptionStore((state) => state.hasStatusFailed);
  const hasExpired = useTimeStore((state) =>
    Boolean(subscription?.expiresAt && Date.parse(subscription.expiresAt) <= state.nowMs),
  );

  const refreshStatus = useCallback(() => void refreshSubscription(services), [services]);
  useVisibleEffect(refreshStatus);
  useEffect(() => {
    if (isOnline) refreshStatus();
  }, [refreshStatus, isOnline, hasExpired]);

  if (subscription) return subscription.active ? <SubscriberForecast /> : <Paywall />;
  // A subscriber whose status cannot be read is not asked to pay.
  const failureState = isOnline ? 'failed' : 'offline';
  return (
    <ScreenScrollView>
      <ForecastNotice state={hasStatusFailed ? failureState : 'loading'} onRetry={refreshStatus} />
    </ScreenScrollView>
  );
};

export const ForecastScreen = (): ReactElement => (
  <Screen
    isFullWidth={useSubscriptionStore((state) => state.subscription?.active)}
    kind="tab"
    title={t('forecast.title')}
    subtitle={t('forecast.subtitle', { place: usePinName() })}
  >
    <ForecastContent />
  </Screen>
);
