import { expect, publishReport, test } from '../support';
import {
  attachFile,
  getAttachmentRow,
  openPublishScreen,
  renderFiles,
} from '../support/attachments';
import { pressButton } from '../support/labScreens';
import { openReport, waitForPdf } from '../support/reportScreens';
import {
  captureOffline,
  corruptResponse,
  interceptRequests,
} from '../support/requestStates';

const LONG_FILE_NAME =
  'Histology of the left forelimb mass, from an outside lab.pdf';

test.slow();

test('publish', async ({ openApp, browser, capture }) => {
  const { pdf, image } = await renderFiles(browser);
  const { client, order, labPage } = await openPublishScreen(openApp);
  await attachFile(labPage, { ...pdf, name: LONG_FILE_NAME });
  await attachFile(labPage, image);
  await capture(labPage);

  await publishReport(order);
  const page = await openReport(openApp, client.email, order.code);
  await expect(getAttachmentRow(page, image)).toBeVisible();
  await capture(page, { name: 'report' });

  const captureRequestStates = await interceptRequests(page, '/attachments/');
  await getAttachmentRow(page, image).click();
  await captureRequestStates(capture, 'image');
  await expect(page.getByText('Pinch or double-tap to zoom.')).toBeVisible();
  await capture(page, { name: 'image' });
  await captureOffline(page, capture, 'image');

  await pressButton(page, 'Back');
  await getAttachmentRow(page, { name: LONG_FILE_NAME }).click();
  await waitForPdf(page);
  await capture(page, { name: 'pdf' });

  // Another phone has no stored copy of the image.
  const otherPage = await openReport(openApp, client.email, order.code);
  await corruptResponse(otherPage, /\/api\/.*attachments\//);
  await getAttachmentRow(otherPage, image).click();
  await expect(otherPage.getByText('Could not open the image')).toBeVisible();
  await capture(otherPage, { name: 'image damaged' });
});
