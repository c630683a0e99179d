import { nanoid } from '@reduxjs/toolkit';
import { Platform } from 'react-native';
import notifee, { AndroidImportance, EventType } from 'react-native-notify-kit';
import {
  checkNotifications,
  openSettings,
  requestNotifications,
  RESULTS,
} from 'react-native-permissions';

const ANDROID_13_API_LEVEL = 33;
const TOKEN_KEY = 'push:token';
const PERMISSION_REQUESTED_KEY = 'push:permissionRequested';

/** Buffers a press until the app has a listener, which is after a cold start has signed in. */
function createPressRelay() {
  let listener = null;
  let pendingTarget = null;
  let lastPressedId = null;

  function handlePress(notification) {
    // A cold start reports its press both as an event and as the initial notification.
    if (notification.id === lastPressedId) {
      return;
    }
    lastPressedId = notification.id;
    pendingTarget = { id: notification.id, ...notification.data };
    flushPendingTarget();
  }

  function flushPendingTarget() {
    if (listener && pendingTarget) {
      listener(pendingTarget);
      pendingTarget = null;
    }
  }

  async function handleEvent({ type, detail }) {
    if (type === EventType.PRESS) {
      handlePress(detail.notification);
    }
  }

  notifee.onBackgroundEvent(handleEvent);
  notifee.onForegroundEvent(handleEvent);
  notifee
    .getInitialNotification()
    .then(initial => initial && handlePress(initial.notification));

  return function subscribe(newListener) {
    listener = newListener;
    flushPendingTarget();
    return () => {
      listener = null;
    };
  };
}

async function showNotification({ id, title, body, orderId, reportId }) {
  const channelId = await notifee.createChannel({
    id: 'orders',
    name: 'Orders and reports',
    importance: AndroidImportance.HIGH,
    sound: 'default',
  });
  await notifee.displayNotification({
    id,
    title,
    // Android renders the body as HTML, and it contains a farm name.
    body: Platform.OS === 'android' ? escapeHtml(body) : body,
    data: reportId ? { orderId, reportId } : { orderId },
    android: { channelId, smallIcon: 'ic_notification' },
    ios: { sound: 'default' },
  });
}

function escapeHtml(text) {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;');
}

/**
 * @param {import('../context/ServicesContext').KeyValueStore} keyValueStore
 * @returns {import('../context/ServicesContext').PushService}
 */
export function createPushService(keyValueStore) {
  const messageListeners = new Set();

  async function permissionState() {
    const { status } = await checkNotifications();
    if (status === RESULTS.GRANTED || status === RESULTS.LIMITED) {
      return 'granted';
    }
    if (Platform.OS === 'android' && Platform.Version < ANDROID_13_API_LEVEL) {
      // These versions have no prompt: the user turned notifications off in Settings.
      return 'denied';
    }
    // Android reports DENIED both before the first request and after a refusal.
    const wasRequested = await keyValueStore.getItem(PERMISSION_REQUESTED_KEY);
    return status === RESULTS.DENIED && !wasRequested
      ? 'undetermined'
      : 'denied';
  }

  return {
    async register() {
      const token = (await keyValueStore.getItem(TOKEN_KEY)) ?? nanoid();
      await keyValueStore.setItem(TOKEN_KEY, token);
      return token;
    },
    onMessage(listener) {
      messageListeners.add(listener);
      return () => messageListeners.delete(listener);
    },
    deliverMessage(message) {
      messageListeners.forEach(listener => listener(message));
    },
    permissionState,
    async requestPermission() {
      await requestNotifications(['alert', 'sound']);
      await keyValueStore.setItem(PERMISSION_REQUESTED_KEY, 'true');
      return permissionState();
    },
    openSettings: () => openSettings('notifications'),
    showNotification,
    onNotificationPress: createPressRelay(),
    clearNotifications: () => notifee.cancelDisplayedNotifications(),
  };
}
