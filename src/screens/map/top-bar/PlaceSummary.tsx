import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { MISSING_VALUE } from '@/helpers/format-number';
import { useFormatter } from '@/hooks/use-formatter';
import { usePinName } from '@/hooks/use-pin-name';
import { useTimeStore } from '@/stores/time.store';

export const PlaceSummary = (): ReactElement => {
  const { formatTimeZone } = useFormatter();
  const timeZone = useTimeStore((state) => formatTimeZone(state.selectedTimeMs));
  return (
    <View className="min-h-14 flex-1 justify-center pl-4">
      <AppText variant="heading" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {usePinName()}
      </AppText>
      <AppText variant="caption" color="secondary" numberOfLines={1} maxFontSizeMultiplier={1.3}>
        {`${MISSING_VALUE} · ${timeZone}`}
      </AppText>
    </View>
  );
};
