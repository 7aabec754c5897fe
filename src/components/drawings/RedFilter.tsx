import type { ReactElement } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { useSettingsStore } from '@/stores/settings.store';

/** Android draws the map and the camera on surfaces of their own, which a blend mode cannot read. */
const FILTER_STYLE = Platform.select<ViewStyle>({
  android: { backgroundColor: '#5c000080' },
  default: { backgroundColor: '#ff1a14', mixBlendMode: 'multiply' },
});

/** On the red screen, turns its earlier siblings red: pictures that take no colors from the palette. */
export const RedFilter = ({ borderRadius = 0 }: Pick<ViewStyle, 'borderRadius'>): ReactElement | null =>
  useSettingsStore((state) => state.isRedScreen) ? (
    <View
      testID="red-filter"
      pointerEvents="none"
      className="absolute inset-0"
      style={[FILTER_STYLE, { borderRadius }]}
    />
  ) : null;
