import { expect, setOffline, test, TEST_LOGINS } from './support';
import { pressButton } from './support/labScreens';
import { createSearchFixture, fillSearch, TAG } from './support/search';

async function openTab(openApp, name) {
  const { client, taggedOrder } = await createSearchFixture();
  const page = await openApp(client.email);
  await page.getByRole('tab', { name }).click();
  return { page, taggedOrder };
}

const getTaggedRow = page =>
  page.getByRole('button', { name: `Matches ${TAG}` });

test('opens a report by the last digits of a tag', async ({ openApp }) => {
  const { page } = await openTab(openApp, 'Reports');

  await fillSearch(page, 'reports', '700 412');
  await getTaggedRow(page).click();

  await expect(page.getByRole('button', { name: 'View PDF' })).toBeVisible();
});

test('widens a search that the status filter left empty', async ({
  openApp,
}) => {
  const { page, taggedOrder } = await openTab(openApp, 'Orders');
  await page.getByText('In progress', { exact: true }).last().click();

  await fillSearch(page, 'orders', '700412');
  await pressButton(page, 'Search all orders');

  await expect(getTaggedRow(page)).toContainText(taggedOrder.code);
});

test('runs a search typed offline once the connection returns', async ({
  openApp,
}) => {
  const { page, taggedOrder } = await openTab(openApp, 'Orders');
  await expect(page.getByText(taggedOrder.code)).toBeVisible();
  await setOffline(page, true);
  await fillSearch(page, 'orders', '700412');
  await expect(page.getByText('Search needs a connection')).toBeVisible();

  await setOffline(page, false);

  await expect(getTaggedRow(page)).toBeVisible();
});

test('lets lab staff open an order by its sample code', async ({ openApp }) => {
  const { taggedOrder } = await createSearchFixture();
  const page = await openApp(TEST_LOGINS.lab);
  await pressButton(page, 'Search orders');

  await fillSearch(page, 'orders', `${taggedOrder.code}-S2`);
  await getTaggedRow(page).click();

  await expect(page.getByText('Cow 1', { exact: true }).last()).toBeVisible();
});
