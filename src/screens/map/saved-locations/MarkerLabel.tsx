import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { AnchoredOverlay } from '@/components/map/AnchoredOverlay';
import type { Location } from '@/domain/locations/location';
import { formatNumber } from '@/helpers/format-number';

import { NAME_WIDTH_PX } from './marker-shapes';

const TOP_ANCHOR = { x: 0.5, y: 0 };

interface MarkerLabelProps {
  location: Location;
  count: number;
}

/** A cluster's count or a location's name. It is a view, because map text needs glyphs from the network. */
export const MarkerLabel = memo(function MarkerLabel({ location, count }: MarkerLabelProps): ReactElement {
  return count > 1 ? (
    <AnchoredOverlay coordinates={location} interaction="none">
      <View collapsable={false} pointerEvents="none">
        <AppText variant="caption" allowFontScaling={false}>
          {formatNumber(count)}
        </AppText>
      </View>
    </AnchoredOverlay>
  ) : (
    <AnchoredOverlay coordinates={location} anchor={TOP_ANCHOR} interaction="none">
      <View collapsable={false} pointerEvents="none" className="pt-3">
        <View className="rounded-full bg-surface/90 px-2 py-0.5" style={{ maxWidth: NAME_WIDTH_PX }}>
          <AppText variant="tab" numberOfLines={1} maxFontSizeMultiplier={1.3}>
            {location.name}
          </AppText>
        </View>
      </View>
    </AnchoredOverlay>
  );
});
