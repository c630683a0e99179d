import X from 'lucide-react-native/icons/x';
import { Modal, ScrollView, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { ToastHost } from '../context/ToastContext';
import { MAX_HEADER_FONT_SCALE } from '../theme/typography';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { SlideIn } from './SlideIn';

/**
 * Children are mounted only while the sheet is visible.
 * @param {object} props
 * @param {boolean} props.isVisible
 * @param {() => void} props.onClose Called by the close button, the backdrop and Android's back button.
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {import('react').ReactNode} [props.footer] Stays visible below the scrolling content.
 * @param {boolean} [props.isScrollable] Pass false when the children contain their own list.
 */
export function BottomSheet({
  isVisible,
  onClose,
  title,
  message,
  footer,
  isScrollable = true,
  children,
}) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  if (!isVisible) {
    return null;
  }

  const content = (
    <>
      {Boolean(message) && <AppText tone="muted">{message}</AppText>}
      {children}
    </>
  );

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      aria-label={title}
      onRequestClose={onClose}
    >
      <SlideIn style={tw`absolute inset-0 bg-black/50`} />
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-insets.bottom}
        style={tw`flex-1`}
      >
        {/* A responder instead of a Pressable, so the backdrop never takes focus. */}
        <View
          onStartShouldSetResponder={() => true}
          onResponderRelease={() => onClose()}
          style={[tw`grow`, { height: insets.top + 16 }]}
        />
        <SlideIn
          offsetY={80}
          onAccessibilityEscape={onClose}
          style={[
            tw`shrink rounded-t-3xl bg-card`,
            { paddingBottom: insets.bottom + 12 },
          ]}
        >
          <View
            style={tw`mt-2.5 h-1 w-11 self-center rounded-full bg-outline`}
          />
          <View style={tw`flex-row items-center gap-3 pb-1 pl-5 pr-4 pt-2`}>
            <AppText
              role="heading"
              variant="title"
              numberOfLines={3}
              maxFontSizeMultiplier={MAX_HEADER_FONT_SCALE}
              style={tw`flex-1`}
            >
              {title}
            </AppText>
            <IconButton
              icon={X}
              label="Close"
              variant="filled"
              iconSize={18}
              onPress={onClose}
            />
          </View>
          {isScrollable ? (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              style={tw`grow-0`}
              contentContainerStyle={tw`gap-3 px-5 py-1`}
            >
              {content}
            </ScrollView>
          ) : (
            <View style={tw`shrink gap-3 px-5 py-1`}>{content}</View>
          )}
          {footer && <View style={tw`gap-3 px-5 pt-2`}>{footer}</View>}
        </SlideIn>
      </KeyboardAvoidingView>
      <ToastHost />
    </Modal>
  );
}
