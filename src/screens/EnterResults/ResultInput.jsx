import { useState } from 'react';
import { Platform, useWindowDimensions } from 'react-native';
import { AppTextInput } from '../../components/AppTextInput';
import { useTheme } from '../../context/ThemeContext';
import { FONTS, TEXT_VARIANTS } from '../../theme/typography';

const MAX_VALUE_LENGTH = 500;
const NUMBER_WIDTH = 92;
const WORD_WIDTH = 136;

// The decimal keypads lack "<", ">" and the minus. Android's password layout has a number row.
const NUMERIC_KEYBOARD_TYPES = {
  ios: 'numbers-and-punctuation',
  android: 'visible-password',
};

// No selectTextOnFocus: a selection applied after the first keystroke turns "3.1" into ".1".
const NUMERIC_PROPS = {
  autoCorrect: false,
  autoCapitalize: 'none',
  autoComplete: 'off',
};

/** The input of a numeric or text analyte. Other props, `ref` included, go to TextInput. */
export function ResultInput({ cell, onBlur, ...inputProps }) {
  const { tw } = useTheme();
  const { fontScale } = useWindowDimensions();
  const [isFocused, setIsFocused] = useState(false);
  const isNumeric = cell.resultType === 'numeric';
  const hasError = Boolean(cell.draft?.error);
  const isWide = cell.options.length > 0 || cell.value.length > 6;

  function handleBlur() {
    setIsFocused(false);
    onBlur();
  }

  return (
    <AppTextInput
      aria-label={cell.analyteName}
      aria-invalid={hasError}
      accessibilityHint={cell.unit}
      value={cell.value}
      maxLength={MAX_VALUE_LENGTH}
      onFocus={() => setIsFocused(true)}
      onBlur={handleBlur}
      style={[
        tw.style(
          'min-h-12 max-w-full rounded-xl bg-card',
          hasError || isFocused
            ? `border-2 border-${hasError ? 'red' : 'primary'} px-2.75`
            : 'border border-outline px-3',
          isNumeric ? 'py-2 text-right' : 'min-h-18 py-3',
        ),
        isNumeric && {
          width: (isWide ? WORD_WIDTH : NUMBER_WIDTH) * fontScale,
          fontFamily: FONTS.semibold,
          fontSize: TEXT_VARIANTS.heading.fontSize,
        },
      ]}
      {...(isNumeric
        ? {
            ...NUMERIC_PROPS,
            keyboardType: NUMERIC_KEYBOARD_TYPES[Platform.OS],
          }
        : { multiline: true, textAlignVertical: 'top' })}
      {...inputProps}
    />
  );
}
