import {
  createClient,
  createOrder,
  expect,
  TEST_LOGINS,
  test,
} from '../support';
import {
  createLinkedAccounts,
  openApprovals,
  openShareSheet,
} from '../support/approvalScreens';
import { pressButton } from '../support/newOrder';
import { openOrder } from '../support/orderScreens';

test('decisions', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.client);
  await openApprovals(page);
  const card = page.getByRole('group', { name: /^Order ZL-/ }).first();
  await pressButton(card, 'Approve');
  await capture(page, { name: 'approve' });
  await pressButton(page, 'Close');
  await pressButton(card, 'Reject');
  await pressButton(page, 'Reject order');
  await capture(page, { name: 'reject' });
});

test('empty', async ({ openApp, capture }) => {
  const client = await createClient();
  await createOrder(client);
  const page = await openApp(client.email);
  await openApprovals(page);
  await expect(page.getByText('Nothing to approve')).toBeVisible();
  await capture(page);
});

test('sharing', async ({ openApp, capture }) => {
  const { client, vet } = await createLinkedAccounts();
  const order = await createOrder(client, { vet, status: 'delivered' });
  const vetPage = await openApp(vet.email);
  await openOrder(vetPage, order);
  await capture(vetPage, { name: 'not shared' });
  const page = await openApp(client.email);
  await openShareSheet(page, order);
  await page.getByRole('switch').click();
  await expect(page.getByRole('switch')).toBeChecked();
  await capture(page, { name: 'share sheet' });
  await pressButton(page, 'Close');
  await capture(page, { name: 'report' });
});
