import CloudOff from 'lucide-react-native/icons/cloud-off';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import { View } from 'react-native';
import { isUnreachable } from '../api/errors';
import { useTheme } from '../context/ThemeContext';
import { useAnnouncement } from '../hooks/useAnnouncement';
import { useIsOffline } from '../hooks/useIsOffline';
import { AppText } from './AppText';
import { Button } from './Button';
import { Icon } from './Icon';

function getMessage(isOffline, error) {
  if (isOffline) {
    return 'Offline – showing saved data';
  }
  if (!error) {
    return null;
  }
  return isUnreachable(error) ? error.reason : 'Could not refresh';
}

/**
 * Says that the content below may be out of date. Renders nothing while online without `error`.
 * @param {{error?: import('../api/errors').ApiError, isRetrying?: boolean, onRetry?: () => void}} props
 */
export function ConnectionBanner({ error, isRetrying, onRetry }) {
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const message = getMessage(isOffline, error);
  useAnnouncement(message);

  if (!message) {
    return null;
  }
  return (
    <View
      role="alert"
      style={tw`min-h-9 flex-row items-center justify-center gap-2 bg-amber-tint px-4`}
    >
      <Icon icon={isOffline ? WifiOff : CloudOff} tone="amber" size={16} />
      <AppText
        variant="caption"
        weight="semibold"
        tone="amber"
        style={tw.style('py-2', isOffline ? 'shrink' : 'flex-1')}
      >
        {message}
      </AppText>
      {!isOffline && (
        <Button
          label="Retry"
          variant="link"
          tone="amber"
          isLoading={isRetrying}
          onPress={() => onRetry()}
        />
      )}
    </View>
  );
}
