import {
  buildSamples,
  createClient,
  createOrder,
  expect,
  finaliseSamples,
  TEST_LOGINS,
  test,
} from './support';
import { openLabOrder, pressButton } from './support/labScreens';

const COMMENTS = 'Retest both cows in 8 weeks.';

async function openPublishScreen(openApp) {
  const client = await createClient();
  const order = await createOrder(client, { status: 'in_progress' });
  await finaliseSamples(order);
  const labPage = await openApp(TEST_LOGINS.lab);
  await openLabOrder(labPage, order);
  await pressButton(labPage, 'Review and publish');
  await labPage.getByRole('textbox', { name: 'Lab comments' }).fill(COMMENTS);
  return { client, order, labPage };
}

test('delivers the order and opens its PDF once the lab has published', async ({
  openApp,
}) => {
  const { client, order, labPage } = await openPublishScreen(openApp);
  await pressButton(labPage, 'Publish report');
  await pressButton(labPage, 'Publish');
  await expect(labPage.getByText('Report published')).toBeVisible();

  const page = await openApp(client.email);
  await page.getByRole('tab', { name: 'Orders' }).click();
  const orderCard = page.getByRole('button', { name: order.code });
  await expect(orderCard).toContainText('Delivered');
  await orderCard.click();
  await pressButton(page, 'Open report');
  await expect(page.getByText(COMMENTS)).toBeVisible();
  await pressButton(page, 'View PDF');

  const pdfPage = page.getByRole('img', { name: 'PDF page 1' });
  await expect(pdfPage).toContainText(`${order.code}-S2`);
  await expect(pdfPage).toContainText(COMMENTS);
});

test('previews the PDF with the comments just typed', async ({ openApp }) => {
  const { labPage } = await openPublishScreen(openApp);

  await labPage.getByRole('button', { name: 'Preview PDF' }).click();

  await expect(labPage.getByRole('img', { name: 'PDF page 1' })).toContainText(
    COMMENTS,
  );
});

test('downloads the PDF under the order code', async ({ openApp }) => {
  const client = await createClient();
  const order = await createOrder(client, {
    status: 'delivered',
    samples: buildSamples(1),
  });
  const page = await openApp(client.email);
  await page.getByRole('tab', { name: 'Reports' }).click();
  await page.getByRole('button', { name: order.code }).click();
  await pressButton(page, 'View PDF');

  const download = page.waitForEvent('download');
  await pressButton(page, 'Download');

  expect((await download).suggestedFilename()).toBe(`${order.code}.pdf`);
});
