import { StackActions, useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';
import { useMarkNotificationReadMutation } from '../../api/notificationsApi';

/**
 * Returns a function that marks a notification read and opens its report, or
 * its order if it has no report. Its `reportParams` go to the `Report` route.
 */
export function useOpenNotification() {
  const navigation = useNavigation();
  const [markRead] = useMarkNotificationReadMutation();

  return useCallback(
    ({ id, read, orderId, reportId }, reportParams) => {
      if (!read) {
        markRead(id);
      }
      // `push` keeps the state of an open order or report out of the new one.
      navigation.dispatch(
        reportId
          ? StackActions.push('Report', { reportId, ...reportParams })
          : StackActions.push('OrderDetail', { orderId }),
      );
    },
    [markRead, navigation],
  );
}
