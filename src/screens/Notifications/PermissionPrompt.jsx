import BellOff from 'lucide-react-native/icons/bell-off';
import BellRing from 'lucide-react-native/icons/bell-ring';
import { Notice } from '../../components/Notice';

/** @param {{permission: ReturnType<typeof import('./usePushPermission').usePushPermission>}} props */
export function PermissionPrompt({ permission, style }) {
  if (permission.state === 'denied') {
    return (
      <Notice
        tone="amber"
        icon={BellOff}
        title="Notifications are off"
        message="Enable notifications for Zebu Lab in your phone’s settings. Your inbox still works."
        action={{ label: 'Open settings', onPress: permission.openSettings }}
        style={style}
      />
    );
  }
  if (permission.state === 'undetermined') {
    return (
      <Notice
        icon={BellRing}
        title="Hear from the lab sooner"
        message="Get an alert when samples arrive or a report is ready."
        action={{ label: 'Enable notifications', onPress: permission.request }}
        style={style}
      />
    );
  }
  return null;
}
