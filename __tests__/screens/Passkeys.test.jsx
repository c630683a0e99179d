import { screen } from '@testing-library/react-native';
import { CLIENT } from '../../dev/testing/accountFixtures';
import {
  flushRequests,
  pressControl,
  startApp,
} from '../../dev/testing/appDriver';
import { FakeApi } from '../../dev/testing/FakeApi';
import { FakePasskeyClient } from '../../dev/testing/fakeServices';

const ID = '7b0c1c1e-5f5d-4c0a-9c57-3a3f6f1f2a10';
const PASSKEY = {
  id: ID,
  name: 'Passkey',
  createdAt: '2027-01-07T08:00:00Z',
  lastUsedAt: null,
};
const OFFER_TITLE = 'Sign in faster next time';
const SIGN_IN_LABEL = 'Sign in with a passkey';

let api;
let passkeyClient;

beforeEach(() => {
  passkeyClient = new FakePasskeyClient({ hasAuthenticator: true });
  api = new FakeApi()
    .respond('GET /auth/passkey', { isAvailable: true })
    .respond('GET /me/passkeys', { items: [], nextCursor: null })
    .respond('POST /auth/passkey/assert/options', {
      challengeId: ID,
      publicKey: {},
    });
});

/** Also waits for the two dependent queries: the availability, then the list. */
async function openApp(options) {
  const services = await startApp({ api, ...options });
  await flushRequests();
  await flushRequests();
  return services;
}

describe('sign-in', () => {
  it('sends no assertion and shows no error after a cancellation', async () => {
    passkeyClient.credential = null;
    await openApp({ passkeyClient });
    await pressControl(SIGN_IN_LABEL);
    expect(api.getRequests('POST /auth/passkey/assert')).toEqual([]);
    expect(screen.queryByText(/try again/)).toBeNull();
  });

  it('suggests a code when the phone has no passkey', async () => {
    passkeyClient.credential = Object.assign(new Error(), {
      code: 'no_credentials',
    });
    await openApp({ passkeyClient });
    await pressControl(SIGN_IN_LABEL);
    expect(screen.getByText(/No passkey on this phone/)).toBeOnTheScreen();
  });

  it('has no passkey button when the server has no relying party', async () => {
    api.respond('GET /auth/passkey', { isAvailable: false });
    await openApp({ passkeyClient });
    expect(screen.queryByText(SIGN_IN_LABEL)).toBeNull();
  });
});

describe('offer', () => {
  it('does not return after "Not now" and a restart', async () => {
    const { keyValueStore } = await openApp({
      user: CLIENT,
      passkeyClient,
    });
    await pressControl('Not now');
    screen.unmount();
    await openApp({ user: CLIENT, passkeyClient, keyValueStore });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('is absent for a user who has a passkey', async () => {
    api.respond('GET /me/passkeys', { items: [PASSKEY], nextCursor: null });
    await openApp({ user: CLIENT, passkeyClient });
    expect(api.getRequests('GET /me/passkeys')).toHaveLength(1);
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });

  it('is absent on a device without passkey support', async () => {
    await openApp({ user: CLIENT });
    expect(screen.queryByText(OFFER_TITLE)).toBeNull();
  });
});
