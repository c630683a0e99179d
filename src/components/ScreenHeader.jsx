import { NavigationContext } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import X from 'lucide-react-native/icons/x';
import { useContext } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { MAX_HEADER_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';

/**
 * The header of a stack screen, including the top inset.
 * @param {object} props
 * @param {string} props.title
 * @param {'back'|'close'|'none'} [props.leading]
 * @param {() => void} [props.onBack] Defaults to the navigator's goBack.
 * @param {import('react').ReactNode} [props.right]
 * @param {import('react').ReactNode} [props.children] Rendered below the title, inside the gutter.
 */
export function ScreenHeader({
  title,
  leading = 'back',
  onBack,
  right,
  children,
}) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useContext(NavigationContext);
  const isClose = leading === 'close';
  return (
    <View
      style={[tw`border-b border-border bg-card`, { paddingTop: insets.top }]}
    >
      <View style={tw`min-h-12 flex-row items-center px-1`}>
        <View style={tw`min-w-14 flex-1 items-start`}>
          {leading !== 'none' && (
            <IconButton
              icon={isClose ? X : ChevronLeft}
              label={isClose ? 'Close' : 'Back'}
              size={48}
              iconSize={24}
              onPress={() => (onBack ? onBack() : navigation.goBack())}
            />
          )}
        </View>
        <AppText
          role="heading"
          variant="heading"
          weight="semibold"
          numberOfLines={1}
          maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
          style={tw`max-w-3/5 shrink text-center`}
        >
          {title}
        </AppText>
        <View style={tw`min-w-14 flex-1 flex-row items-center justify-end`}>
          {right}
        </View>
      </View>
      {children && <View style={tw`gap-3 px-4 pb-3`}>{children}</View>}
    </View>
  );
}
