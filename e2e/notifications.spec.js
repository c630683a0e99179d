import {
  createClient,
  createOrder,
  createVet,
  expect,
  linkVet,
  TEST_LOGINS,
  test,
} from './support';
import { lookUpCode, pressButton } from './support/labScreens';
import {
  buildPermissionOptions,
  openInbox,
  waitForNotifications,
} from './support/notifications';

const getReceiptNotifications = page =>
  page.getByRole('button', { name: /Samples received/ });

async function createClientWithReport() {
  const client = await createClient();
  const order = await createOrder(client, { status: 'delivered' });
  await waitForNotifications(client, 2);
  return { client, order };
}

test('a first receipt starts the order and notifies the client and the veterinarian once each', async ({
  openApp,
}) => {
  const client = await createClient();
  const vet = await createVet();
  await linkVet(client, vet);
  const order = await createOrder(client, { vet });
  const labPage = await openApp(TEST_LOGINS.lab);

  await lookUpCode(labPage, order.samples[0].code);
  await pressButton(labPage, 'Mark received');
  await expect(labPage.getByText(/^Received on/)).toBeVisible();

  for (const { email } of [client, vet]) {
    const page = await openApp(email);
    await openInbox(page);
    await expect(getReceiptNotifications(page)).toHaveCount(1);
    await getReceiptNotifications(page).click();
    await expect(page.getByText(order.samples[0].code)).toBeVisible();
    await expect(
      page.getByText('In progress').filter({ visible: true }),
    ).toBeVisible();
  }
});

test('opening a report notification shows the report and marks it read', async ({
  openApp,
}) => {
  const { client } = await createClientWithReport();
  const page = await openApp(client.email);
  await openInbox(page);

  await page.getByRole('button', { name: /Report available/ }).click();
  await expect(
    page.getByRole('heading', { name: 'Report', exact: true }),
  ).toBeVisible();
  await pressButton(page, 'Back');

  await expect(page.getByText('1 unread')).toBeVisible();
});

test('a report notification offers sharing', async ({ openApp }) => {
  const { client } = await createClientWithReport();
  await linkVet(client, await createVet({ displayName: 'Priya Nair' }));
  const page = await openApp(client.email);
  await openInbox(page);

  await pressButton(page, 'Share with veterinarian');

  await expect(page.getByRole('switch', { name: /Priya Nair/ })).toBeVisible();
});

test('marking all read clears the count on the bell', async ({ openApp }) => {
  const { client } = await createClientWithReport();
  const page = await openApp(client.email);
  await pressButton(page, 'Notifications, 2');

  await pressButton(page, 'Mark all read');

  await expect(page.getByText('All read', { exact: true })).toBeVisible();
  await expect(page.getByRole('button', { name: /^Unread/ })).toHaveCount(0);
  await pressButton(page, 'Back');
  await expect(
    page.getByRole('button', { name: 'Notifications', exact: true }),
  ).toBeVisible();
});

test('with the permission denied, the inbox works and Profile prompts', async ({
  openApp,
}) => {
  const { client } = await createClientWithReport();
  const page = await openApp(client.email, buildPermissionOptions('denied'));

  await openInbox(page);
  await expect(getReceiptNotifications(page)).toBeVisible();
  await pressButton(page, 'Back');
  await page.getByRole('tab', { name: 'Profile' }).click();

  await expect(page.getByText('Notifications are off')).toBeVisible();
});
