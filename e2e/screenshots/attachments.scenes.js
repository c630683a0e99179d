import { expect, publishReport, test } from '../support';
import {
  attachFile,
  getAttachmentRow,
  openPublishScreen,
  openReport,
  renderFiles,
} from '../support/attachments';

test('publish', async ({ openApp, browser, capture }) => {
  const { pdf, image } = await renderFiles(browser);
  const { client, order, labPage } = await openPublishScreen(openApp);
  await attachFile(labPage, pdf);
  await attachFile(labPage, image);
  await capture(labPage);

  await publishReport(order);
  const page = await openReport(openApp, client, order);
  await expect(getAttachmentRow(page, image)).toBeVisible();
  await capture(page, { name: 'report' });

  await getAttachmentRow(page, image).click();
  await expect(page.getByText('Pinch or double-tap to zoom.')).toBeVisible();
  await capture(page, { name: 'image' });
});
