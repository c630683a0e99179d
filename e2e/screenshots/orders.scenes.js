import {
  blockLiveEvents,
  buildSamples,
  createClient,
  createOrder,
  createVet,
  expect,
  expectRequestFailure,
  finaliseSamples,
  linkVet,
  receiveSamples,
  signIn,
  test,
  TEST_LOGINS,
} from '../support';
import { createLinkedAccounts } from '../support/approvalScreens';
import {
  getOrderCards,
  openOrder,
  openOrdersTab,
} from '../support/orderScreens';

test('home', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.client);
  await expect(page.getByText('Latest reports')).toBeVisible();
  await capture(page);
});

test('home-empty', async ({ openApp, capture }) => {
  const page = await openApp((await createClient()).email);
  await expect(page.getByText('No orders yet')).toBeVisible();
  await capture(page);
});

test('home-no-farms', async ({ openApp, capture }) => {
  const page = await openApp((await createVet()).email);
  await expect(page.getByText('No farms yet')).toBeVisible();
  await capture(page);
});

test('list', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.client);
  await openOrdersTab(page);
  await expect(getOrderCards(page).first()).toBeVisible();
  await capture(page);
  await page.getByRole('button', { name: 'Filter by farm' }).click();
  await capture(page, { name: 'farm-filter' });
});

test('list-no-match', async ({ openApp, capture }) => {
  const client = await createClient();
  await createOrder(client);
  const page = await openApp(client.email);
  await page.getByRole('button', { name: 'Delivered, 0' }).click();
  await expect(page.getByText('No matching orders')).toBeVisible();
  await capture(page);
});

test('detail-pending', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client, {
    notes: 'Both cows were bought in last week and are in quarantine.',
  });
  const page = await openApp(client.email);
  await openOrder(page, order);
  await capture(page);
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await capture(page, { name: 'detail-cancel' });
  await page.getByRole('button', { name: 'Yes, cancel order' }).click();
  await expect(page.getByText('Cancelled by')).toBeVisible();
  await capture(page, { name: 'detail-cancelled' });
});

test('detail-in-progress', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client, { samples: buildSamples(5) });
  const { samples } = order;
  const lab = await signIn(TEST_LOGINS.lab);
  await receiveSamples(order, samples.slice(0, 4));
  await finaliseSamples(order, [samples[0], samples[2]]);
  await lab.api.post(`/lab/samples/${samples[2].id}/reopen`, {
    reason: 'The control failed, so we are repeating the test.',
  });
  await lab.api.post(`/lab/samples/${samples[3].id}/not-tested`, {
    reason: 'The tube arrived broken.',
  });
  const page = await openApp(client.email);
  await openOrder(page, order);
  await capture(page, { height: 1350 });
});

test('detail-delivered', async ({ openApp, capture }) => {
  const client = await createClient();
  const order = await createOrder(client, { status: 'delivered' });
  const page = await openApp(client.email);
  await openOrder(page, order);
  await capture(page);
});

test('list-farm-no-match', async ({ openApp, capture }) => {
  const client = await createClient();
  await createOrder(client);
  await client.api.post('/farms', { name: 'Hill Barn', species: ['sheep'] });
  const page = await openApp(client.email);
  await openOrdersTab(page);
  await page.getByRole('button', { name: 'Filter by farm' }).click();
  await page.getByRole('radio', { name: 'Hill Barn' }).click();
  await expect(page.getByText('No matching orders')).toBeVisible();
  await capture(page);
});

test('vet-awaiting-approval', async ({ openApp, capture }) => {
  const { client, vet } = await createLinkedAccounts();
  await createOrder(client, { vet, status: 'awaiting_approval' });
  const page = await openApp(vet.email);
  await page.getByRole('button', { name: 'Awaiting approval, 1' }).click();
  await expect(getOrderCards(page)).toBeVisible();
  await capture(page, { name: 'vet-list-awaiting-approval' });
  await getOrderCards(page).click();
  await expect(page.getByRole('list', { name: 'Timeline' })).toBeVisible();
  await capture(page, { name: 'vet-detail-awaiting-approval' });
});

test('vet-detail-rejected', async ({ openApp, capture }) => {
  const { client, vet } = await createLinkedAccounts();
  const order = await createOrder(client, {
    vet,
    status: 'rejected',
    rejectReason: 'These two were tested last week, before they were sold.',
  });
  const page = await openApp(vet.email);
  await openOrder(page, order);
  await capture(page);
});

test('vet-detail-not-shared', async ({ openApp, capture }) => {
  const { client, vet } = await createLinkedAccounts();
  const order = await createOrder(client, { vet, status: 'in_progress' });
  await finaliseSamples(order, order.samples.slice(0, 1));
  const page = await openApp(vet.email);
  await openOrder(page, order);
  await expect(page.getByText('has not shared')).toBeVisible();
  await capture(page);
});

test('vet-detail-not-available', async ({ openApp, capture }) => {
  const [client, vet] = await Promise.all([createClient(), createVet()]);
  const link = await linkVet(client, vet);
  await createOrder(client);
  const page = await openApp(vet.email, { beforeLoad: blockLiveEvents });
  await openOrdersTab(page);
  await expect(getOrderCards(page)).toBeVisible();
  await client.api.delete(`/vet-links/${link.id}`);
  expectRequestFailure(page, 404);
  await getOrderCards(page).click();
  await expect(
    page.getByRole('heading', { name: 'Not available' }),
  ).toBeVisible();
  await capture(page);
});
