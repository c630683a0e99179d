import {
  createClient,
  createEmail,
  expect,
  expectRequestFailure,
  setOffline,
  test,
  TEST_LOGINS,
} from '../support';
import { pressButton } from '../support/newOrder';
import {
  captureFailedRefresh,
  captureInFlight,
  captureOffline,
  interceptRequests,
} from '../support/requestStates';
import {
  buildWrongCode,
  enterCode,
  registerClient,
  requestCode,
} from '../support/signUp';

const LONG_NAME = 'Llanfairpwllgwyngyll Pedigree Livestock and Equine Partners';

const LONG_DISPLAY_NAME =
  'Maria Guadalupe Fernández de la Concepción y Villaverde-Ruiz';

test.slow();

async function openProfile(openApp, clientOptions) {
  const page = await openApp((await createClient(clientOptions)).email);
  await page.getByRole('tab', { name: 'Profile' }).click();
  return page;
}

test('sign-in', async ({ page, capture }) => {
  await page.goto('/');
  await pressButton(page, 'Send code');
  await expect(page.getByText('Enter your e-mail address.')).toBeVisible();
  await capture(page, { name: 'sign-in error' });

  await page.getByLabel('E-mail address').fill('marta@example.com');
  await capture(page);

  await captureInFlight(page, capture, {
    name: 'sending code',
    pathPrefix: '/auth/code/request',
    startAction: () => pressButton(page, 'Send code'),
  });
});

test('code', async ({ page, capture }) => {
  const longEmail = `llanfairpwllgwyngyll.pedigree.herd.${createEmail()}`;
  const code = await requestCode(page, longEmail);
  await enterCode(page, '482');
  await capture(page);

  expectRequestFailure(page, 400);
  await captureInFlight(page, capture, {
    name: 'code verifying',
    pathPrefix: '/auth/code/verify',
    startAction: () => enterCode(page, buildWrongCode(code)),
  });
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, { name: 'code wrong' });
});

test('session', async ({ openApp, capture }) => {
  const client = await createClient();
  let captureRequestStates;
  const page = await openApp(client.email, {
    async beforeLoad(newPage) {
      captureRequestStates = await interceptRequests(newPage, '/me');
    },
  });
  await captureRequestStates(capture, 'account');
  await expect(page.getByRole('tab', { name: 'Home' })).toBeVisible();

  expectRequestFailure(page, 401);
  await client.api.post('/me/signout-others');
  await expect(page.getByText(/^Your session has ended/)).toBeVisible();
  await capture(page, { name: 'session ended' });
});

test('registration', async ({ page, capture }) => {
  await enterCode(page, await requestCode(page, createEmail()));
  await pressButton(page, 'Create account');
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await capture(page, { name: 'registration errors' });

  await page.getByLabel('Your name').fill(LONG_DISPLAY_NAME);
  await page.getByRole('radio', { name: /^Client/ }).click();
  await capture(page);

  await captureInFlight(page, capture, {
    name: 'registration saving',
    pathPrefix: '/auth/register',
    startAction: () => registerClient(page, 'Tom Hartley'),
  });
  await expect(page.getByLabel('Business name')).toBeVisible();
  await capture(page, { name: 'business setup' });

  await pressButton(page, 'Finish');
  await expect(page.getByText('Enter the business name.')).toBeVisible();
  await capture(page, { name: 'business setup errors', height: 1200 });
});

test('profile', async ({ openApp, capture }) => {
  const page = await openProfile(openApp);
  await capture(page, { height: 1300 });

  await setOffline(page, true);
  await expect(page.getByText(/needs a connection/).last()).toBeVisible();
  await capture(page, { name: 'profile offline', height: 1300 });
  await setOffline(page, false);

  await pressButton(page, /^Other devices/);
  await expect(page.getByText('Sign out other devices?')).toBeVisible();
  await capture(page, { name: 'other devices' });
  await pressButton(page, 'Go back');

  await pressButton(page, /^Sign out$/);
  await expect(page.getByText('Sign out?')).toBeVisible();
  await capture(page, { name: 'sign out' });
});

for (const role of ['vet', 'lab']) {
  test(`profile ${role}`, async ({ openApp, capture }) => {
    const page = await openApp(TEST_LOGINS[role]);
    await page.getByRole('tab', { name: 'Profile' }).click();
    await capture(page);
  });
}

test('profile with long names', async ({ openApp, capture }) => {
  await capture(
    await openProfile(openApp, {
      displayName: LONG_DISPLAY_NAME,
      businessName: LONG_NAME,
    }),
  );
});

test('business', async ({ openApp, capture }) => {
  const page = await openProfile(openApp, {
    businessName: 'Abergwyngregyn and District Rare Breeds Cooperative Society',
    farm: {
      name: LONG_NAME,
      regCode: '12/345/6789',
      species: ['cattle', 'sheep', 'dog'],
    },
  });
  const captureRequestStates = await interceptRequests(page, '/businesses');
  await pressButton(page, /^Business and farms/);
  await captureRequestStates(capture, 'business');
  await expect(page.getByText('Farms and sites')).toBeVisible();
  await capture(page);
  await captureOffline(page, capture, 'business');
  await captureFailedRefresh(page, capture, 'business');

  await pressButton(page, /No tax ID/);
  await expect(page.getByLabel('Business name')).toBeVisible();
  await capture(page, { name: 'business form' });
});

test('farm form', async ({ openApp, capture }) => {
  const page = await openProfile(openApp, {
    farm: { name: LONG_NAME, regCode: '12/345/6789' },
  });
  await pressButton(page, /^Business and farms/);
  await page.getByRole('button', { name: LONG_NAME }).click();
  await expect(page.getByLabel('Farm or site name')).toBeVisible();
  await capture(page);

  await page.getByLabel('Farm or site name').fill('Oak Farm');
  await pressButton(page, 'Back');
  await capture(page, { name: 'discard changes' });
  await pressButton(page, 'Keep editing');

  await setOffline(page, true);
  await expect(page.getByText('Saving needs a connection.')).toBeVisible();
  await capture(page, { name: 'farm form offline' });
  await setOffline(page, false);

  await captureInFlight(page, capture, {
    name: 'farm form saving',
    pathPrefix: '/farms',
    startAction: () => pressButton(page, 'Save'),
  });
  await pressButton(page, 'Dismiss');

  await pressButton(page, 'Add farm or site');
  await pressButton(page, 'Save');
  await expect(page.getByText('Choose at least one species.')).toBeVisible();
  await capture(page, { name: 'farm form errors' });
});
