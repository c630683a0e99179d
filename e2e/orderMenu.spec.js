import {
  createClient,
  createOrder,
  createVet,
  expect,
  linkVet,
  test,
} from './support';
import { createLinkedAccounts } from './support/approvalScreens';
import { continueToReview, fillSamples, pressButton } from './support/newOrder';
import { chooseOrderAction } from './support/orderMenu';
import { openOrder } from './support/orderScreens';

test('opens the labels of an order that was just sent', async ({ openApp }) => {
  const page = await openApp((await createClient()).email);
  await fillSamples(page, ['Cow 1']);
  await continueToReview(page);
  await pressButton(page, 'Send order');
  await pressButton(page, 'Print labels');
  await expect(page.getByText('Page 1 of 2', { exact: true })).toBeVisible();
});

test('opens the labels from the order’s menu', async ({ openApp }) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email);
  await openOrder(page, order);
  await chooseOrderAction(page, 'Print labels');
  await expect(page.getByText('Page 1 of 2', { exact: true })).toBeVisible();
});

test('cancels an order that awaits approval', async ({ openApp }) => {
  const { client, vet } = await createLinkedAccounts();
  const order = await createOrder(client, { vet, status: 'awaiting_approval' });
  const page = await openApp(client.email);
  await openOrder(page, order);
  await chooseOrderAction(page, 'Cancel order');
  await pressButton(page, 'Yes, cancel order');
  await expect(page.getByText('Cancelled by')).toBeVisible();
});

test('withdraws a share given at approval', async ({ openApp }) => {
  const { client, vet } = await createLinkedAccounts();
  const order = await createOrder(client, {
    vet,
    status: 'in_progress',
    shareResults: true,
  });
  const page = await openApp(client.email);
  await openOrder(page, order);
  await chooseOrderAction(page, 'Share with veterinarian');
  await page.getByRole('switch', { checked: true }).click();
  await expect(page.getByText('Not shared')).toBeVisible();
  expect((await vet.api.get(`/orders/${order.id}`)).hasResultAccess).toBe(
    false,
  );
});

test('leads from an auto-shared order to the setting', async ({ openApp }) => {
  const client = await createClient();
  await linkVet(client, await createVet(), { autoShare: true });
  const order = await createOrder(client);
  const page = await openApp(client.email);
  await openOrder(page, order);
  await chooseOrderAction(page, 'Share with veterinarian');
  await page.getByRole('button', { name: /auto-share is on/ }).click();
  await expect(
    page.getByRole('switch', { name: 'Auto-share reports' }),
  ).toBeChecked();
});
