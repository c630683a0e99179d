import {
  buildSamples,
  createClient,
  createOrder,
  createVet,
  expect,
  finaliseSamples,
  receiveSamples,
  signIn,
  test,
  TEST_LOGINS,
} from '../support';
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
