import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { AnchoredOverlay } from '@/components/map/AnchoredOverlay';
import type { Coordinates } from '@/domain/types';
import { formatNumber } from '@/helpers/format-number';

interface ClusterCountProps {
  coordinates: Coordinates;
  count: number;
}

/** It is a view, because map text needs glyphs from the network. */
export const ClusterCount = memo(function ClusterCount({
  coordinates,
  count,
}: ClusterCountProps): ReactElement {
  return (
    <AnchoredOverlay coordinates={coordinates} interaction="none">
      <View collapsable={false} pointerEvents="none">
        <AppText variant="caption" allowFontScaling={false}>
          {formatNumber(count)}
        </AppText>
      </View>
    </AnchoredOverlay>
  );
});
