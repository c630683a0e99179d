import { Buffer } from 'node:buffer';
import { expect, expectRequestFailure, publishReport, test } from './support';
import {
  attachFile,
  chooseFile,
  getAttachmentRow,
  openPublishScreen,
  renderFiles,
} from './support/attachments';
import { pressButton } from './support/labScreens';
import { openReport } from './support/reportScreens';

async function openPublishedAttachment(openApp, file) {
  const { client, order, labPage } = await openPublishScreen(openApp);
  await attachFile(labPage, file);
  await publishReport(order);
  const page = await openReport(openApp, client.email, order.code);
  await getAttachmentRow(page, file).click();
  return page;
}

test('opens an attached PDF for the client', async ({ openApp, browser }) => {
  const { pdf } = await renderFiles(browser);

  const page = await openPublishedAttachment(openApp, pdf);

  await expect(page.getByRole('img', { name: 'PDF page 1' })).toContainText(
    'No malignant cells seen.',
  );
});

test('zooms and shares an attached image', async ({ openApp, browser }) => {
  const { image } = await renderFiles(browser);
  const page = await openPublishedAttachment(openApp, image);
  const picture = page.getByRole('img', { name: 'Blood smear.jpg' }).first();
  const getWidth = async () => Math.round((await picture.boundingBox()).width);
  const fittedWidth = await getWidth();

  await picture.dblclick({ delay: 30 });
  await expect.poll(getWidth).toBe(fittedWidth * 3);

  const download = page.waitForEvent('download');
  await pressButton(page, 'Share');
  expect((await download).suggestedFilename()).toBe('Blood smear.jpg');
});

test('removes a file before publication', async ({ openApp, browser }) => {
  const { pdf } = await renderFiles(browser);
  const { labPage } = await openPublishScreen(openApp);
  await attachFile(labPage, pdf);

  await pressButton(labPage, `Remove ${pdf.name}`);
  await pressButton(labPage, 'Remove');

  await expect(labPage.getByText(pdf.name)).toHaveCount(0);
});

test('refuses a text file that is named as a PDF', async ({ openApp }) => {
  const { labPage } = await openPublishScreen(openApp);
  expectRequestFailure(labPage, 422);

  await chooseFile(labPage, {
    name: 'Notes.pdf',
    mimeType: 'application/pdf',
    buffer: Buffer.from('Plain text'),
  });

  await expect(labPage.getByText('This file could not be read.')).toBeVisible();
});
