import { useEffect } from 'react';
import Animated, {
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

const TIMING = { duration: 200, easing: Easing.out(Easing.cubic) };

/**
 * Fades in and slides into position on mount. withTiming follows the reduce-motion setting.
 * @param {{offsetY?: number}} props `offsetY` is the initial translation. Other props go to the view.
 */
export function SlideIn({ offsetY = 0, style, ...viewProps }) {
  const progress = useSharedValue(0);
  useEffect(() => {
    progress.value = withTiming(1, TIMING);
  }, [progress]);
  const animatedStyle = useAnimatedStyle(() => ({
    opacity: progress.value,
    transform: [{ translateY: (1 - progress.value) * offsetY }],
  }));
  return <Animated.View style={[style, animatedStyle]} {...viewProps} />;
}
