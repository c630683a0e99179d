import { useUpdateNotificationSettingsMutation } from '../../api/meApi';
import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Divider } from '../../components/Divider';
import { SectionHeader } from '../../components/SectionHeader';
import { SwitchRow } from '../../components/SwitchRow';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';
import { PermissionPrompt } from '../Notifications/PermissionPrompt';
import { usePushPermission } from '../Notifications/usePushPermission';

const EMAIL_SUBTITLES = {
  client: 'New reports, orders to approve',
  vet: 'New reports, rejected orders',
};

export function NotificationSettings() {
  const { tw } = useTheme();
  const { role, alertsEnabled, emailsEnabled } = useAuth().user;
  const isOffline = useIsOffline();
  const permission = usePushPermission();
  const [updateSettings] = useMutationRunner(
    useUpdateNotificationSettingsMutation(),
  );

  return (
    <>
      <SectionHeader title="Notifications" />
      <PermissionPrompt permission={permission} />
      <Card style={tw`py-1`}>
        <SwitchRow
          title="Alerts"
          subtitle="While the app is running"
          value={alertsEnabled}
          isDisabled={isOffline}
          onValueChange={value =>
            updateSettings({ alertsEnabled: value, emailsEnabled })
          }
        />
        <Divider />
        <SwitchRow
          title="E-mails"
          subtitle={EMAIL_SUBTITLES[role]}
          value={emailsEnabled}
          isDisabled={isOffline}
          onValueChange={value =>
            updateSettings({ alertsEnabled, emailsEnabled: value })
          }
        />
      </Card>
      {isOffline && (
        <AppText variant="caption" tone="muted">
          Connect to the internet to change these.
        </AppText>
      )}
    </>
  );
}
