import type { ReactElement } from 'react';

import type { ColorToken } from '@/theme/palette';
import type { TextVariant } from '@/theme/typography';

import { AppText } from './AppText';

interface QuantityProps {
  /** A formatted number or time. A trailing unit, such as "km" or "pm", is set in small type. */
  text: string;
  variant: TextVariant;
  color?: ColorToken;
}

export const Quantity = ({ text, variant, color }: QuantityProps): ReactElement => {
  const [, number = text, unit] = /^(\S*\d)( [a-z]+)$/.exec(text) ?? [];
  return (
    <AppText
      variant={variant}
      color={color}
      numberOfLines={1}
      adjustsFontSizeToFit
      maxFontSizeMultiplier={1.3}
    >
      {number}
      {unit && (
        <AppText variant="caption" color={color} maxFontSizeMultiplier={1.3}>
          {unit}
        </AppText>
      )}
    </AppText>
  );
};
