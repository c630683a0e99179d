import { View } from 'react-native';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

/**
 * A tinted inline banner. The message of a red notice is announced.
 * @param {object} props
 * @param {string} [props.message]
 * @param {string} [props.title]
 * @param {'primary'|'amber'|'blue'|'green'|'red'|'violet'|'muted'} [props.tone]
 * @param {import('react').ElementType} [props.icon]
 * @param {{label: string, onPress: () => void}} [props.action] Button props.
 */
export function Notice({
  message,
  title,
  tone = 'primary',
  icon,
  action,
  style,
  children,
}) {
  const { tw } = useTheme();
  const isError = tone === 'red';
  useAnnouncement(isError ? message : null);
  return (
    <View
      role={isError ? 'alert' : undefined}
      style={[
        tw`flex-row gap-2.5 rounded-2xl bg-${tone}-tint px-4 py-3.5`,
        style,
      ]}
    >
      {icon && <Icon icon={icon} tone={tone} />}
      <View style={tw`flex-1 gap-1`}>
        {Boolean(title) && (
          <AppText weight="semibold" tone={tone}>
            {title}
          </AppText>
        )}
        {Boolean(message) && <AppText>{message}</AppText>}
        {children}
        {action && (
          <Button
            variant="link"
            tone={tone}
            style={tw`-mb-2.5 -mt-1 self-start`}
            {...action}
          />
        )}
      </View>
    </View>
  );
}
