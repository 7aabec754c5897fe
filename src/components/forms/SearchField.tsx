import { type ReactElement, useState } from 'react';
import { TextInput, View } from 'react-native';

import { usePalette } from '@/hooks/use-palette';
import { t } from '@/i18n';
import { FONT_FAMILIES } from '@/theme/typography';

import { Icon } from '../controls/Icon';
import { IconButton } from '../controls/IconButton';

interface SearchFieldProps {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
  onSubmit?: () => void;
  autoFocus?: boolean;
}

export const SearchField = ({ label, onSubmit, ...inputProps }: SearchFieldProps): ReactElement => {
  const palette = usePalette();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View
      className={`flex-row items-center rounded-control border bg-input pl-3 ${isFocused ? 'border-accent' : 'border-raised'}`}
    >
      <Icon name="magnify" size={20} />
      <TextInput
        {...inputProps}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        keyboardAppearance="dark"
        maxFontSizeMultiplier={1.6}
        placeholderTextColor={palette.secondary}
        selectionColor={palette.accent}
        onSubmitEditing={onSubmit}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        className="min-h-11 min-w-0 flex-1 px-2 py-2 web:outline-none"
        style={{ color: palette.primary, fontFamily: FONT_FAMILIES.regular, fontSize: 16 }}
      />
      {inputProps.value ? (
        <IconButton
          icon="close-circle"
          label={t('placeSearch.clearField')}
          color="secondary"
          onPress={() => inputProps.onChangeText('')}
        />
      ) : null}
    </View>
  );
};
