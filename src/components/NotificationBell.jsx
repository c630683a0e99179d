import { useNavigation } from '@react-navigation/native';
import Bell from 'lucide-react-native/icons/bell';
import { useCountUnreadNotificationsQuery } from '../api/notificationsApi';
import { useRefetchOnFocus } from '../hooks/useRefetchOnFocus';
import { IconButton } from './IconButton';

/** Shows the unread count and opens the inbox. */
export function NotificationBell() {
  const navigation = useNavigation();
  const { data, refetch } = useCountUnreadNotificationsQuery();
  useRefetchOnFocus(refetch);
  return (
    <IconButton
      icon={Bell}
      label="Notifications"
      variant="filled"
      count={data?.count}
      onPress={() => navigation.navigate('Notifications')}
    />
  );
}
