import {
  createClient,
  createEmail,
  createUser,
  expect,
  expectRequestFailure,
  test,
} from './support';
import {
  buildWrongCode,
  enterCode,
  registerClient,
  requestCode,
} from './support/signUp';

async function openBusiness(page) {
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: /^Business and farms/ }).click();
}

test('a new client signs up with a business and a farm', async ({ page }) => {
  await enterCode(page, await requestCode(page, createEmail()));
  await registerClient(page, 'Nia O’Brien');

  await page.getByLabel('Business name').fill('O’Brien Livestock');
  await page.getByLabel('Farm or site name').fill('Łąka Żółta');
  await page.getByRole('checkbox', { name: 'Sheep' }).click();
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByRole('tab', { name: 'Profile' })).toBeVisible();

  await page.reload();
  await openBusiness(page);
  await expect(
    page.getByRole('button', { name: 'Łąka Żółta Sheep' }),
  ).toBeVisible();
});

test('a missing species scrolls into view on Finish', async ({ openApp }) => {
  const page = await openApp((await createUser({ role: 'client' })).email);
  await page.getByLabel('Business name').fill('Morgan Dairy');
  await page.getByLabel('Farm or site name').fill('Oak Farm');
  await page.getByRole('button', { name: 'Finish' }).click();
  await expect(page.getByText('Choose at least one species.')).toBeInViewport();
});

test('a wrong code is refused and the right one still works', async ({
  page,
}) => {
  const code = await requestCode(page, createEmail());
  expectRequestFailure(page, 400);

  await enterCode(page, buildWrongCode(code));
  await expect(page.getByRole('alert')).toContainText('That code is not right');

  await enterCode(page, code);
  await expect(page.getByLabel('Your name')).toBeVisible();
});

test('a client adds a farm and renames it', async ({ openApp }) => {
  const page = await openApp((await createClient()).email);
  await openBusiness(page);

  await page.getByRole('button', { name: 'Add farm or site' }).click();
  await page.getByLabel('Farm or site name').fill('Kennels');
  await page.getByRole('checkbox', { name: 'Dog' }).click();
  await page.getByRole('button', { name: 'Save', exact: true }).click();

  await page.getByRole('button', { name: 'Kennels Dog' }).click();
  await page.getByLabel('Farm or site name').fill('Hill Kennels');
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(
    page.getByRole('button', { name: 'Hill Kennels Dog' }),
  ).toBeVisible();
});

test('signing out lasts after a restart', async ({ openApp }) => {
  const page = await openApp((await createClient()).email);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await page.getByRole('button', { name: 'Sign out', exact: true }).click();
  await page.getByRole('button', { name: 'Yes, sign out' }).click();
  await expect(page.getByLabel('E-mail address')).toBeVisible();

  await page.reload();
  await expect(page.getByLabel('E-mail address')).toBeVisible();
});
