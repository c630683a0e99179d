import { expect, TEST_LOGINS, test } from '../support';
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

test('amendment', async ({ openApp, capture }) => {
  const { client, order, page: labPage } = await openDeliveredOrder(openApp);
  await startAmendment(labPage);
  await capture(labPage, { name: 'open amendment' });

  const worklistPage = await openApp(TEST_LOGINS.lab);
  await worklistPage.getByRole('button', { name: /^Amending, \d+/ }).click();
  await expect(
    worklistPage.getByRole('button', { name: /Amending ZL-/ }).first(),
  ).toBeVisible();
  await capture(worklistPage, { name: 'worklist' });
  await worklistPage.close();

  await replaceFirstValue(labPage, order, '0.12');
  await pressButton(labPage, 'Review and publish');
  await expect(labPage.getByText('What changed')).toBeVisible();
  await capture(labPage, { name: 'publish' });
  await publishAmendment(labPage);
  await labPage.close();

  const page = await openReport(openApp, client.email, order.code);
  await capture(page, { name: 'amended report' });

  const revisionsPath = `/reports/${order.reportId}/revisions`;
  const captureChangesStates = await interceptRequests(
    page,
    `${revisionsPath}/2`,
  );
  await pressButton(page, 'See 1 change');
  await captureChangesStates(capture, 'changes');
  await expect(page.getByText(/since revision 1/)).toBeVisible();
  await capture(page, { name: 'changes' });

  await pressButton(page, 'Back');
  await pressButton(page, 'Open revision 1');
  await expect(page.getByText('Superseded', { exact: true })).toBeVisible();
  await capture(page, { name: 'superseded revision' });
  await captureOffline(page, capture, 'superseded revision');
});
