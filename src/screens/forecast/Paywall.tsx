import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Card } from '@/components/controls/Card';
import { Chip } from '@/components/controls/Chip';
import { Icon } from '@/components/controls/Icon';
import { ScreenScrollView } from '@/components/layout/Screen';
import { FORECAST_REGION_IDS } from '@/domain/forecast/regions';
import { t } from '@/i18n';
import { usePinStore } from '@/stores/pin.store';

import { CoverageMap } from './CoverageMap';
import { PurchaseActions } from './PurchaseActions';
import { SunsetIllustration } from './SunsetIllustration';
import { useForecastRegion } from './use-forecast-region';

const ILLUSTRATION_HEIGHT_FRACTION = 0.17;
const FEATURES = ['scores', 'layer'] as const;

export const Paywall = (): ReactElement => {
  const pin = usePinStore((state) => state.primary);
  const pinRegionId = useForecastRegion();
  const illustrationHeight = useWindowDimensions().height * ILLUSTRATION_HEIGHT_FRACTION;
  return (
    <ScreenScrollView>
      <Card>
        <View aria-hidden style={{ height: illustrationHeight }}>
          <SunsetIllustration />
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
      <Card className="gap-2 p-3.5">
        <View className="flex-row items-center gap-3">
          <AppText variant="caption" color="secondary" className="flex-1">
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
      <PurchaseActions />
    </ScreenScrollView>
  );
};
