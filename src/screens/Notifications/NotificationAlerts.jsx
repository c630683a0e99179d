import { addListener } from '@reduxjs/toolkit';
import { useEffect } from 'react';
import { AppState } from 'react-native';
import { useDispatch } from 'react-redux';
import { liveEventReceived } from '../../api/liveEvents';
import { useSavePushTokenMutation } from '../../api/meApi';
import { notificationsApi } from '../../api/notificationsApi';
import { orderSubmissionApi } from '../../api/orderSubmissionApi';
import { useAuth } from '../../context/AuthContext';
import { useServices } from '../../context/ServicesContext';
import { useToast } from '../../context/ToastContext';
import { useIsOffline } from '../../hooks/useIsOffline';
import { preventCodeBreaks } from '../../utils/text';
import { useOpenNotification } from './useOpenNotification';

function usePushRegistration(pushService) {
  const isOffline = useIsOffline();
  const [savePushToken] = useSavePushTokenMutation();

  useEffect(() => {
    if (!isOffline) {
      pushService.register().then(savePushToken);
    }
  }, [isOffline, pushService, savePushToken]);
}

/** Fetches each notification that the WebSocket announces, and delivers it to `pushService`. */
function useLiveMessages(pushService) {
  const dispatch = useDispatch();

  useEffect(() => {
    async function deliverNotification({ payload: event }) {
      if (event.type !== 'notification_created') {
        return;
      }
      const { data } = await dispatch(
        notificationsApi.endpoints.getNotification.initiate(
          event.notificationId,
          { subscribe: false },
        ),
      );
      if (data && !data.read) {
        pushService.deliverMessage(data);
      }
    }
    return dispatch(
      addListener({
        actionCreator: liveEventReceived,
        effect: deliverNotification,
      }),
    );
  }, [dispatch, pushService]);
}

/** Requests the permission after an order is sent, when the user has an update to wait for. */
function usePermissionRequest(pushService, alertsEnabled) {
  const dispatch = useDispatch();

  useEffect(
    () =>
      dispatch(
        addListener({
          matcher: orderSubmissionApi.endpoints.submitOrder.matchFulfilled,
          async effect() {
            const permission = await pushService.permissionState();
            if (alertsEnabled && permission === 'undetermined') {
              await pushService.requestPermission();
            }
          },
        }),
      ),
    [alertsEnabled, dispatch, pushService],
  );
}

/** Connects the PushService to a signed-in customer's screens. Renders nothing. */
export function NotificationAlerts() {
  const { pushService } = useServices();
  const { user } = useAuth();
  const { showToast } = useToast();
  const openNotification = useOpenNotification();
  usePushRegistration(pushService);
  useLiveMessages(pushService);
  usePermissionRequest(pushService, user.alertsEnabled);

  useEffect(
    () => pushService.onNotificationPress(openNotification),
    [openNotification, pushService],
  );

  useEffect(() => {
    if (!user.alertsEnabled) {
      return undefined;
    }
    return pushService.onMessage(async message => {
      if (AppState.currentState === 'active') {
        showToast({
          message: preventCodeBreaks(message.body),
          action: { label: 'View', onPress: () => openNotification(message) },
        });
      } else if ((await pushService.permissionState()) === 'granted') {
        await pushService.showNotification(message);
      }
    });
  }, [openNotification, pushService, showToast, user.alertsEnabled]);

  return null;
}
