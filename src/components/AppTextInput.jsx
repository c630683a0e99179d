import { TextInput } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { FONTS, MAX_FONT_SCALE, TEXT_VARIANTS } from '../theme/typography';

/** A borderless TextInput in the theme's font and colours. Its parent draws the focus state. */
export function AppTextInput({ style, ...inputProps }) {
  const { colors, isDark } = useTheme();
  const fontStyle = {
    color: colors.ink,
    fontFamily: FONTS.regular,
    fontSize: TEXT_VARIANTS.body.fontSize,
    outlineStyle: 'solid',
    outlineWidth: 0,
  };
  return (
    <TextInput
      placeholderTextColor={colors.muted}
      cursorColor={colors.primary}
      keyboardAppearance={isDark ? 'dark' : 'light'}
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[fontStyle, style]}
      {...inputProps}
    />
  );
}
