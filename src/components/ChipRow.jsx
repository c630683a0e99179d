import { Children, useEffect, useRef, useState } from 'react';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { useTheme } from '../context/ThemeContext';

function ScrollingChipRow({ style, children }) {
  const { tw } = useTheme();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef(null);
  const contentRef = useRef(null);
  const selectedChipRef = useRef(null);
  const [viewportWidth, setViewportWidth] = useState(0);
  const chips = Children.toArray(children);
  const selectedKey = chips.find(chip => chip.props.isSelected)?.key;

  // The scroll view clamps the offset that centres the chip to its content.
  useEffect(() => {
    if (viewportWidth === 0) {
      return;
    }
    selectedChipRef.current?.measureLayout(contentRef.current, (x, _y, width) =>
      scrollViewRef.current?.scrollTo({
        x: x + (width - viewportWidth) / 2,
        animated: !isMotionReduced,
      }),
    );
  }, [selectedKey, viewportWidth, isMotionReduced]);

  return (
    <ScrollView
      ref={scrollViewRef}
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      onLayout={({ nativeEvent }) => setViewportWidth(nativeEvent.layout.width)}
      style={[tw`-mx-4 -my-1.5 shrink-0 grow-0`, style]}
    >
      <View ref={contentRef} style={tw`flex-row gap-2 px-4`}>
        {chips.map(chip => (
          <View
            key={chip.key}
            ref={chip.key === selectedKey ? selectedChipRef : null}
          >
            {chip}
          </View>
        ))}
      </View>
    </ScrollView>
  );
}

/**
 * A row of Chips that wraps with `isWrapping`. Otherwise it scrolls through its
 * parent's 16 gutter, and brings the selected Chip into view.
 * @param {{isWrapping?: boolean, children: import('react').ReactNode}} props
 */
export function ChipRow({ isWrapping = false, style, children }) {
  const { tw } = useTheme();
  return isWrapping ? (
    <View style={[tw`-my-1.5 flex-row flex-wrap gap-x-2`, style]}>
      {children}
    </View>
  ) : (
    <ScrollingChipRow style={style}>{children}</ScrollingChipRow>
  );
}
