import { expect, test } from '../support';
import {
  openDeliveredOrder,
  publishAmendment,
  replaceFirstValue,
  startAmendment,
} from '../support/amendments';
import { pressButton } from '../support/labScreens';
import { openReport } from '../support/reportScreens';
import { captureOffline, interceptRequests } from '../support/requestStates';

test.slow();

test('amended report', async ({ openApp, capture }) => {
  const { client, order, page: labPage } = await openDeliveredOrder(openApp);
  await startAmendment(labPage);
  await replaceFirstValue(labPage, order, '0.12');
  await pressButton(labPage, 'Review and publish');
  await publishAmendment(labPage);
  await labPage.close();

  const page = await openReport(openApp, client.email, order.code);
  await pressButton(page, 'See 1 change');
  await expect(page.getByText(/since revision 1/)).toBeVisible();
  await captureOffline(page, capture, 'changes');

  await pressButton(page, 'Back');
  const captureRequestStates = await interceptRequests(
    page,
    `/reports/${order.reportId}/revisions/1`,
  );
  await pressButton(page, 'Open revision 1');
  await captureRequestStates(capture, 'revision');
});
