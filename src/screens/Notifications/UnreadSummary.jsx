import {
  useCountUnreadNotificationsQuery,
  useMarkAllNotificationsReadMutation,
} from '../../api/notificationsApi';
import { SectionHeader } from '../../components/SectionHeader';
import { useTheme } from '../../context/ThemeContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useMutationRunner } from '../../hooks/useMutationRunner';

// The server stops counting at 100.
const MAX_EXACT_COUNT = 99;

function formatUnreadCount(count) {
  if (count === 0) {
    return 'All read';
  }
  return `${count > MAX_EXACT_COUNT ? `${MAX_EXACT_COUNT}+` : count} unread`;
}

export function UnreadSummary() {
  const { tw } = useTheme();
  const isOffline = useIsOffline();
  const { data } = useCountUnreadNotificationsQuery();
  const [markAllRead, { isLoading }] = useMutationRunner(
    useMarkAllNotificationsReadMutation(),
  );

  if (!data) {
    return null;
  }
  return (
    <SectionHeader
      title={formatUnreadCount(data.count)}
      action={
        data.count > 0 && {
          label: 'Mark all read',
          isLoading,
          isDisabled: isOffline,
          onPress: () => markAllRead(),
        }
      }
      style={tw`mb-1`}
    />
  );
}
