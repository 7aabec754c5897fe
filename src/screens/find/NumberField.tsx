import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';

import { TextField, type TextFieldProps } from '@/components/forms/TextField';

interface NumberFieldProps extends TextFieldProps {
  isSigned?: boolean;
}

/** Fields in a row share its width. */
export const NumberField = ({ isSigned = false, ...fieldProps }: NumberFieldProps): ReactElement => {
  // The decimal pad of iOS has no minus sign.
  const signedKeyboardType = Platform.OS === 'ios' ? 'numbers-and-punctuation' : 'numeric';
  return (
    <View className="flex-1">
      <TextField
        suffix="°"
        keyboardType={isSigned ? signedKeyboardType : 'decimal-pad'}
        returnKeyType="done"
        selectTextOnFocus
        {...fieldProps}
      />
    </View>
  );
};
