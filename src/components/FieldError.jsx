import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Icon } from './Icon';

/** @param {{message?: string|null}} props An empty message renders nothing. */
export function FieldError({ message, style }) {
  const { tw } = useTheme();
  useAnnouncement(message);
  if (!message) {
    return null;
  }
  return (
    <View role="alert" style={[tw`flex-row gap-1.5`, style]}>
      <Icon icon={CircleAlert} tone="red" size={16} style={tw`mt-px`} />
      <AppText variant="caption" tone="red" style={tw`shrink`}>
        {message}
      </AppText>
    </View>
  );
}
