import CircleAlert from 'lucide-react-native/icons/circle-alert';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Info from 'lucide-react-native/icons/info';
import X from 'lucide-react-native/icons/x';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { SlideIn } from './SlideIn';

const APPEARANCES = {
  success: { icon: CircleCheck, tone: 'green' },
  error: { icon: CircleAlert, tone: 'red' },
  info: { icon: Info, tone: 'primary' },
};

/** @param {{toast: import('../context/ToastContext').ToastOptions, onHide: () => void}} props */
export function Toast({ toast: { message, tone = 'info', action }, onHide }) {
  const { tw } = useTheme();
  const insets = useSafeAreaInsets();
  useAnnouncement(message);

  function handleActionPress() {
    onHide();
    action.onPress();
  }

  return (
    <SlideIn
      offsetY={-24}
      style={[tw`absolute left-4 right-4 z-50`, { top: insets.top + 8 }]}
    >
      <View
        role="alert"
        style={tw`flex-row items-center gap-2.5 rounded-2xl border border-outline bg-card py-1.5 pl-4 pr-1 shadow-lg`}
      >
        <Icon {...APPEARANCES[tone]} size={22} />
        <AppText weight="medium" style={tw`flex-1 py-1`}>
          {message}
        </AppText>
        {action && (
          <Button
            variant="link"
            label={action.label}
            onPress={handleActionPress}
          />
        )}
        <IconButton
          icon={X}
          label="Dismiss"
          tone="muted"
          iconSize={18}
          onPress={onHide}
        />
      </View>
    </SlideIn>
  );
}
