import {
  blockLiveEvents,
  blockRequests,
  buildSamples,
  createClient,
  createOrder,
  createVet,
  expect,
  expectRequestFailure,
  finaliseSamples,
  receiveSamples,
  setOffline,
  test,
} from './support';
import {
  getOrderCards,
  openOrder,
  openOrdersTab,
  scrollUntilVisible,
} from './support/orderScreens';
import { emulatePhone, SMALL_PHONE } from './support/phone';

async function cancelOrder(page) {
  await page.getByRole('button', { name: 'Cancel order' }).click();
  await page.getByRole('button', { name: 'Yes, cancel order' }).click();
}

test('invites a new client to create the first order', async ({ openApp }) => {
  const page = await openApp((await createClient()).email);

  await expect(
    page.getByText('No orders yet – create your first order'),
  ).toBeVisible();
});

test('offers no order to a veterinarian without farms', async ({ openApp }) => {
  const page = await openApp((await createVet()).email);

  await expect(page.getByText('No farms yet')).toBeVisible();
  await expect(page.getByRole('button', { name: 'New order' })).toBeHidden();
});

test('opens the filtered list from a count tile', async ({ openApp }) => {
  const client = await createClient();
  await createOrder(client);
  const order = await createOrder(client, { status: 'in_progress' });
  const page = await openApp(client.email);

  await page.getByRole('button', { name: 'In progress, 1' }).click();

  await expect(getOrderCards(page)).toContainText([order.code]);
  await expect(getOrderCards(page)).toHaveCount(1);
});

test('scrolls the selected status into view on a small phone', async ({
  openApp,
}) => {
  const client = await createClient();
  await createOrder(client);
  const page = await openApp(client.email);
  await emulatePhone(page, SMALL_PHONE);

  await page.getByRole('button', { name: 'Delivered, 0' }).click();

  await expect(
    page.getByRole('button', { name: 'Delivered', exact: true }),
  ).toBeInViewport({ ratio: 1 });
});

test('filters by status', async ({ openApp }) => {
  const client = await createClient();
  const order = await createOrder(client);
  await createOrder(client, { status: 'cancelled' });
  const page = await openApp(client.email);
  await openOrdersTab(page);
  await expect(getOrderCards(page)).toHaveCount(2);

  await page.getByRole('button', { name: 'Pending', exact: true }).click();

  await expect(getOrderCards(page)).toHaveCount(1);
  await expect(getOrderCards(page)).toContainText(order.code);
});

test('filters by farm', async ({ openApp }) => {
  const client = await createClient();
  const farm = await client.api.post('/farms', {
    name: 'Elm Farm',
    species: ['cattle'],
  });
  await createOrder(client);
  const order = await createOrder({ ...client, farm });
  const page = await openApp(client.email);
  await openOrdersTab(page);

  await page.getByRole('button', { name: 'Filter by farm' }).click();
  await page.getByRole('radio', { name: 'Elm Farm' }).click();

  await expect(getOrderCards(page)).toHaveCount(1);
  await expect(getOrderCards(page)).toContainText(order.code);
});

test('clears filters that match no order', async ({ openApp }) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email);
  await page.getByRole('button', { name: 'Delivered, 0' }).click();

  await page.getByRole('button', { name: 'Show all orders' }).click();

  await expect(getOrderCards(page)).toContainText(order.code);
});

test('loads the next page at the end of the list', async ({ openApp }) => {
  const client = await createClient();
  const oldestOrder = await createOrder(client);
  await Promise.all(Array.from({ length: 22 }, () => createOrder(client)));
  const page = await openApp(client.email);
  await openOrdersTab(page);

  await scrollUntilVisible(page, page.getByText(oldestOrder.code));

  await expect(
    getOrderCards(page).filter({ hasText: oldestOrder.code }),
  ).toBeVisible();
});

test('shows a new status on returning to a tab', async ({ openApp }) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email, { beforeLoad: blockLiveEvents });
  await expect(page.getByRole('button', { name: 'Pending, 1' })).toBeVisible();
  await openOrdersTab(page);
  await receiveSamples(order);

  await page.getByRole('tab', { name: 'Home' }).click();

  await expect(
    page.getByRole('button', { name: 'In progress, 1' }),
  ).toBeVisible();
});

test('keeps the rows and disables New order offline', async ({ openApp }) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email);
  await openOrdersTab(page);
  await expect(getOrderCards(page)).toHaveCount(1);

  await setOffline(page, true);

  await expect(page.getByRole('alert')).toHaveText(
    'Offline – showing saved data',
  );
  await expect(page.getByRole('button', { name: 'New order' })).toBeDisabled();
  await expect(getOrderCards(page)).toContainText(order.code);
});

test('loads the list on Retry', async ({ openApp }) => {
  const client = await createClient();
  const order = await createOrder(client);
  // A live connection would reload the list by itself.
  const page = await openApp(client.email, { beforeLoad: blockLiveEvents });
  const restoreApi = await blockRequests(page, '/orders');
  await openOrdersTab(page);
  await expect(page.getByText('Could not reach the lab')).toBeVisible();
  await restoreApi();

  await page.getByRole('button', { name: 'Retry' }).click();

  await expect(getOrderCards(page)).toContainText(order.code);
});

test('cancels a pending order', async ({ openApp }) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email);
  await openOrder(page, order);

  await cancelOrder(page);

  await expect(page.getByText('Cancelled by Alex Morgan')).toBeVisible();
  await page.getByRole('button', { name: 'Back' }).click();
  await expect(getOrderCards(page)).toContainText('Cancelled');
});

test('refuses to cancel after a receipt and refreshes the order', async ({
  openApp,
}) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email, { beforeLoad: blockLiveEvents });
  await openOrder(page, order);
  await receiveSamples(order, [order.samples[0]]);
  expectRequestFailure(page, 409);

  await cancelOrder(page);

  await expect(
    page.getByText(
      'This order can no longer be cancelled: the lab has received a sample.',
    ),
  ).toBeVisible();
  await expect(page.getByText('Testing: 0 of 2 ready')).toBeVisible();
  await expect(page.getByRole('button', { name: 'Cancel order' })).toBeHidden();
});

test('marks a final sample Provisional and the other Processing', async ({
  openApp,
}) => {
  const client = await createClient();
  const order = await createOrder(client, { status: 'in_progress' });
  await finaliseSamples(order, [order.samples[0]]);
  const page = await openApp(client.email);

  await openOrder(page, order);

  await expect(
    page.getByRole('group', { name: `${order.code}-S1` }),
  ).toContainText('Provisional');
  await expect(
    page.getByRole('group', { name: `${order.code}-S2` }),
  ).toContainText('Processing');
});

test('scrolls to the last of 200 samples', async ({ openApp }) => {
  const client = await createClient();
  const order = await createOrder(client, { samples: buildSamples(200) });
  const page = await openApp(client.email);
  await openOrder(page, order);
  const lastSample = page.getByRole('group', { name: `${order.code}-S200` });
  await expect(lastSample).toBeHidden();

  await scrollUntilVisible(page, lastSample);

  await expect(lastSample).toContainText('Cow 200');
});

test('replaces the filter of a visited list from a count tile', async ({
  openApp,
}) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email);
  await page.getByRole('button', { name: 'Delivered, 0' }).click();
  await page.getByRole('tab', { name: 'Home' }).click();

  await page.getByRole('button', { name: 'Pending, 1' }).click();

  await expect(getOrderCards(page)).toContainText(order.code);
});

test('opens the report of a delivered order', async ({ openApp }) => {
  const client = await createClient();
  const comments = 'Retest the herd in spring.';
  const order = await createOrder(client, { status: 'delivered', comments });
  const page = await openApp(client.email);
  await openOrder(page, order);

  await page.getByRole('button', { name: 'Open report' }).click();

  await expect(page.getByText(comments)).toBeVisible();
});

test('opens a latest report from Home', async ({ openApp }) => {
  const client = await createClient();
  const comments = 'Retest the herd in spring.';
  await createOrder(client, { status: 'delivered', comments });
  const page = await openApp(client.email);

  await page.getByRole('button', { name: /^Oak Farm/ }).click();

  await expect(page.getByText(comments)).toBeVisible();
});
