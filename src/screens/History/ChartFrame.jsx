import { useState } from 'react';
import { View } from 'react-native';
import Svg, { Text } from 'react-native-svg';
import { useTheme } from '../../context/ThemeContext';
import { FONTS } from '../../theme/typography';

// Used until the first layout.
const INITIAL_WIDTH = 280;

/** Returns the width of the view that receives the returned `onLayout`. */
export function useChartWidth() {
  const [width, setWidth] = useState(INITIAL_WIDTH);
  // A screen that is covered by another one can report a width of 0.
  return [width, event => setWidth(event.nativeEvent.layout.width || width)];
}

/** An SVG that assistive technology reads as one image, described by `label`. */
export function ChartFrame({ label, height, onLayout, children }) {
  return (
    <View accessible role="img" aria-label={label} onLayout={onLayout}>
      <Svg width="100%" height={height}>
        {children}
      </Svg>
    </View>
  );
}

/** Draws the result of `positionLabels`. */
export function ChartLabels({ labels, isEmphasized = false }) {
  const { colors } = useTheme();
  return labels.map(({ text, x, y }) => (
    <Text
      key={`${x}/${y}`}
      x={x}
      y={y}
      textAnchor="middle"
      fontSize={12}
      fontFamily={isEmphasized ? FONTS.bold : FONTS.regular}
      fill={isEmphasized ? colors.ink : colors.muted}
    >
      {text}
    </Text>
  ));
}
