import type { ReactElement } from 'react';
import { Pressable } from 'react-native';

import { selectTime } from '@/actions/time';
import { AppText } from '@/components/controls/AppText';
import { Quantity } from '@/components/controls/Quantity';

import type { SummaryEntry } from './summary-entries';

interface SummaryItemProps extends SummaryEntry {
  className: string;
}

export const SummaryItem = ({
  label,
  color,
  value,
  absenceText,
  className,
}: SummaryItemProps): ReactElement => (
  <Pressable
    role="button"
    disabled={!value}
    onPress={() => value && selectTime(value.timeMs)}
    className={`min-h-11 justify-center active:opacity-60 ${className}`}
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
