import type { ReactElement } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import type { ColorToken } from '@/theme/palette';

interface ColorDotProps {
  color: ColorToken;
}

export const ColorDot = ({ color }: ColorDotProps): ReactElement => (
  <View className="h-2 w-2 rounded-full" style={{ backgroundColor: usePalette()[color] }} />
);
