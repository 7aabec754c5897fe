import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { Chip } from '@/components/controls/Chip';
import { Icon } from '@/components/controls/Icon';
import { ScreenScrollView } from '@/components/layout/Screen';
import { FORECAST_REGION_IDS } from '@/domain/forecast/regions';
import { useIsWideLayout } from '@/hooks/use-is-wide-layout';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

import { CoverageMap } from './CoverageMap';
import { PurchaseActions } from './PurchaseActions';
import { SunsetIllustration } from './SunsetIllustration';
import { useForecastRegion } from './use-forecast-region';

const ILLUSTRATION_HEIGHT_FRACTION = 0.17;
const FEATURES = ['scores', 'layer'] as const;

const FeatureCard = (): ReactElement => (
  <Card className="grow">
    <View
      aria-hidden
      className="grow"
      style={{ minHeight: useWindowDimensions().height * ILLUSTRATION_HEIGHT_FRACTION }}
    >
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
        {t('forecast.disclaimer')}
      </AppText>
    </View>
  </Card>
);

const CoverageCard = (): ReactElement => {
  const pin = usePinStore((state) => state.primary);
  const pinRegionId = useForecastRegion();
  return (
    <Card className="gap-2 p-3.5">
      <View className="flex-row flex-wrap items-center gap-x-3 gap-y-2">
        <AppText variant="caption" color="secondary" className="min-w-36 flex-1">
          {t('forecast.paywall.coverage')}
        </AppText>
        <Chip
          dotColor={pinRegionId ? 'accent' : 'danger'}
          label={t(pinRegionId ? 'forecast.paywall.covered' : 'forecast.state.notCovered.title')}
        />
      </View>
      <View className="flex-row gap-3">
        {FORECAST_REGION_IDS.map((regionId) => (
          <CoverageMap key={regionId} regionId={regionId} pin={regionId === pinRegionId ? pin : null} />
        ))}
      </View>
    </Card>
  );
};

export const Paywall = (): ReactElement => {
  const isWide = useIsWideLayout();
  const columnClasses = `gap-3 ${isWide ? 'flex-1' : 'flex-none'}`;
  return (
    <ScreenScrollView>
      <View className={`gap-3 ${isWide ? 'flex-row' : 'flex-col'}`}>
        <View className={columnClasses}>
          <FeatureCard />
        </View>
        <View className={columnClasses}>
          <CoverageCard />
          <PurchaseActions />
        </View>
      </View>
    </ScreenScrollView>
  );
};
