import { screen } from '@testing-library/react-native';
import { CLIENT, LAB_USER, VET } from '../../../dev/testing/accountFixtures';
import { FakePushService } from '../../../dev/FakePushService';
import { FakeApi } from '../../../dev/testing/FakeApi';
import {
  enterText,
  pressControl,
  startApp,
} from '../../../dev/testing/appDriver';
import { createFakeLab } from '../../../dev/testing/createFakeLab';

let api;

beforeEach(() => {
  api = new FakeApi();
});

async function openProfile(user, serviceOverrides) {
  const services = await startApp({ api, user, ...serviceOverrides });
  await pressControl('Profile', 'tab');
  return services;
}

async function signOut() {
  await pressControl('Sign out');
  await pressControl('Yes, sign out');
}

it.each([
  ['Client', CLIENT],
  ['Veterinarian', VET],
  ['Lab staff', LAB_USER],
])('shows the name and the role %s', async (expectedRole, user) => {
  await openProfile(user);
  expect(screen.getByText(user.displayName)).toBeOnTheScreen();
  expect(screen.getByText(expectedRole)).toBeOnTheScreen();
});

it('offers no business to a veterinarian', async () => {
  await openProfile(VET);
  expect(screen.queryByText('Business and farms')).not.toBeOnTheScreen();
});

it('keeps the theme after a restart', async () => {
  const { keyValueStore } = await openProfile(CLIENT);
  await pressControl('Dark', 'radio');
  screen.unmount();
  await openProfile(CLIENT, { keyValueStore });
  expect(screen.getByRole('radio', { name: 'Dark' })).toBeChecked();
});

it('never writes the token to the key-value store', async () => {
  const { keyValueStore, tokenStore } = await openProfile(CLIENT);
  await pressControl('Dark', 'radio');
  expect([...keyValueStore.items.values()].join()).not.toContain(
    tokenStore.token,
  );
});

it('revokes the session and returns to Sign-in', async () => {
  api.respond('POST /auth/signout', '', 204);
  await openProfile(CLIENT);
  await signOut();
  expect(api.getRequests('POST /auth/signout')).toHaveLength(1);
  expect(screen.getByLabelText('E-mail address')).toBeOnTheScreen();
});

it('clears the token when the lab is unreachable', async () => {
  api.disconnect('POST /auth/signout');
  const { tokenStore } = await openProfile(CLIENT);
  await signOut();
  expect(tokenStore.token).toBeNull();
});

it('warns that signing out deletes a started order', async () => {
  await startApp({ api: createFakeLab().api, user: CLIENT });
  await pressControl('New order');
  await pressControl('Continue');
  await enterText('Animal ID or lot', 'Daisy');
  await pressControl('Close');
  await pressControl('Keep draft');
  await pressControl('Profile', 'tab');
  await pressControl('Sign out');
  expect(screen.getByText(/have not sent yet is deleted/)).toBeOnTheScreen();
});

describe('notification settings', () => {
  const SETTINGS_ROUTE = 'PUT /me/notification-settings';

  it('saves one switch and keeps the other', async () => {
    await openProfile(CLIENT);
    await pressControl(/^E-mails/, 'switch');
    expect(api.getRequests(SETTINGS_ROUTE)[0].body).toEqual({
      alertsEnabled: true,
      emailsEnabled: false,
    });
  });

  it('restores the switch when the lab is unreachable', async () => {
    await openProfile(CLIENT);
    api.disconnect(SETTINGS_ROUTE).disconnect('GET /me');
    await pressControl(/^Alerts/, 'switch');
    expect(screen.getByRole('switch', { name: /^Alerts/ })).toBeChecked();
  });

  it('opens the system settings when the permission is denied', async () => {
    const pushService = new FakePushService({ permission: 'denied' });
    await openProfile(CLIENT, { pushService });
    await pressControl('Open settings');
    expect(pushService.settingsOpenCount).toBe(1);
  });

  it('removes the prompt once the permission is granted', async () => {
    const pushService = new FakePushService({ permission: 'undetermined' });
    await openProfile(CLIENT, { pushService });
    await pressControl('Enable notifications');
    expect(screen.queryByText('Enable notifications')).not.toBeOnTheScreen();
  });
});
