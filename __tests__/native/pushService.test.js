import { Platform } from 'react-native';
import notifee, { EventType } from 'react-native-notify-kit';
import { checkNotifications } from 'react-native-permissions';
import { FakeKeyValueStore } from '../../dev/testing/fakeServices';
import { SAMPLES_NOTIFICATION } from '../../dev/testing/notificationFixtures';
import { createPushService } from '../../src/native/pushService';

jest.mock('react-native-notify-kit', () => ({
  __esModule: true,
  ...jest.requireActual('react-native-notify-kit/src/types/Notification'),
  ...jest.requireActual(
    'react-native-notify-kit/src/types/NotificationAndroid',
  ),
  default: {
    onBackgroundEvent: jest.fn(),
    onForegroundEvent: jest.fn(),
    getInitialNotification: jest.fn(async () => null),
    createChannel: async ({ id }) => id,
    displayNotification: jest.fn(),
  },
}));
jest.mock('react-native-permissions', () => ({
  RESULTS: { GRANTED: 'granted', LIMITED: 'limited', DENIED: 'denied' },
  checkNotifications: jest.fn(),
  requestNotifications: jest.fn(),
}));

const { id, orderId } = SAMPLES_NOTIFICATION;
const notification = { id, data: { orderId } };

const createService = () => createPushService(new FakeKeyValueStore());

function emitBackgroundEvent(type) {
  const [handleEvent] = notifee.onBackgroundEvent.mock.lastCall;
  return handleEvent({ type, detail: { notification } });
}

it('keeps the token across launches', async () => {
  const keyValueStore = new FakeKeyValueStore();
  const token = await createPushService(keyValueStore).register();
  expect(await createPushService(keyValueStore).register()).toBe(token);
});

it.each([
  ['granted', 'granted'],
  ['denied', 'undetermined'],
  ['blocked', 'denied'],
])('maps the status %s to %s', async (status, expectedState) => {
  checkNotifications.mockResolvedValue({ status });
  expect(await createService().permissionState()).toBe(expectedState);
});

it('reports denied after a refused request on Android', async () => {
  checkNotifications.mockResolvedValue({ status: 'denied' });
  expect(await createService().requestPermission()).toBe('denied');
});

it.each([
  [32, 'denied'],
  [33, 'undetermined'],
])(
  'reads disabled notifications at Android API level %i as %s',
  async (apiLevel, expectedState) => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');
    const version = jest
      .spyOn(Platform, 'Version', 'get')
      .mockReturnValue(apiLevel);
    checkNotifications.mockResolvedValue({ status: 'denied' });

    const state = await createService().permissionState();
    platform.restore();
    version.mockRestore();

    expect(state).toBe(expectedState);
  },
);

it('escapes the body on Android', async () => {
  const platform = jest.replaceProperty(Platform, 'OS', 'android');
  await createService().showNotification({
    ...SAMPLES_NOTIFICATION,
    body: '<Top> & Low',
  });
  platform.restore();
  expect(notifee.displayNotification.mock.lastCall[0].body).toBe(
    '&lt;Top> &amp; Low',
  );
});

it('replays the press of a cold start once', async () => {
  notifee.getInitialNotification.mockResolvedValueOnce({ notification });
  const pushService = createService();
  await jest.runAllTimersAsync();
  const listener = jest.fn();
  pushService.onNotificationPress(listener);
  await emitBackgroundEvent(EventType.PRESS);
  expect(listener.mock.calls).toEqual([[{ id, orderId }]]);
});

it.each([
  ['PRESS', 1],
  ['DISMISSED', 0],
])('on %s, calls the press listener %i times', async (type, expectedCount) => {
  const listener = jest.fn();
  createService().onNotificationPress(listener);
  await emitBackgroundEvent(EventType[type]);
  expect(listener).toHaveBeenCalledTimes(expectedCount);
});
