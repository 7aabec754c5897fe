import type { ReactElement } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

import { useSettingsStore } from '@/stores/settings.store';

const MULTIPLIERS = { full: '#ff1a14', dim: '#800906' };
const TRANSLUCENT_REDS = { full: '#5c000080', dim: '#3d0000b3' };

/** Android has blend modes from API level 29. It draws the camera on a SurfaceView, which they cannot read. */
const canBlend = (brightness: 'full' | 'dim'): boolean =>
  Platform.OS !== 'android' || (Platform.Version >= 29 && brightness === 'full');

interface RedFilterProps {
  /** `dim` is for the camera, and keeps its bright picture below the lines that are drawn over it. */
  brightness?: 'full' | 'dim';
  borderRadius?: number;
}

/** On the red screen, turns its earlier siblings red: pictures that take no colors from the palette. */
export const RedFilter = ({ brightness = 'full', borderRadius = 0 }: RedFilterProps): ReactElement | null => {
  const isRedScreen = useSettingsStore((state) => state.isRedScreen);
  if (!isRedScreen) return null;
  const filterStyle: ViewStyle = canBlend(brightness)
    ? { backgroundColor: MULTIPLIERS[brightness], mixBlendMode: 'multiply' }
    : { backgroundColor: TRANSLUCENT_REDS[brightness] };
  return (
    <View
      testID="red-filter"
      pointerEvents="none"
      className="absolute inset-0"
      style={[filterStyle, { borderRadius }]}
    />
  );
};
