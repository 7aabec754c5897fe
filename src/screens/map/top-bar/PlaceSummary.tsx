import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { MISSING_VALUE } from '@/helpers/format-number';
import { formatUtcOffset } from '@/helpers/format-time';
import { useElevationM, useLocationElevationLookup } from '@/hooks/use-elevation';
import { useFormatter } from '@/hooks/use-formatter';
import { usePinLocation } from '@/hooks/use-pin-location';
import { usePinName } from '@/hooks/use-pin-name';
import { useTextWidth } from '@/hooks/use-text-width';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

const MIN_WIDTH_FOR_ZONE_NAME = 220;

export const PlaceSummary = (): ReactElement => {
  const { formatHeight, formatTimeZone } = useFormatter();
  const [width, handleLayout] = useTextWidth(MIN_WIDTH_FOR_ZONE_NAME);
  const timeZoneId = usePinStore((state) => state.timeZoneId);
  const timeZone = useTimeStore(({ selectedTimeMs }) =>
    width >= MIN_WIDTH_FOR_ZONE_NAME
      ? formatTimeZone(selectedTimeMs)
      : formatUtcOffset(selectedTimeMs, timeZoneId),
  );
  const elevationM = useElevationM(usePinStore((state) => state.primary));
  useLocationElevationLookup(usePinLocation());
  return (
    <View className="min-h-14 flex-1 justify-center pl-4" onLayout={handleLayout}>
      <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {usePinName()}
      </AppText>
      <AppText
        variant="caption"
        color="secondary"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={1.3}
      >
        {`${elevationM === null ? MISSING_VALUE : formatHeight(elevationM)} · ${timeZone}`}
      </AppText>
    </View>
  );
};
