import Bell from 'lucide-react-native/icons/bell';
import { useListNotificationsInfiniteQuery } from '../../api/notificationsApi';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/PagedList';
import { Screen } from '../../components/Screen';
import { ScreenHeader } from '../../components/ScreenHeader';
import { useAuth } from '../../context/AuthContext';
import { useTheme } from '../../context/ThemeContext';
import { NotificationCard } from './NotificationCard';
import { PermissionPrompt } from './PermissionPrompt';
import { UnreadSummary } from './UnreadSummary';
import { useOpenNotification } from './useOpenNotification';
import { usePushPermission } from './usePushPermission';

const EMPTY_MESSAGES = {
  client:
    'We’ll tell you here when an order needs your approval, samples reach the lab or a report is ready.',
  vet: 'We’ll tell you here when your samples reach the lab or a client shares a report.',
};

function InboxHeader() {
  const { tw } = useTheme();
  const { user } = useAuth();
  const permission = usePushPermission();
  return (
    <>
      {user.alertsEnabled && permission.state === 'undetermined' && (
        <PermissionPrompt permission={permission} style={tw`mb-3`} />
      )}
      <UnreadSummary />
    </>
  );
}

export function NotificationsScreen({ navigation }) {
  const { user } = useAuth();
  const query = useListNotificationsInfiniteQuery();
  const openNotification = useOpenNotification();

  return (
    <Screen>
      <ScreenHeader title="Notifications" />
      <PagedList
        query={query}
        ListHeaderComponent={InboxHeader}
        empty={
          <EmptyState
            icon={Bell}
            title="No notifications yet"
            message={EMPTY_MESSAGES[user.role]}
            action={{
              label: 'View orders',
              variant: 'secondary',
              onPress: () => navigation.popTo('Tabs', { screen: 'Orders' }),
            }}
          />
        }
        renderItem={({ item }) => (
          <NotificationCard
            notification={item}
            onOpen={() => openNotification(item)}
            onShare={() => openNotification(item, { isSharing: true })}
          />
        )}
      />
    </Screen>
  );
}
