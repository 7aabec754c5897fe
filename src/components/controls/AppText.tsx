import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import type { ColorToken } from '@/theme/palette';
import { TEXT_VARIANTS, type TextVariant } from '@/theme/typography';

const HYPHENATED_WORD = /[a-z]-[a-z]/i;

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
  // Inter's tabular figures also widen the hyphen, which splits a hyphenated word.
  const isHyphenated = typeof textProps.children === 'string' && HYPHENATED_WORD.test(textProps.children);
  return (
    <Text
      maxFontSizeMultiplier={1.6}
      {...textProps}
      style={[
        TEXT_VARIANTS[variant],
        { color: palette[color], fontVariant: isHyphenated ? undefined : ['tabular-nums'] },
        style,
      ]}
    />
  );
};
