import {
  blockRequests,
  createClient,
  createEmail,
  expect,
  expectRequestFailure,
  holdRequests,
  setOffline,
  test,
  TEST_LOGINS,
} from '../support';
import {
  buildWrongCode,
  enterCode,
  registerClient,
  requestCode,
} from '../support/signUp';

const LONG_NAME = 'Llanfairpwllgwyngyll Pedigree Livestock and Equine Partners';

const LONG_DISPLAY_NAME =
  'Maria Guadalupe Fernández de la Concepción y Villaverde-Ruiz';

const pressButton = (page, name) => page.getByRole('button', { name }).click();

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

  const longEmail = `llanfairpwllgwyngyll.pedigree.herd.${createEmail()}`;
  const code = await requestCode(page, longEmail);
  await enterCode(page, '482');
  await capture(page, { name: 'code' });

  expectRequestFailure(page, 400);
  await enterCode(page, buildWrongCode(code));
  await expect(page.getByRole('alert')).toBeVisible();
  await capture(page, { name: 'code wrong' });
});

test('registration', async ({ page, capture }) => {
  await enterCode(page, await requestCode(page, createEmail()));
  await pressButton(page, 'Create account');
  await expect(page.getByText('Enter your name.')).toBeVisible();
  await capture(page, { name: 'registration errors' });

  await page.getByLabel('Your name').fill(LONG_DISPLAY_NAME);
  await page.getByRole('radio', { name: /^Client/ }).click();
  await capture(page);

  await registerClient(page, 'Tom Hartley');
  await expect(page.getByLabel('Business name')).toBeVisible();
  await capture(page, { name: 'business setup' });

  await pressButton(page, 'Finish');
  await capture(page, { name: 'business setup errors', height: 1050 });
});

test('profile', async ({ openApp, capture }) => {
  const page = await openProfile(openApp);
  await capture(page);

  await pressButton(page, /^Sign out$/);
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
  const releaseRequests = await holdRequests(page, '/farms');
  await pressButton(page, /^Business and farms/);
  await capture(page, { name: 'business loading' });
  releaseRequests();
  await expect(page.getByText('Farms and sites')).toBeVisible();
  await capture(page);

  await setOffline(page, true);
  await capture(page, { name: 'business offline' });
  await setOffline(page, false);

  await pressButton(page, LONG_NAME);
  await capture(page, { name: 'farm form' });

  await page.getByLabel('Farm or site name').fill('Oak Farm');
  await pressButton(page, 'Back');
  await capture(page, { name: 'discard changes' });
});

test('business unreachable', async ({ openApp, capture }) => {
  const page = await openProfile(openApp);
  await blockRequests(page, '/businesses');
  await pressButton(page, /^Business and farms/);
  await expect(page.getByText('Could not reach the lab')).toBeVisible();
  await capture(page);
});
