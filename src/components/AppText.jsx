import { Text } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { FONTS, MAX_FONT_SCALE, TEXT_VARIANTS } from '../theme/typography';

function getFontFamily(weight, isMono) {
  if (!isMono) {
    return FONTS[weight];
  }
  return weight === 'semibold' || weight === 'bold'
    ? FONTS.monoSemibold
    : FONTS.mono;
}

function containsDigit(children) {
  return /\d/.test(String(children));
}

/**
 * Set the weight with `weight`, never with a `font-*` class. Other props go to Text.
 * @param {object} props
 * @param {'display'|'title'|'heading'|'body'|'caption'|'badge'|'overline'} [props.variant]
 * @param {'regular'|'medium'|'semibold'|'bold'} [props.weight] Defaults to the variant's weight.
 * @param {string} [props.tone] A key of `colors`, such as 'muted', 'red' or 'white'.
 * @param {boolean} [props.isMono] For order and sample codes.
 */
export function AppText({
  variant = 'body',
  weight,
  tone = variant === 'overline' ? 'muted' : 'ink',
  isMono = false,
  style,
  ...textProps
}) {
  const { colors } = useTheme();
  const { weight: variantWeight, ...metrics } = TEXT_VARIANTS[variant];
  const fontStyle = {
    color: colors[tone],
    fontFamily: getFontFamily(weight ?? variantWeight, isMono),
    // Inter's tabular set also widens hyphens, so text without digits omits it.
    fontVariant: containsDigit(textProps.children)
      ? ['tabular-nums']
      : undefined,
  };
  return (
    <Text
      maxFontSizeMultiplier={MAX_FONT_SCALE}
      style={[metrics, fontStyle, style]}
      {...textProps}
    />
  );
}
