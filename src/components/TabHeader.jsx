import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { MAX_HEADER_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';

/**
 * The header of a tab's root screen, including the top inset.
 * @param {object} props
 * @param {import('react').ReactNode} props.title A string is shown as the large title.
 * @param {import('react').ReactNode} [props.right]
 * @param {import('react').ReactNode} [props.children] Rendered below the title, inside the gutter.
 */
export function TabHeader({ title, right, children }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        tw`gap-3 border-b border-border bg-card px-4 pb-3`,
        { paddingTop: insets.top + 6 },
      ]}
    >
      <View style={tw`min-h-11 flex-row items-center gap-3`}>
        <View style={tw`flex-1`}>
          {typeof title === 'string' ? (
            <AppText
              role="heading"
              variant="display"
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
            >
              {title}
            </AppText>
          ) : (
            title
          )}
        </View>
        {right && (
          <View style={tw`max-w-3/5 flex-row items-center gap-2`}>{right}</View>
        )}
      </View>
      {children}
    </View>
  );
}
