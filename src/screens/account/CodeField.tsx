import { type ReactElement, useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '@/components/controls/AppText';
import { CODE_LENGTH } from '@/domain/sync/sign-in';
import { t } from '@/i18n';

/** iOS sends no touches to a view below an opacity of 0.01, and the paste menu needs them. */
const INPUT_STYLE = [StyleSheet.absoluteFill, { opacity: 0.02, fontSize: 16 }];

const WHOLE_CODE = new RegExp(`\\b\\d{${CODE_LENGTH}}\\b`);

/** Pasted text may be a sentence from the mail, or a code with spaces in it. */
const extractCode = (text: string): string =>
  WHOLE_CODE.exec(text)?.[0] ?? text.replace(/\D/g, '').slice(0, CODE_LENGTH);

interface CodeFieldProps {
  code: string;
  error: string | null;
  onChangeCode: (code: string) => void;
}

/** One real input lies over the boxes, so that paste, autofill and screen readers see an ordinary field. */
export const CodeField = ({ code, error, onChangeCode }: CodeFieldProps): ReactElement => {
  const [isFocused, setIsFocused] = useState(false);
  const getBorderClass = (index: number): string => {
    if (isFocused && index === code.length) return 'border-accent';
    return error ? 'border-danger' : 'border-outline';
  };

  return (
    <View className="gap-1.5">
      <AppText variant="label">{t('account.code.label')}</AppText>
      <View>
        <View aria-hidden className="flex-row gap-2">
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              className={`h-14 flex-1 items-center justify-center rounded-control border bg-input ${getBorderClass(index)}`}
            >
              <AppText variant="title">{code[index]}</AppText>
            </View>
          ))}
        </View>
        <TextInput
          autoFocus
          caretHidden
          aria-label={t('account.code.label')}
          autoComplete="one-time-code"
          inputMode="numeric"
          keyboardAppearance="dark"
          value={code}
          onChangeText={(text) => onChangeCode(extractCode(text))}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          style={INPUT_STYLE}
        />
      </View>
      {error && (
        <AppText variant="caption" color="danger" role="alert">
          {error}
        </AppText>
      )}
    </View>
  );
};
