import { Image, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  clamp,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';
import { useTheme } from '../../context/ThemeContext';

const MAX_SCALE = 6;
const DOUBLE_TAP_SCALE = 3;

/** Limits `offset` so that the image, `imageLength` long when scaled, leaves no gap that it could fill. */
function clampOffset(offset, imageLength, frameLength) {
  'worklet';
  const limit = Math.max(0, imageLength - frameLength) / 2;
  return clamp(offset, -limit, limit);
}

/** Fits an image of `size` pixels to its frame. A pinch or double tap zooms, and a drag pans. */
export function ZoomableImage({ uri, size, label, onError }) {
  const { tw } = useTheme();
  const frame = useSharedValue({ width: 0, height: 0 });
  const scale = useSharedValue(1);
  const offsetX = useSharedValue(0);
  const offsetY = useSharedValue(0);

  function clampPosition(x, y, nextScale) {
    'worklet';
    const { width, height } = frame.get();
    const ratio =
      nextScale * Math.min(width / size.width, height / size.height);
    return {
      x: clampOffset(x, size.width * ratio, width),
      y: clampOffset(y, size.height * ratio, height),
    };
  }

  /** Returns the offsets that keep the frame's point (`focalX`, `focalY`) still at `nextScale`. */
  function getZoomPosition(nextScale, focalX, focalY) {
    'worklet';
    const factor = nextScale / scale.get();
    const x = focalX - frame.get().width / 2;
    const y = focalY - frame.get().height / 2;
    return clampPosition(
      x + (offsetX.get() - x) * factor,
      y + (offsetY.get() - y) * factor,
      nextScale,
    );
  }

  const pinch = Gesture.Pinch().onChange(({ scaleChange, focalX, focalY }) => {
    const nextScale = clamp(scale.get() * scaleChange, 1, MAX_SCALE);
    const { x, y } = getZoomPosition(nextScale, focalX, focalY);
    scale.set(nextScale);
    offsetX.set(x);
    offsetY.set(y);
  });
  const pan = Gesture.Pan()
    .averageTouches(true)
    .onChange(({ changeX, changeY }) => {
      const { x, y } = clampPosition(
        offsetX.get() + changeX,
        offsetY.get() + changeY,
        scale.get(),
      );
      offsetX.set(x);
      offsetY.set(y);
    });
  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(event => {
      const nextScale = scale.get() > 1 ? 1 : DOUBLE_TAP_SCALE;
      const { x, y } = getZoomPosition(nextScale, event.x, event.y);
      scale.set(withTiming(nextScale));
      offsetX.set(withTiming(x));
      offsetY.set(withTiming(y));
    });

  const transformStyle = useAnimatedStyle(() => ({
    transform: [
      { translateX: offsetX.get() },
      { translateY: offsetY.get() },
      { scale: scale.get() },
    ],
  }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View
        collapsable={false}
        style={tw`flex-1 overflow-hidden`}
        onLayout={event => frame.set(event.nativeEvent.layout)}
      >
        <Animated.View style={[tw`flex-1`, transformStyle]}>
          <Image
            accessible
            role="img"
            aria-label={label}
            source={{ uri }}
            resizeMode="contain"
            // Android otherwise decodes a local file at the frame's size, which blurs a zoom.
            resizeMethod="scale"
            onError={onError}
            style={tw`h-full w-full`}
          />
        </Animated.View>
      </View>
    </GestureDetector>
  );
}
