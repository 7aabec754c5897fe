import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import type { ColorToken } from '@/theme/palette';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorToken;
}

export const AppText = ({
  variant = 'body',
  color = 'primary',
  style,
  ...textProps
}: AppTextProps): ReactElement => {
  const palette = usePalette();
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...textProps}
      style={[TEXT_VARIANTS[variant], { color: palette[color], fontVariant: ['tabular-nums'] }, style]}
    />
  );
};
