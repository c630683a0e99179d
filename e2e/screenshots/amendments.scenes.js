import { expect, TEST_LOGINS, test } from '../support';
import {
  openDeliveredOrder,
  publishAmendment,
  replaceFirstValue,
  startAmendment,
} from '../support/amendments';
import { pressButton } from '../support/labScreens';

test.slow();

async function openPublishScreen(openApp) {
  const { client, order, page } = await openDeliveredOrder(openApp);
  await startAmendment(page);
  await replaceFirstValue(page, order, '0.12');
  await pressButton(page, 'Review and publish');
  await expect(page.getByText('What changed')).toBeVisible();
  return { client, order, page };
}

async function openAmendedReport(openApp) {
  const { client, order, page } = await openPublishScreen(openApp);
  await publishAmendment(page);
  const clientPage = await openApp(client.email);
  await clientPage.getByRole('tab', { name: 'Reports' }).click();
  await clientPage.getByRole('button', { name: order.code }).click();
  await expect(clientPage.getByText('What changed')).toBeVisible();
  return clientPage;
}

test('open amendment', async ({ openApp, capture }) => {
  const { page } = await openDeliveredOrder(openApp);
  await startAmendment(page);
  await capture(page);
});

test('worklist', async ({ openApp, capture }) => {
  const { page: orderPage } = await openDeliveredOrder(openApp);
  await startAmendment(orderPage);
  const page = await openApp(TEST_LOGINS.lab);
  await page.getByRole('button', { name: /^Amending, \d+/ }).click();
  await expect(
    page.getByRole('button', { name: /Amending ZL-/ }).first(),
  ).toBeVisible();
  await capture(page);
});

test('publish', async ({ openApp, capture }) => {
  const { page } = await openPublishScreen(openApp);
  await capture(page);
});

test('changes', async ({ openApp, capture }) => {
  const page = await openAmendedReport(openApp);
  await pressButton(page, 'See 1 change');
  await expect(page.getByText(/since revision 1/)).toBeVisible();
  await capture(page);
});

test('superseded revision', async ({ openApp, capture }) => {
  const page = await openAmendedReport(openApp);
  await pressButton(page, 'Open revision 1');
  await expect(page.getByText('Superseded', { exact: true })).toBeVisible();
  await capture(page);
});
