import { useId } from 'react';
import { View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';
import { useTheme } from '../context/ThemeContext';
import { GRADIENTS } from '../theme/colors';

/**
 * Fills its parent at 135°. Render it as the first child; a rounded parent needs `overflow-hidden`.
 * @param {{name?: 'brand'|'amber'|'blue'|'green'|'violet'}} props
 */
export function Gradient({ name = 'brand' }) {
  const { tw } = useTheme();
  const gradientId = useId();
  const stops = GRADIENTS[name];
  return (
    <View aria-hidden style={tw`absolute inset-0`}>
      <Svg
        width="100%"
        height="100%"
        viewBox="0 0 1 1"
        preserveAspectRatio="none"
      >
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
            {stops.map((color, index) => (
              <Stop
                key={color}
                offset={index / (stops.length - 1)}
                stopColor={color}
              />
            ))}
          </LinearGradient>
        </Defs>
        <Rect width="1" height="1" fill={`url(#${gradientId})`} />
      </Svg>
    </View>
  );
}
