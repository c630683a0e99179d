import { View } from 'react-native';
import Svg from 'react-native-svg';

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
