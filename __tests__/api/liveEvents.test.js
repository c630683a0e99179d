import { AppState } from 'react-native';
import { createSignedInStore } from '../../dev/testing/createSignedInStore';
import { FakeApi } from '../../dev/testing/FakeApi';
import { FakeWebSocket } from '../../dev/testing/FakeWebSocket';
import { authApi } from '../../src/api/authApi';
import { baseApi, LIST_ID } from '../../src/api/baseApi';
import { subscribeToLiveEvents } from '../../src/api/liveEvents';
import {
  selectHasSessionExpired,
  signedOut,
} from '../../src/store/sessionSlice';

const ORDER_ID = '11111111-1111-4111-8111-111111111111';
const OTHER_ORDER_ID = '22222222-2222-4222-8222-222222222222';
const ORDER_CHANGED = { type: 'order_changed', orderId: ORDER_ID };
const TAGS = {
  order: { type: 'Order', id: ORDER_ID },
  otherOrder: { type: 'Order', id: OTHER_ORDER_ID },
  orders: { type: 'Order', id: LIST_ID },
  reports: { type: 'Report', id: LIST_ID },
  links: 'VetLink',
  notifications: 'Notification',
  catalogue: 'Catalogue',
};

let api, store, unsubscribe, fetchedNames;

const { getTagged } = baseApi.injectEndpoints({
  endpoints: build => ({
    getTagged: build.query({
      queryFn(name) {
        fetchedNames.push(name);
        return { data: name };
      },
      providesTags: name => [TAGS[name]],
    }),
  }),
}).endpoints;

const advanceTime = duration => jest.advanceTimersByTimeAsync(duration);
const getSocket = FakeWebSocket.getLatest;

function emitAppStates(...appStates) {
  const [, listener] = AppState.addEventListener.mock.lastCall;
  appStates.forEach(appState => listener(appState));
}

/** Drops the connection, and returns the milliseconds until the next attempt. */
async function measureBackoff() {
  const socket = getSocket();
  const startTime = Date.now();
  socket.dropConnection();
  while (getSocket() === socket) {
    await advanceTime(250);
  }
  return Date.now() - startTime;
}

beforeEach(async () => {
  FakeWebSocket.instances = [];
  fetchedNames = [];
  api = new FakeApi();
  ({ store } = await createSignedInStore(api));
  Object.keys(TAGS).forEach(name => store.dispatch(getTagged.initiate(name)));
  unsubscribe = store.dispatch(subscribeToLiveEvents('first-token'));
  getSocket().acceptConnection();
  await advanceTime(5000);
  fetchedNames = [];
});

afterEach(() => unsubscribe());

describe('connection', () => {
  let random;
  beforeEach(() => {
    random = jest.spyOn(Math, 'random');
  });
  afterEach(() => random.mockRestore());

  test('sends the token as the first message, not in the URL', () => {
    expect(getSocket()).toMatchObject({
      url: 'wss://api.example.com/events',
      sentMessages: [{ token: 'first-token' }],
    });
  });

  test.each([
    [0, [500, 1000, 2000, 4000, 8000, 15000, 15000]],
    [1, [1000, 2000, 4000, 8000, 16000, 30000, 30000]],
  ])(
    'doubles the backoff up to a limit with jitter %d',
    async (jitter, expected) => {
      random.mockReturnValue(jitter);
      const backoffs = [];

      while (backoffs.length < expected.length) {
        backoffs.push(await measureBackoff());
      }

      expect(backoffs).toEqual(expected);
    },
  );

  test('resets the backoff after a successful connection', async () => {
    await measureBackoff();
    await measureBackoff();

    getSocket().acceptConnection();

    expect(await measureBackoff()).toBeLessThanOrEqual(1000);
  });

  test('replaces a socket that never becomes ready', async () => {
    await measureBackoff();
    const unansweredSocket = getSocket();

    await advanceTime(17000);

    expect(unansweredSocket.isClosed).toBe(true);
    expect(getSocket().isClosed).toBe(false);
  });

  test('replaces a ready socket that stops receiving', async () => {
    await advanceTime(57000);

    expect(FakeWebSocket.instances).toMatchObject([
      { isClosed: true },
      { isClosed: false },
    ]);
  });

  test('keeps a socket that receives heartbeats', async () => {
    for (let index = 0; index < 5; index += 1) {
      await advanceTime(25000);
      getSocket().emitEvent({ type: 'heartbeat' });
    }

    expect(FakeWebSocket.instances).toMatchObject([{ isClosed: false }]);
  });

  test('reconnects at once on foreground', () => {
    emitAppStates('background', 'active');

    expect(FakeWebSocket.instances).toMatchObject([
      { isClosed: true },
      { isClosed: false },
    ]);
  });

  test('keeps the socket after a system dialog', () => {
    emitAppStates('inactive', 'active');

    expect(FakeWebSocket.instances).toMatchObject([{ isClosed: false }]);
  });

  test('stays closed after unsubscribing', async () => {
    unsubscribe();
    await advanceTime(60000);

    expect(FakeWebSocket.instances).toMatchObject([{ isClosed: true }]);
  });

  test('expires the session on close code 4401, without reconnecting', async () => {
    getSocket().dropConnection(4401);
    await advanceTime(60000);

    expect(selectHasSessionExpired(store.getState())).toBe(true);
    expect(FakeWebSocket.instances).toHaveLength(1);
  });

  test('does not report a sign-out in progress as an expiry', async () => {
    const releaseResponse = api.hold('POST /auth/signout');
    store
      .dispatch(authApi.endpoints.revokeSession.initiate())
      .then(() => store.dispatch(signedOut()));
    await advanceTime(100);

    getSocket().dropConnection(4401);
    await advanceTime(100);
    releaseResponse({ status: 204 });
    await advanceTime(100);

    expect(selectHasSessionExpired(store.getState())).toBe(false);
  });
});

describe('invalidation', () => {
  test.each([
    [ORDER_CHANGED, ['order', 'orders', 'reports']],
    [
      { type: 'links_changed' },
      ['order', 'otherOrder', 'orders', 'reports', 'links', 'notifications'],
    ],
    [{ type: 'notification_created' }, ['notifications']],
    [{ type: 'catalogue_changed' }, ['catalogue']],
    [{ type: 'ready' }, Object.keys(TAGS)],
    [{ type: 'heartbeat' }, []],
    [{ type: 'unknown_type' }, []],
  ])('%j refetches %j', async (event, expectedNames) => {
    getSocket().emitEvent(event);
    await advanceTime(500);

    expect(fetchedNames.sort()).toEqual([...expectedNames].sort());
  });

  test('coalesces a burst into a leading and a trailing refetch', async () => {
    for (let index = 0; index < 20; index += 1) {
      getSocket().emitEvent(ORDER_CHANGED);
      await advanceTime(100);
    }
    await advanceTime(10000);

    expect(fetchedNames.filter(name => name === 'order')).toHaveLength(2);
  });

  test('refetches everything on foreground, before the socket is ready', async () => {
    emitAppStates('background', 'active');
    await advanceTime(500);

    expect(fetchedNames.sort()).toEqual(Object.keys(TAGS).sort());
  });
});
