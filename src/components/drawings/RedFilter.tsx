import type { ReactElement } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { useSettingsStore } from '@/stores/settings.store';

const MULTIPLIERS = { full: '#ff1a14', dim: '#800906' };
const TRANSLUCENT_REDS = { full: '#5c000080', dim: '#3d0000b3' };

interface RedFilterProps {
  /** `dim` keeps a bright picture below the lines that are drawn over it. */
  brightness?: 'full' | 'dim';
  borderRadius?: number;
}

/** On the red screen, turns its earlier siblings red: pictures that take no colors from the palette. */
export const RedFilter = ({ brightness = 'full', borderRadius = 0 }: RedFilterProps): ReactElement | null => {
  const isRedScreen = useSettingsStore((state) => state.isRedScreen);
  if (!isRedScreen) return null;
  // Android draws the map and the camera on surfaces of their own, which a blend mode cannot read.
  const filterStyle = Platform.select<ViewStyle>({
    android: { backgroundColor: TRANSLUCENT_REDS[brightness] },
    default: { backgroundColor: MULTIPLIERS[brightness], mixBlendMode: 'multiply' },
  });
  return (
    <View
      testID="red-filter"
      pointerEvents="none"
      className="absolute inset-0"
      style={[filterStyle, { borderRadius }]}
    />
  );
};
