import {
  createClient,
  createOrder,
  createVet,
  expect,
  linkVet,
  receiveSamples,
  test,
} from '../support';
import {
  buildPermissionOptions,
  openInbox,
  waitForNotifications,
} from '../support/notifications';

test('inbox', async ({ openApp, capture }) => {
  const client = await createClient();
  const vet = await createVet();
  await linkVet(client, vet);
  await createOrder(client, { status: 'delivered' });
  await waitForNotifications(client, 2);
  await client.api.post('/notifications/read-all');
  await createOrder(client, { vet, status: 'awaiting_approval' });
  await waitForNotifications(client, 3);
  const page = await openApp(
    client.email,
    buildPermissionOptions('undetermined'),
  );
  await openInbox(page);
  await expect(page.getByText('1 unread')).toBeVisible();
  await capture(page);
});

test('empty', async ({ openApp, capture }) => {
  const page = await openApp((await createClient()).email);
  await openInbox(page);
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await capture(page);
});

test('permission denied', async ({ openApp, capture }) => {
  const { email } = await createClient();
  const page = await openApp(email, buildPermissionOptions('denied'));
  await page.getByRole('tab', { name: 'Profile' }).click();
  await expect(page.getByText('Notifications are off')).toBeVisible();
  await capture(page, { height: 1050 });
});

test('vet empty', async ({ openApp, capture }) => {
  const page = await openApp((await createVet()).email);
  await openInbox(page);
  await expect(page.getByText('No notifications yet')).toBeVisible();
  await capture(page);
});

test('toast', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email);
  await expect(page.getByText('Latest reports')).toBeVisible();
  await receiveSamples(order);
  await expect(page.getByText('are at the lab')).toBeVisible();
  await capture(page);
});
