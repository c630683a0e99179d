import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { useKeyboardBottomOffset } from '../hooks/useKeyboardBottomOffset';
import { ThemedRefreshControl } from './ThemedRefreshControl';

/**
 * The scrolling body of a Screen, with gutter 16 and gap 12. Other props go to ScrollView.
 * @param {{onRefresh?: () => void, isRefreshing?: boolean}} props `onRefresh` enables pull to refresh.
 */
export function ScrollScreen({
  onRefresh,
  isRefreshing = false,
  style,
  contentContainerStyle,
  ...scrollProps
}) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const bottomOffset = useKeyboardBottomOffset();
  return (
    <KeyboardAwareScrollView
      bottomOffset={bottomOffset}
      keyboardShouldPersistTaps="handled"
      style={[tw`flex-1`, style]}
      contentContainerStyle={[
        tw`grow gap-3 p-4`,
        { paddingBottom: insets.bottom + 16 },
        contentContainerStyle,
      ]}
      refreshControl={
        onRefresh && (
          <ThemedRefreshControl
            isRefreshing={isRefreshing}
            onRefresh={onRefresh}
          />
        )
      }
      {...scrollProps}
    />
  );
}
