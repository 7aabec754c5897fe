import { type ReactElement, useState } from 'react';
import { TextInput, type TextInputProps, View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { FONT_FAMILIES } from '@/theme/typography';

import { AppText } from '../controls/AppText';

export interface TextFieldProps extends TextInputProps {
  label: string;
  error?: string | null;
  /** Shown below the field while there is no error. */
  helpText?: string;
  /** A unit, shown inside the field. */
  suffix?: string;
}

export const TextField = ({
  label,
  error,
  helpText,
  suffix,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement => {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  const idleBorderClass = isFocused ? 'border-accent' : 'border-raised';
  return (
    <View className="gap-1.5">
      <AppText variant="label">{label}</AppText>
      <View
        className={`flex-row items-center rounded-control border bg-input ${error ? 'border-danger' : idleBorderClass}`}
      >
        <TextInput
          aria-label={label}
          keyboardAppearance="dark"
          placeholderTextColor={palette.secondary}
          selectionColor={palette.accent}
          textAlignVertical={inputProps.multiline ? 'top' : 'center'}
          {...inputProps}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-3.5 py-3 web:outline-none ${inputProps.multiline ? 'min-h-28' : 'min-h-12'}`}
          style={{ color: palette.primary, fontFamily: FONT_FAMILIES.regular, fontSize: 16 }}
        />
        {suffix ? (
          <AppText color="secondary" className="pr-3.5">
            {suffix}
          </AppText>
        ) : null}
      </View>
      {error || helpText ? (
        <AppText variant="caption" color={error ? 'danger' : 'secondary'} role={error ? 'alert' : undefined}>
          {error || helpText}
        </AppText>
      ) : null}
    </View>
  );
};
