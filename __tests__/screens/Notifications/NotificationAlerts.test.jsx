import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { Provider } from 'react-redux';
import { FakePushService } from '../../../dev/FakePushService';
import { CLIENT, LAB_USER } from '../../../dev/testing/accountFixtures';
import {
  flushRequests,
  pressControl,
  startApp,
} from '../../../dev/testing/appDriver';
import { FakeApi } from '../../../dev/testing/FakeApi';
import {
  REPORT_NOTIFICATION,
  SAMPLES_NOTIFICATION,
} from '../../../dev/testing/notificationFixtures';
import { liveEventReceived } from '../../../src/api/liveEvents';
import { orderSubmissionApi } from '../../../src/api/orderSubmissionApi';

const { id, orderId, orderCode } = SAMPLES_NOTIFICATION;
const TOAST_TEXT =
  'Samples of ZL\u20112027\u2011000123 from Millbrook Dairy are at the lab.';
const SUBMITTED_ORDER = {
  id: orderId,
  code: orderCode,
  status: 'pending',
  isJoint: false,
  samples: [],
};
let api;

beforeEach(() => {
  AppState.currentState = 'active';
  api = new FakeApi().respond(`GET /notifications/${id}`, SAMPLES_NOTIFICATION);
});

async function dispatchAction(action) {
  const { store } = screen.UNSAFE_getByType(Provider).props;
  act(() => {
    store.dispatch(action);
  });
  await flushRequests();
}

function receiveNotification() {
  return dispatchAction(
    liveEventReceived({ type: 'notification_created', notificationId: id }),
  );
}

it('saves the push token of a customer', async () => {
  await startApp({ api, user: CLIENT });
  expect(api.getRequests('PUT /me/push-token')).toMatchObject([
    { body: { pushToken: 'fake-push-token' } },
  ]);
});

it('saves no push token for lab staff', async () => {
  await startApp({ api, user: LAB_USER });
  expect(api.getRequests('PUT /me/push-token')).toEqual([]);
});

it('does not request the permission at launch', async () => {
  const pushService = new FakePushService({ permission: 'undetermined' });
  await startApp({ api, user: CLIENT, pushService });
  expect(pushService.permission).toBe('undetermined');
});

it('requests the permission after an order is sent', async () => {
  const pushService = new FakePushService({ permission: 'undetermined' });
  api.respond('POST /orders', SUBMITTED_ORDER);
  await startApp({ api, user: CLIENT, pushService });
  await dispatchAction(orderSubmissionApi.endpoints.submitOrder.initiate({}));
  expect(pushService.permission).toBe('granted');
});

it('shows a toast that opens the order in the foreground', async () => {
  await startApp({ api, user: CLIENT });
  await receiveNotification();
  expect(screen.getByText(TOAST_TEXT)).toBeOnTheScreen();
  await pressControl('View');
  expect(api.getRequests(`GET /orders/${orderId}`)).toHaveLength(1);
});

it('shows no toast when alerts are off', async () => {
  await startApp({ api, user: { ...CLIENT, alertsEnabled: false } });
  await receiveNotification();
  expect(screen.queryByText(TOAST_TEXT)).not.toBeOnTheScreen();
});

it.each([
  ['granted', [SAMPLES_NOTIFICATION]],
  ['denied', []],
])(
  'in the background, follows the permission %s',
  async (permission, expected) => {
    const pushService = new FakePushService({ permission });
    await startApp({ api, user: CLIENT, pushService });
    AppState.currentState = 'background';
    await receiveNotification();
    expect(pushService.displayedNotifications).toEqual(expected);
  },
);

it('opens the report of the notification that launched the app', async () => {
  const pushService = new FakePushService({
    pendingPress: REPORT_NOTIFICATION,
  });
  await startApp({ api, user: CLIENT, pushService });
  await flushRequests();
  expect(
    api.getRequests(`GET /reports/${REPORT_NOTIFICATION.reportId}`),
  ).toHaveLength(1);
});

it('clears displayed notifications on sign-out', async () => {
  const { pushService } = await startApp({ api, user: CLIENT });
  await pushService.showNotification(SAMPLES_NOTIFICATION);
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
  expect(pushService.displayedNotifications).toEqual([]);
});
