import { ScrollView, View } from 'react-native';
import { useTheme } from '../context/ThemeContext';

/**
 * A row of Chips that scrolls through its parent's 16 gutter, or wraps with `isWrapping`.
 * @param {{isWrapping?: boolean, children: import('react').ReactNode}} props
 */
export function ChipRow({ isWrapping = false, style, children }) {
  const { tw } = useTheme();
  if (isWrapping) {
    return (
      <View style={[tw`-my-1 flex-row flex-wrap gap-x-2`, style]}>
        {children}
      </View>
    );
  }
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={[tw`-mx-4 -my-1 shrink-0 grow-0`, style]}
      contentContainerStyle={tw`gap-2 px-4`}
    >
      {children}
    </ScrollView>
  );
}
