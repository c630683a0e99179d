import {
  expect,
  holdRequests,
  setOffline,
  test,
  TEST_LOGINS,
} from '../support';
import { pressButton } from '../support/labScreens';
import { createSearchFixture, fillSearch } from '../support/search';

test('customer', async ({ openApp, capture }) => {
  const { client } = await createSearchFixture();
  const page = await openApp(client.email);

  async function captureSearch(name, itemName, text, expectedText) {
    await fillSearch(page, itemName, text);
    await expect(page.getByText(expectedText)).toBeVisible();
    await capture(page, { name });
  }

  await page.getByRole('tab', { name: 'Orders' }).click();
  await captureSearch('orders', 'orders', 'cow', 'and 3 more');
  await captureSearch('too-short', 'orders', 'co', 'Type at least');
  await captureSearch('no-match', 'orders', 'Bella', 'No orders match');
  await page.getByRole('tab', { name: 'Reports' }).click();
  await captureSearch('reports', 'reports', '0412', 'Matches UK');
  await setOffline(page, true);
  await captureSearch('offline', 'reports', 'Daisy', 'Search needs');
});

test('lab', async ({ openApp, capture }) => {
  await createSearchFixture();
  const page = await openApp(TEST_LOGINS.lab);
  await page.getByRole('tab', { name: 'Worklist' }).click();
  await capture(page, { name: 'lab-worklist' });
  await pressButton(page, 'Search orders');
  await capture(page, { name: 'lab-start' });
  await fillSearch(page, 'orders', '0412');
  await expect(page.getByText('Matches UK').first()).toBeVisible();
  await capture(page);
});

test('loading', async ({ openApp, capture }) => {
  const page = await openApp(TEST_LOGINS.client);
  await page.getByRole('tab', { name: 'Orders' }).click();
  await holdRequests(page, '/search/orders');
  await fillSearch(page, 'orders', 'Daisy');
  await expect(
    page.getByRole('progressbar', { name: 'Loading', exact: true }),
  ).toBeVisible();
  await capture(page);
});
