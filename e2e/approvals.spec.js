import { createOrder, expect, test } from './support';
import {
  createLinkedAccounts,
  openApprovals,
  openNotifications,
} from './support/approvalScreens';
import { continueToReview, fillSamples, pressButton } from './support/newOrder';
import { openOrder } from './support/orderScreens';

async function openWaitingOrder(openApp) {
  const { client, vet } = await createLinkedAccounts();
  const order = await createOrder(client, { vet, status: 'awaiting_approval' });
  return { vet, order, page: await openApp(client.email) };
}

test('holds a veterinarian’s order for approval and notifies the client', async ({
  openApp,
}) => {
  const { client, vet } = await createLinkedAccounts();
  const vetPage = await openApp(vet.email);
  await fillSamples(vetPage, ['Cow 1']);
  await continueToReview(vetPage);
  await vetPage.getByRole('button', { name: /^(Send|Submit)/ }).click();
  await expect(
    vetPage.getByRole('button', { name: 'View order' }),
  ).toBeVisible();
  const { items } = await vet.api.get('/orders');
  expect(items).toMatchObject([{ status: 'awaiting_approval' }]);

  const page = await openApp(client.email);
  await openNotifications(page);
  await page
    .getByRole('button', { name: /An order needs your approval/ })
    .click();

  await expect(page.getByRole('list', { name: 'Timeline' })).toContainText(
    'Awaiting approval',
  );
  await expect(
    page.getByRole('button', { name: 'Approve', exact: true }),
  ).toBeEnabled();
});

test('rejects an order only with a reason', async ({ openApp }) => {
  const { vet, order, page } = await openWaitingOrder(openApp);
  await openApprovals(page);
  await pressButton(page, 'Reject');
  await pressButton(page, 'Reject order');
  await expect(
    page.getByText('Write a reason of at least 3 characters.'),
  ).toBeVisible();
  expect(await vet.api.get(`/orders/${order.id}`)).toMatchObject({
    status: 'awaiting_approval',
  });

  await page
    .getByRole('textbox', { name: 'Reason' })
    .fill('We sold these cows');
  await pressButton(page, 'Reject order');

  await expect(page.getByText('Nothing to approve')).toBeVisible();
  expect(await vet.api.get(`/orders/${order.id}`)).toMatchObject({
    status: 'rejected',
    rejectReason: 'We sold these cows',
  });
});

test('approves an order from its detail and shares the results', async ({
  openApp,
}) => {
  const { vet, order, page } = await openWaitingOrder(openApp);
  await openOrder(page, order);
  await pressButton(page, 'Approve');
  await page.getByRole('switch', { name: /Share results/ }).click();
  await pressButton(page, 'Approve order');

  await expect(page.getByText('Waiting for the samples')).toBeVisible();
  expect(await vet.api.get(`/orders/${order.id}`)).toMatchObject({
    status: 'pending',
    hasResultAccess: true,
  });
});
