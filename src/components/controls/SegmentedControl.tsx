import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { AppText } from './AppText';

interface SegmentedControlProps<Value extends string> {
  options: { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export const SegmentedControl = <Value extends string>({
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement => (
  <View role="tablist" className="flex-row rounded-card bg-surface px-0.5">
    {options.map((option) => (
      <Pressable
        key={option.value}
        role="tab"
        aria-label={option.label}
        aria-selected={option.value === value}
        onPress={() => onChange(option.value)}
        className="min-h-11 shrink grow px-0.5 py-1 active:opacity-60"
      >
        <View
          className={`grow justify-center rounded-control px-2 ${option.value === value ? 'bg-raised' : 'bg-transparent'}`}
        >
          <AppText
            variant="label"
            color={option.value === value ? 'primary' : 'secondary'}
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
            className="text-center"
            style={{ fontSize: 14 }}
          >
            {option.label}
          </AppText>
        </View>
      </Pressable>
    ))}
  </View>
);
