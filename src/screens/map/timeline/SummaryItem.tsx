import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { selectTime } from '@/actions/time';
import { AppText } from '@/components/controls/AppText';
import { Quantity } from '@/components/controls/Quantity';
import type { ColorToken } from '@/theme/palette';

interface SummaryItemProps {
  label: string;
  color: ColorToken;
  /** `note` follows the label, and a tap selects `timeMs`. */
  value: { text: string; timeMs: number; note?: string } | null;
  /** Shown when `value` is null. */
  absenceText: string;
}

export const SummaryItem = ({ label, color, value, absenceText }: SummaryItemProps): ReactElement => (
  <Pressable
    role="button"
    disabled={!value}
    onPress={() => value && selectTime(value.timeMs)}
    className="min-h-11 shrink justify-center active:opacity-60"
  >
    <AppText variant="tab" color={color} numberOfLines={1} maxFontSizeMultiplier={1.1}>
      {label}
      {value?.note && (
        <AppText variant="tab" color="secondary" maxFontSizeMultiplier={1.1}>{` ${value.note}`}</AppText>
      )}
    </AppText>
    {value ? (
      <Quantity variant="heading" text={value.text} />
    ) : (
      <AppText
        variant="caption"
        color="secondary"
        numberOfLines={1}
        maxFontSizeMultiplier={1.1}
        className="py-[3px]"
      >
        {absenceText}
      </AppText>
    )}
  </Pressable>
);
