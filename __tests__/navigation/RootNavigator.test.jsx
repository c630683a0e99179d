import { act, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { CLIENT, LAB_USER, VET } from '../../dev/testing/accountFixtures';
import {
  enterText,
  flushRequests,
  pressControl,
  startApp,
} from '../../dev/testing/appDriver';
import { FakeApi } from '../../dev/testing/FakeApi';

const ORDER_ID = '00000000-0000-4000-8000-0000000000a1';
const ORDER_URL = `zebulab://orders/${ORDER_ID}`;
const ORDER_ROUTE = `GET /orders/${ORDER_ID}`;

let api;

beforeEach(() => {
  api = new FakeApi();
  Linking.addEventListener.mockClear();
  Linking.getInitialURL.mockResolvedValue(null);
});

async function openLink(url) {
  const { calls } = Linking.addEventListener.mock;
  act(() => calls.forEach(([, listener]) => listener({ url })));
  await flushRequests();
}

async function signIn(user) {
  api.respond('GET /me', user);
  api.respond('POST /auth/code/request', '', 204);
  api.respond('POST /auth/code/verify', {
    session: { token: 'new-token', user },
    registrationToken: null,
  });
  await enterText('E-mail address', user.email);
  await pressControl('Send code');
  await enterText('Six-digit code', '123456');
}

const queryOrderHeading = () =>
  screen.queryByRole('heading', { name: 'Order' });
const getSelectedTab = () => screen.getByRole('tab', { selected: true });

describe('deep link', () => {
  it('opens on a cold start, above Home', async () => {
    Linking.getInitialURL.mockResolvedValue(ORDER_URL);
    await startApp({ api, user: CLIENT });
    await pressControl('Back');
    expect(api.getRequests(ORDER_ROUTE)).not.toEqual([]);
    expect(getSelectedTab()).toHaveTextContent('Home');
  });

  it('opens the lab’s order screen for lab staff', async () => {
    await startApp({ api, user: LAB_USER });
    await openLink(ORDER_URL);
    expect(api.getRequests(`GET /lab/orders/${ORDER_ID}`)).not.toEqual([]);
  });

  it('opens once when it arrives twice', async () => {
    await startApp({ api, user: CLIENT });
    await openLink(ORDER_URL);
    await openLink(ORDER_URL);
    await pressControl('Back');
    expect(queryOrderHeading()).toBeNull();
  });

  it('opens after sign-in on a cold start', async () => {
    Linking.getInitialURL.mockResolvedValue(ORDER_URL);
    await startApp({ api });
    await signIn(CLIENT);
    expect(queryOrderHeading()).toBeOnTheScreen();
  });

  it('opens after sign-in when it arrives at the sign-in screen', async () => {
    await startApp({ api });
    await openLink(ORDER_URL);
    await signIn(VET);
    expect(queryOrderHeading()).toBeOnTheScreen();
  });

  it('opens Home when it is malformed', async () => {
    await startApp({ api, user: CLIENT });
    await pressControl('Profile', 'tab');
    await openLink(ORDER_URL);
    await openLink('zebulab://orders/42');
    expect(getSelectedTab()).toHaveTextContent('Home');
  });
});

describe('session return', () => {
  async function expireSessionOnOrder() {
    await startApp({ api, user: CLIENT });
    await pressControl('Profile', 'tab');
    api.refuse(ORDER_ROUTE, 401, { code: 'session_expired', reason: 'Ended' });
    await openLink(ORDER_URL);
    api.disconnect(ORDER_ROUTE);
  }

  it('opens the last screen for the same user', async () => {
    await expireSessionOnOrder();
    await signIn(CLIENT);
    expect(queryOrderHeading()).toBeOnTheScreen();
  });

  it('goes back to the tab that was open', async () => {
    await expireSessionOnOrder();
    await signIn(CLIENT);
    await pressControl('Back');
    expect(getSelectedTab()).toHaveTextContent('Profile');
  });

  it('opens Home for another user', async () => {
    await expireSessionOnOrder();
    await signIn(VET);
    expect(getSelectedTab()).toHaveTextContent('Home');
  });

  it('opens Home after a sign-out', async () => {
    api.respond('POST /auth/signout', '', 204);
    await startApp({ api, user: CLIENT });
    await pressControl('Profile', 'tab');
    await pressControl('Sign out');
    await pressControl('Yes, sign out');
    await signIn(CLIENT);
    expect(getSelectedTab()).toHaveTextContent('Home');
  });
});
