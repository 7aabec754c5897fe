import type { ReactElement } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { Icon } from '@/components/controls/Icon';
import { ScreenScrollView } from '@/components/layout/Screen';
import { FORECAST_REGION_IDS } from '@/domain/forecast/regions';
import { useIsShortWindow } from '@/hooks/use-is-short-window';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

import { CoverageMap } from './CoverageMap';
import { PurchaseActions } from './PurchaseActions';
import { SunsetIllustration } from './SunsetIllustration';
import { useForecastRegion } from './use-forecast-region';

const FEATURES = ['scores', 'layer'] as const;

const FeatureCard = (): ReactElement => (
  <Card className="grow">
    <View aria-hidden className="min-h-24 grow">
      <View className="absolute inset-0">
        <SunsetIllustration />
      </View>
    </View>
    <View className="gap-2 px-3.5 pb-3.5">
      <AppText variant="value" role="heading">
        {t('forecast.paywall.headline')}
      </AppText>
      {FEATURES.map((feature) => (
        <View key={feature} className="flex-row gap-2">
          <Icon name="check" size={18} color="accent" />
          <AppText className="flex-1">{t(`forecast.paywall.features.${feature}`)}</AppText>
        </View>
      ))}
      <AppText variant="caption" color="secondary">
        {`${t('forecast.disclaimer')} ${t('forecast.paywall.free')}`}
      </AppText>
    </View>
  </Card>
);

const CoverageCard = (): ReactElement => {
  const pin = usePinStore((state) => state.primary);
  const pinRegionId = useForecastRegion();
  return (
    <Card className="gap-2 p-3.5">
      <AppText variant="caption" color="secondary">
        {t('forecast.paywall.coverage')}
      </AppText>
      <View className="flex-row gap-3">
        {FORECAST_REGION_IDS.map((regionId) => (
          <CoverageMap key={regionId} regionId={regionId} pin={regionId === pinRegionId ? pin : null} />
        ))}
      </View>
    </Card>
  );
};

/** The purchase buttons stay in view at any window size. */
export const Paywall = (): ReactElement => {
  const isWide = useIsWideLayout();
  const insets = useSafeAreaInsets();
  const isShort = useIsShortWindow();
  if (isWide && isShort) {
    return (
      <ScreenScrollView>
        <View className="flex-row items-start gap-3">
          <View className="flex-1">
            <FeatureCard />
          </View>
          <View className="flex-1 gap-3">
            <PurchaseActions />
            <CoverageCard />
          </View>
        </View>
      </ScreenScrollView>
    );
  }
  return (
    <>
      <ScrollView tabIndex={0} contentContainerClassName="grow gap-3 px-4">
        <FeatureCard />
        <CoverageCard />
      </ScrollView>
      <View className="px-4 pt-3" style={{ paddingBottom: Math.max(isWide ? insets.bottom : 0, 12) }}>
        <PurchaseActions />
      </View>
    </>
  );
};
