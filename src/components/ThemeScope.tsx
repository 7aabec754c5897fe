import { vars } from 'nativewind';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { getColorVariableName, parseHexColor } from '@/theme/palette';

interface ThemeScopeProps {
  children: ReactNode;
}

/** Provides the palette to Tailwind classes. A Modal renders outside the root on the web and needs its own. */
export const ThemeScope = ({ children }: ThemeScopeProps): ReactElement => {
  const palette = usePalette();
  const colorVariables = useMemo(
    () =>
      vars(
        Object.fromEntries(
          Object.entries(palette).map(([token, color]) => [
            getColorVariableName(token),
            parseHexColor(color).join(' '),
          ]),
        ),
      ),
    [palette],
  );
  return (
    <View className="flex-1" style={colorVariables}>
      {children}
    </View>
  );
};
