import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/**
 * Centres itself in the free space of its parent.
 * @param {object} props
 * @param {import('react').ElementType} props.icon
 * @param {string} props.title
 * @param {string} [props.message]
 * @param {{label: string, onPress: () => void}} [props.action] Button props.
 */
export function EmptyState({ icon, title, message, action, style, children }) {
  const { tw } = useTheme();
  return (
    <View style={[tw`grow items-center justify-center gap-2 px-2 py-4`, style]}>
      <View
        style={tw`mb-1.5 h-30 w-30 items-center justify-center rounded-full bg-primary-tint/50`}
      >
        <View
          style={tw`h-21 w-21 items-center justify-center rounded-full bg-primary-tint`}
        >
          <Icon icon={icon} tone="primary" size={40} strokeWidth={1.75} />
        </View>
      </View>
      <AppText role="heading" variant="title" style={tw`text-center`}>
        {title}
      </AppText>
      {Boolean(message) && (
        <AppText tone="muted" style={tw`text-center`}>
          {message}
        </AppText>
      )}
      {action && (
        <Button {...action} style={[tw`mt-2.5 min-w-40`, action.style]} />
      )}
      {children}
    </View>
  );
}
