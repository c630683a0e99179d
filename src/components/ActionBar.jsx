import { Children } from 'react';
import { View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useActionBar } from '../context/ActionBarContext';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';

/**
 * The footer of a stack screen. Its children share one row, and wrap when they do not fit.
 * @param {object} props
 * @param {import('react').ReactNode} [props.note] A summary, or why the action is disabled; shown before the buttons.
 * @param {import('react').ReactNode} props.children Buttons, the primary one last.
 */
export function ActionBar({ note, children }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  const { setHeight } = useActionBar();
  const buttons = Children.toArray(children);
  return (
    <KeyboardStickyView offset={{ opened: insets.bottom }}>
      <View
        onLayout={({ nativeEvent }) =>
          setHeight(nativeEvent.layout.height - insets.bottom)
        }
        style={[
          tw`flex-row flex-wrap items-center gap-3 border-t border-border bg-card px-4 pt-3`,
          { paddingBottom: insets.bottom + 12 },
        ]}
      >
        {Boolean(note) && (
          <View style={buttons.length > 1 ? tw`w-full` : tw`grow basis-2/5`}>
            {typeof note === 'string' ? (
              <AppText variant="caption" tone="muted">
                {note}
              </AppText>
            ) : (
              note
            )}
          </View>
        )}
        {buttons.map(button => (
          <View key={button.key} style={tw`max-w-full grow`}>
            {button}
          </View>
        ))}
      </View>
    </KeyboardStickyView>
  );
}
