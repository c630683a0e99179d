import {
  createClient,
  createOrder,
  createVet,
  expect,
  holdRequests,
  linkVet,
  readCode,
  setOffline,
  setShare,
  test,
} from './support';
import {
  continueToReview,
  fillSamples,
  pressButton,
  typeAnimals,
} from './support/newOrder';
import { readStorage, restartApp } from './support/offline';
import {
  getOrderCards,
  openOrder,
  openOrdersTab,
} from './support/orderScreens';
import { enterCode } from './support/signUp';

const getBanner = page => page.getByText('Offline – showing saved data').last();
const pollStorage = page => expect.poll(() => readStorage(page));

async function openPdf(page, order) {
  await openOrder(page, order);
  await pressButton(page, 'Open report');
  await pressButton(page, 'View PDF');
  await expect(page.getByRole('img', { name: 'PDF page 1' })).toContainText(
    order.code,
  );
}

/** Opens Orders and withholds the server's response. Returns a function that delivers it. */
async function holdOrdersResponse(page) {
  let resolveRoute;
  const heldRoute = new Promise(resolve => {
    resolveRoute = resolve;
  });
  await page.route('**/api/orders?*', resolveRoute, { times: 1 });
  await openOrdersTab(page);
  const route = await heldRoute;
  const response = await route.fetch();
  return () => route.fulfill({ response });
}

/** Leaves the app of a veterinarian closed, with a shared report and its PDF saved. */
async function saveSharedReport(openApp) {
  const [client, vet] = await Promise.all([createClient(), createVet()]);
  const link = await linkVet(client, vet, { autoShare: true });
  const order = await createOrder(client, { status: 'delivered' });
  const page = await openApp(vet.email);
  await openPdf(page, order);
  await restartApp(page, 'offline');
  const { reportId } = await client.api.get(`/orders/${order.id}`);
  await pollStorage(page).toContain(`${reportId}/1/${order.code}.pdf`);
  return { client, vet, link, order, reportId, page };
}

test('shows saved orders and disables New order after a cold start in airplane mode', async ({
  openApp,
}) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email);
  await openOrdersTab(page);
  await expect(getOrderCards(page)).toContainText(order.code);

  await restartApp(page, 'offline');
  await openOrdersTab(page);

  await expect(getOrderCards(page)).toContainText(order.code);
  await expect(getBanner(page)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'New order' }).last(),
  ).toBeDisabled();
  await expect(
    page.getByText('A new order needs a connection.').last(),
  ).toBeVisible();
});

test('renders a saved screen before any request returns', async ({
  openApp,
}) => {
  const client = await createClient();
  const order = await createOrder(client);
  const page = await openApp(client.email);
  await openOrdersTab(page);
  await pollStorage(page).toContain(order.code);

  await holdRequests(page);
  await restartApp(page, 'online');
  await openOrdersTab(page);

  await expect(getOrderCards(page)).toContainText(order.code);
});

test('opens a saved report and its PDF offline', async ({ openApp }) => {
  const { page, order } = await saveSharedReport(openApp);

  await openPdf(page, order);

  await expect(getBanner(page)).toBeVisible();
});

test('refreshes saved orders when the connection returns', async ({
  openApp,
}) => {
  const client = await createClient();
  await createOrder(client);
  const page = await openApp(client.email);
  await openOrdersTab(page);
  await expect(getOrderCards(page)).toHaveCount(1);
  await page.goto('/');
  await expect(page.getByRole('tab', { name: 'Orders' })).toBeVisible();
  await setOffline(page, true);
  await openOrdersTab(page);
  await createOrder(client);

  await setOffline(page, false);

  await expect(getOrderCards(page)).toHaveCount(2);
});

test('continues a draft offline after a restart, and sends it online', async ({
  openApp,
}) => {
  const client = await createClient();
  const page = await openApp(client.email);
  await fillSamples(page, ['Daisy']);
  await expect(page.getByText('Saved', { exact: true })).toBeVisible();
  await pollStorage(page).toContain('"animalRef":"Daisy"');

  await restartApp(page, 'offline');
  await page.getByRole('button', { name: 'Continue your order' }).click();
  await typeAnimals(page, ['Bella']);
  await continueToReview(page);
  await expect(page.getByRole('button', { name: 'Send order' })).toBeDisabled();
  await pollStorage(page).toContain('"step":3');
  await restartApp(page, 'online');
  await page.getByRole('button', { name: 'Continue your order' }).click();
  await pressButton(page, 'Send order');

  await expect(page.getByRole('heading', { name: 'Order sent' })).toBeVisible();
  expect((await client.api.get('/orders')).items).toMatchObject([
    { sampleCount: 2 },
  ]);
});

test('deletes a report that was un-shared while the app was closed', async ({
  openApp,
}) => {
  const { client, vet, order, reportId, page } =
    await saveSharedReport(openApp);
  await setShare(client, order, vet, false);

  await restartApp(page, 'online');

  await pollStorage(page).not.toMatch(
    new RegExp(`${reportId}|"flag"|"headline"`),
  );
});

test('deletes the data of a business that unlinked while the app was closed', async ({
  openApp,
}) => {
  const { client, link, order, page } = await saveSharedReport(openApp);
  await client.api.delete(`/vet-links/${link.id}`);

  await restartApp(page, 'online');

  await pollStorage(page).not.toMatch(
    new RegExp(`${client.business.id}|${order.code}`),
  );
});

test('keeps nothing of the first account, even when its response arrives late', async ({
  openApp,
}) => {
  const first = await createClient({ businessName: 'First Dairy' });
  const second = await createClient({ businessName: 'Second Dairy' });
  const order = await createOrder(first, { status: 'delivered' });
  const { id: firstUserId } = await first.api.get('/me');
  const page = await openApp(first.email);
  await openPdf(page, order);
  await page.goto('/');
  await fillSamples(page, ['Clover']);
  await pressButton(page, 'Close');
  await pressButton(page, 'Keep draft');
  await page.getByRole('tab', { name: 'Home' }).click();
  const releaseResponse = await holdOrdersResponse(page);
  await page.getByRole('tab', { name: 'Profile' }).click();
  await pressButton(page, 'Sign out');
  await pressButton(page, 'Yes, sign out');

  await page.getByLabel('E-mail address').fill(second.email);
  await pressButton(page, 'Send code');
  // The first message holds the code of the registration.
  await enterCode(page, await readCode(second.email, 2));
  await expect(page.getByText('Second Dairy').first()).toBeVisible();
  await releaseResponse();
  await openOrdersTab(page);

  await expect(page.getByText('No orders yet').last()).toBeVisible();
  const firstAccountPattern = new RegExp(
    `${firstUserId}|${order.code}|First Dairy|Clover`,
  );
  await expect(page.getByText(firstAccountPattern)).toHaveCount(0);
  await pollStorage(page).not.toMatch(firstAccountPattern);
});
