import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/**
 * A decorative Lucide icon in a theme colour.
 * @param {object} props
 * @param {import('react').ElementType} props.icon
 * @param {string} [props.tone] A key of `colors`.
 * @param {number} [props.size]
 */
export function Icon({
  icon: Glyph,
  tone = 'ink',
  size = 20,
  strokeWidth = 2,
  style,
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden style={style}>
      <Glyph color={colors[tone]} size={size} strokeWidth={strokeWidth} />
    </View>
  );
}
