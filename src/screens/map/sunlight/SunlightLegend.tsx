import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { Chip } from '@/components/controls/Chip';
import { ColorDot } from '@/components/controls/ColorDot';
import { containsTime } from '@/domain/time/time-range';
import { describeTerrainStatus } from '@/helpers/describe-terrain-status';
import { useFormatter } from '@/hooks/use-formatter';
import { useHillClearance } from '@/hooks/use-hill-clearance';
import { t } from '@/i18n';
import { useSunlightStore } from '@/stores/sunlight.store';
import { useTimeStore } from '@/stores/time.store';
import type { ColorToken } from '@/theme/palette';

const PinSunlightState = (): ReactElement | null => {
  const { formatTime } = useFormatter();
  const clearance = useHillClearance('sun').value;
  const isLit = useTimeStore(({ selectedTimeMs }) =>
    clearance?.visiblePeriods.some((period) => containsTime(period, selectedTimeMs)),
  );
  const next = useTimeStore(({ selectedTimeMs }) =>
    clearance?.crossings.find(({ timeMs }) => timeMs > selectedTimeMs),
  );
  if (!clearance) return null;
  const state = isLit ? 'pinLit' : 'pinShaded';
  const label = next
    ? t(`terrain.sunlight.${state}Until`, { time: formatTime(next.timeMs) })
    : t(`terrain.sunlight.${state}`);
  return <Chip variant="floating" icon="map-marker" label={label} />;
};

/** Mounts the clearance query only while the overlay is on. */
export const PinSunlightChip = (): ReactElement | null =>
  useSunlightStore((state) => state.isEnabled) ? (
    <View pointerEvents="none" className="items-center">
      <PinSunlightState />
    </View>
  ) : null;

const LegendEntry = ({ color, label }: { color: ColorToken; label: string }): ReactElement => (
  <View className="flex-row items-center gap-1.5">
    <ColorDot color={color} />
    <AppText variant="caption" maxFontSizeMultiplier={1.2}>
      {label}
    </AppText>
  </View>
);

export const SunlightLegend = (): ReactElement | null => {
  const isEnabled = useSunlightStore((state) => state.isEnabled);
  const status = useSunlightStore((state) => state.status);
  if (!isEnabled) return null;

  const renderKey = (): ReactElement => {
    if (status === 'ready') {
      return (
        <View className="min-h-7 flex-row items-center gap-3 rounded-full border border-raised bg-surface/95 px-2.5">
          <LegendEntry color="sun" label={t('terrain.sunlight.lit')} />
          <LegendEntry color="bandCivil" label={t('terrain.sunlight.shaded')} />
        </View>
      );
    }
    const label =
      status === 'zoomIn' || status === 'failed'
        ? t(`terrain.sunlight.${status}`)
        : describeTerrainStatus(status);
    return <Chip variant="floating" icon="sun-angle-outline" label={label} />;
  };

  return (
    <View pointerEvents="none" className="items-start pb-2">
      {renderKey()}
    </View>
  );
};
