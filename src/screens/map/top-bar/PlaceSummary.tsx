import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { MISSING_VALUE } from '@/helpers/format-number';
import { useElevationM, useLocationElevationLookup } from '@/hooks/use-elevation';
import { useFormatter } from '@/hooks/use-formatter';
import { usePinLocation } from '@/hooks/use-pin-location';
import { usePinName } from '@/hooks/use-pin-name';
import { usePinStore } from '@/stores/pin.store';
import { useTimeStore } from '@/stores/time.store';

export const PlaceSummary = (): ReactElement => {
  const { formatHeight, formatTimeZone } = useFormatter();
  const timeZone = useTimeStore((state) => formatTimeZone(state.selectedTimeMs));
  const elevationM = useElevationM(usePinStore((state) => state.primary));
  useLocationElevationLookup(usePinLocation());
  return (
    <View className="min-h-14 flex-1 justify-center pl-4">
      <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {usePinName()}
      </AppText>
      <AppText variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {`${elevationM === null ? MISSING_VALUE : formatHeight(elevationM)} · ${timeZone}`}
      </AppText>
    </View>
  );
};
