import { expect, test } from './support';
import {
  AMENDMENT_REASON,
  openDeliveredOrder,
  publishAmendment,
  replaceFirstValue,
  startAmendment,
} from './support/amendments';
import { pressButton } from './support/labScreens';
import { openInbox } from './support/notifications';

test('amends a report and notifies its reader', async ({ openApp }) => {
  test.slow();
  const { client, order, page } = await openDeliveredOrder(openApp);
  await startAmendment(page);
  await replaceFirstValue(page, order, '0.12');
  await pressButton(page, 'Review and publish');
  await publishAmendment(page);

  const clientPage = await openApp(client.email);
  await openInbox(clientPage);
  await clientPage.getByRole('button', { name: /Report amended/ }).click();
  await expect(clientPage.getByText(AMENDMENT_REASON)).toBeVisible();
  await expect(clientPage.getByText(/^1\.25.* · Positive$/)).toBeVisible();

  await pressButton(clientPage, 'Open revision 1');
  await expect(
    clientPage.getByText('Superseded', { exact: true }),
  ).toBeVisible();
  const pdfResponse = clientPage.waitForResponse(
    response =>
      response.url().endsWith('/revisions/1/pdf') &&
      response.request().method() === 'GET',
  );
  await pressButton(clientPage, 'View PDF');
  expect((await pdfResponse).status()).toBe(200);
  await expect(clientPage.getByText('Revision 1 (superseded)')).toBeVisible();
});

test('does not publish an amendment without changes', async ({ openApp }) => {
  const { page } = await openDeliveredOrder(openApp);
  await startAmendment(page);

  await pressButton(page, 'Review and publish');

  await expect(page.getByText(/^Nothing differs/)).toBeVisible();
  await expect(
    page.getByRole('button', { name: 'Publish amendment' }),
  ).toBeDisabled();
});

test('publishes an amendment of the comments alone', async ({ openApp }) => {
  const { client, order, page } = await openDeliveredOrder(openApp);
  await startAmendment(page);
  await pressButton(page, 'Review and publish');

  await page.getByRole('textbox', { name: 'Lab comments' }).fill('Retest');
  await expect(
    page.getByRole('button', { name: 'See 1 change' }),
  ).toBeVisible();
  await publishAmendment(page);

  const report = await client.api.get(`/reports/${order.reportId}`);
  expect(report).toMatchObject({ revisionNumber: 2, comments: 'Retest' });
});

test('discards a mistaken amendment', async ({ openApp }) => {
  const { page } = await openDeliveredOrder(openApp);
  await startAmendment(page);

  await pressButton(page, 'Discard amendment');
  await pressButton(page, 'Discard');

  await expect(
    page.getByRole('button', { name: 'Amend report' }),
  ).toBeVisible();
});
