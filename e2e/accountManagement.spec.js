import {
  createClient,
  createEmail,
  createOrder,
  expect,
  expectRequestFailure,
  listMail,
  readCode,
  receiveSamples,
  test,
  TEST_LOGINS,
} from './support';
import {
  openAccountDeletion,
  openStaff,
  openTab,
} from './support/accountScreens';
import { pressButton } from './support/newOrder';
import { enterCode } from './support/signUp';

const getSendCodeButton = page =>
  page.getByRole('button', { name: 'Send code' });

test('a user changes their name', async ({ openApp }) => {
  const page = await openApp((await createClient()).email);
  await openTab(page, 'Profile');
  await pressButton(page, 'Edit name');
  await page.getByLabel('Your name').fill('Alex Rivera');
  await pressButton(page, 'Save');
  await expect(
    page.getByText('Alex Rivera', { exact: true }).last(),
  ).toBeVisible();
});

test('a device that is signed out remotely returns to its screen after sign-in', async ({
  openApp,
}) => {
  const client = await createClient();
  const otherPage = await openApp(client.email);
  expectRequestFailure(otherPage, 401);
  await openTab(otherPage, 'Profile');
  await pressButton(otherPage, /^Business and farms/);
  const page = await openApp(client.email);
  await openTab(page, 'Profile');
  await pressButton(page, /^Other devices/);
  await pressButton(page, 'Sign out other devices');

  const { length: mailCount } = await listMail(client.email);
  await otherPage.getByLabel('E-mail address').fill(client.email);
  await getSendCodeButton(otherPage).click();
  await enterCode(otherPage, await readCode(client.email, mailCount + 1));

  await expect(
    otherPage.getByRole('button', { name: /Oak Farm/ }),
  ).toBeVisible();
});

test('a client deletes their account', async ({ openApp }) => {
  const client = await createClient();
  const page = await openApp(client.email);
  expectRequestFailure(page, 401);
  await openAccountDeletion(page);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Yes, delete it');

  await expect(page.getByText('Your account was deleted')).toBeVisible();
  await expect(getSendCodeButton(page)).toBeVisible();
  await expect(client.api.get('/me')).rejects.toMatchObject({ status: 401 });
});

test('deletion is refused while an order is in progress', async ({
  openApp,
}) => {
  const client = await createClient();
  const order = await createOrder(client);
  await receiveSamples(order);
  const page = await openApp(client.email);
  expectRequestFailure(page, 409);
  await openAccountDeletion(page);
  await pressButton(page, 'Delete my account');
  await pressButton(page, 'Yes, delete it');

  await expect(
    page.getByText(`The lab is working on order ${order.code}.`),
  ).toBeVisible();
});

test('the lab adds, deactivates and reactivates a colleague', async ({
  openApp,
}) => {
  const email = createEmail();
  const page = await openApp(TEST_LOGINS.lab);
  await openStaff(page);
  await pressButton(page, 'Add colleague');
  await page.getByLabel('Their name').fill('Ben Cole');
  await page.getByLabel('Their e-mail address').fill(email);
  await pressButton(page, 'Save');
  const card = page.getByRole('group').filter({ hasText: email });
  const colleaguePage = await test.step('the colleague signs in', async () => {
    await expect(card).toBeVisible();
    return openApp(email, {
      beforeLoad: newPage => expectRequestFailure(newPage, 401),
    });
  });
  await openTab(colleaguePage, 'Manage');

  await pressButton(card, 'Deactivate');
  await pressButton(page, 'Deactivate account');
  await expect(getSendCodeButton(colleaguePage)).toBeVisible();

  await pressButton(card, 'Reactivate');
  await pressButton(page, 'Reactivate account');
  await expect(card.getByText('Active', { exact: true })).toBeVisible();
});
